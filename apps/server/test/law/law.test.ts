import { ruleOn, shippedLaw } from '@cloud-hr/rules/law';
import { expect, test } from 'vitest';
import { readLaw } from '#modules/law';
import { inCompany } from '#pipeline';
import { createCompany, expectRefusal, problemsOf, setUpServer } from '../support';

const server = setUpServer();

const source = 'Surat BPJS Ketenagakerjaan';
const cap = { table: 'jpWageCap', from: '2027-03-01', to: '2028-02-29', value: 11_600_000, source };

const capOn = async ({ id }, date: string) => ruleOn(await inCompany(server.services, id, readLaw), 'jpWageCap', date);

test('every shipped table can be changed with a value of its own shape, and reads back the same', async () => {
  const { admin, id } = await createCompany(server);
  const tables = await admin.law.listTables();
  expect(tables.map(({ table }) => table).sort()).toEqual(Object.keys(shippedLaw).sort());
  for (const { table } of tables)
    await admin.law.addRow({ table, from: '2026-12-01', value: shippedLaw[table].rows.at(-1).value, source });
  const law = await inCompany(server.services, id, readLaw);
  for (const { table } of tables)
    expect(ruleOn(law, table, '2030-01-01').value).toEqual(shippedLaw[table].rows.at(-1).value);
});

test("a company's figure applies from its date, to that company alone, until it is deleted", async () => {
  const [company, other] = [await createCompany(server), await createCompany(server)];
  const row = await company.admin.law.addRow({ ...cap, from: '2026-12-01' });
  expect((await capOn(company, '2026-11-30')).value).toBe(11_086_300);
  expect((await capOn(company, '2026-12-01')).value).toBe(11_600_000);
  expect((await capOn(other, '2026-12-01')).value).toBe(11_086_300);
  await company.admin.law.deleteRow(row);
  expect((await capOn(company, '2026-12-01')).value).toBe(11_086_300);
});

test('a gap is refused, whether a row is added, moved or deleted, except in an incentive', async () => {
  const { law } = (await createCompany(server)).admin;
  await expectRefusal(law.addRow({ ...cap, from: '2027-04-01' }), 'law.gap', { from: '2027-03-01', to: '2027-03-31' });
  const first = await law.addRow(cap);
  await law.addRow({ ...cap, from: '2028-03-01', to: null });
  await expectRefusal(law.updateRow({ ...cap, ...first, revision: 0, to: '2027-12-31' }), 'law.gap');
  await expectRefusal(law.deleteRow(first), 'law.gap');
  await law.addRow({
    table: 'dtpLimits',
    from: '2027-07-01',
    value: { perMonth: 10_000_000, perDay: 500_000 },
    source,
  });
});

test("a row may not run into a later one of the company's, and of two sent at once one is kept", async () => {
  const { law } = (await createCompany(server)).admin;
  const outcomes = await Promise.allSettled([law.addRow(cap), law.addRow(cap)]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  await expectRefusal(law.addRow({ ...cap, from: '2027-01-01' }), 'law.overlap', { from: '2027-03-01' });
  await law.addRow({ ...cap, from: '2027-01-01', to: '2027-02-28' });
});

test('bands that overlap, stop short or hold nonsense are refused at the field', async () => {
  const { law } = (await createCompany(server)).admin;
  const change = (table, value) => problemsOf(law.addRow({ table, from: '2027-01-01', value, source }));
  const bands = (...limits) => limits.map((upTo) => ({ upTo, rate: 500 }));
  expect(await change('pasal17', bands(60, 50, null))).toEqual({ 'value.1.upTo': 'Must be more than the line above.' });
  expect(Object.keys(await change('pasal17', bands(null, 70)))).toEqual(['value.0.upTo', 'value.1.upTo']);
  expect(await change('upmkScale', [{ fromYears: 3, months: 2 }])).toHaveProperty(['value.0.fromYears']);
  expect(await change('hoursPerMonth', 0)).toEqual({ value: 'Must be at least 1.' });
  expect(await change('jhtRates', { employerRate: 370 })).toEqual({ 'value.employeeRate': 'This is required.' });
  await expectRefusal(law.getTable({ table: 'constructor' }), 'notFound');
});

test('the JP cap is asked for ahead of time, carried on once, and replaced by the real figure', async () => {
  const company = await createCompany(server);
  const { law } = company.admin;
  const lapsing = async () => (await law.listTables()).filter((table) => table.lapsesOn ?? table.provisionalFrom);
  expect(await lapsing()).toEqual([]);

  server.clock.set('2027-01-08');
  expect(await lapsing()).toMatchObject([{ table: 'jpWageCap', lapsesOn: '2027-03-01' }]);
  await law.carryOn(cap);
  await expectRefusal(law.carryOn(cap), 'law.nothingToCarry');
  await expectRefusal(law.carryOn({ table: 'dtpLimits' }), 'law.nothingToCarry');
  expect(await capOn(company, '2027-03-01')).toMatchObject({ value: 11_086_300, origin: 'provisional' });
  expect(await lapsing()).toMatchObject([{ lapsesOn: null, provisionalFrom: '2027-03-01' }]);

  await law.addRow(cap);
  expect(await capOn(company, '2027-03-01')).toMatchObject({ value: 11_600_000, origin: 'company' });
  expect(await lapsing()).toEqual([]);
});

test('confirming a year records who and when, and shows on every table', async () => {
  const { law } = (await createCompany(server)).admin;
  server.clock.set('2027-01-20');
  await law.confirmYear({ year: 2027 });
  expect(await law.getYear({ year: 2027 })).toEqual({ confirmed: { on: '2027-01-20', by: 'Ratna Kusuma' } });
  expect(await law.getYear({ year: 2028 })).toEqual({ confirmed: null });
  expect(await law.getTable({ table: 'terA' })).toMatchObject({ confirmedOn: '2027-01-20' });
});

test('a table that is too long for the list shows the range of its figures', async () => {
  const tables = await (await createCompany(server)).admin.law.listTables();
  expect(Object.fromEntries(tables.map(({ table, current }) => [table, current?.range?.en]))).toMatchObject({
    terA: '0% – 34%',
    ptkp: 'Rp54.000.000 – Rp72.000.000',
    terCategories: undefined,
    pesangonScale: 'Months of wage: 1 – 9',
    thrTerms: undefined,
  });
  expect(tables.find(({ table }) => table === 'thrTerms').current.figure.en.split('\n')).toEqual([
    'Months of service for full THR: 12',
    'Due (days before the holiday): 7',
    'Still owed to a leaver (days before the holiday): 30',
  ]);
});
