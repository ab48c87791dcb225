import { shippedHolidays } from '@cloud-hr/rules/calendar';
import { expect, onTestFinished, test } from 'vitest';
import { createCompany, expectRefusal, setUpServer } from '../support';

const server = setUpServer();

async function withEmployee() {
  const company = await createCompany(server);
  const { calendar } = company.admin;
  await company.hire({ fullName: 'Agus' });
  return {
    ...company,
    calendar,
    /** For each employee, by name. */
    works: async (date) =>
      (await calendar.listRoster({ from: date, to: date })).items.map(({ days }) => days[0].shift !== null),
    holidaysIn: async (year) => (await calendar.listHolidays({ year })).holidays,
  };
}

test('national holidays are days off, and cuti bersama is from the year that the company chooses', async () => {
  const { calendar, works } = await withEmployee();
  expect([await works('2026-12-25'), await works('2027-12-24')]).toEqual([[false], [true]]);
  await calendar.chooseCutiBersama({ year: 2027, observed: true });
  expect([await works('2026-12-24'), await works('2027-12-24')]).toEqual([[true], [false]]);
  expect((await calendar.listHolidays({ year: 2028 })).observesCutiBersama).toBe(true);
});

test('a shipped holiday can be moved, and restored as it was decreed', async () => {
  const { calendar, works, holidaysIn } = await withEmployee();
  const id = '2026-08-17-national';
  const details = { id, revision: 0, kind: 'national', name: 'HUT RI' };
  await calendar.updateHoliday({ ...details, date: '2026-08-17' });
  await expectRefusal(calendar.updateHoliday({ ...details, date: '2026-08-18' }), 'editedElsewhere');
  await expectRefusal(calendar.updateHoliday({ ...details, revision: 1, date: '2026-12-25' }), 'calendar.dateTaken');
  await calendar.updateHoliday({ ...details, revision: 1, date: '2026-08-18' });
  expect([await works('2026-08-17'), await works('2026-08-18')]).toEqual([[true], [false]]);

  await calendar.restoreHoliday({ id });
  await calendar.deleteHoliday({ id: '2026-08-18-national' });
  expect((await holidaysIn(2026)).filter(({ origin }) => origin !== 'shipped')).toEqual([]);
  await expectRefusal(calendar.deleteHoliday({ id: '2026-02-31-national' }), 'invalidInput');
});

test('a regional holiday closes only its own locations', async () => {
  const { admin, calendar, hire, works } = await withEmployee();
  const bali = await admin.companies.createLocation({ name: 'Denpasar', regionCode: '51', timeZone: 'WITA' });
  await hire({ fullName: 'Wayan', locationId: bali.id });
  const holiday = { date: '2026-11-04', kind: 'regional', name: 'Libur daerah' };
  await expectRefusal(calendar.createHoliday({ ...holiday, locationIds: [crypto.randomUUID()] }), 'notFound');
  await calendar.createHoliday({ ...holiday, locationIds: [bali.id] });
  expect(await works('2026-11-04')).toEqual([true, false]);
});

test("an upgrade brings its holidays, doubles none, and keeps the company's own", async () => {
  const { calendar, holidaysIn } = await withEmployee();
  expect(await holidaysIn(2040)).toEqual([]);
  await calendar.createHoliday({ date: '2040-01-01', kind: 'national', name: 'Tahun Baru kami' });
  await calendar.createHoliday({ date: '2040-05-01', kind: 'company', name: 'Piknik' });
  await calendar.deleteHoliday(
    await calendar.createHoliday({ date: '2040-08-17', kind: 'national', name: 'Salah ketik' }),
  );

  const release = ['2040-01-01', '2040-05-01', '2040-08-17'].map((date) => ({ ...shippedHolidays[0], date }));
  shippedHolidays.push(...release);
  onTestFinished(() => void shippedHolidays.splice(-release.length));
  expect((await holidaysIn(2040)).map(({ id, origin }) => `${id} ${origin}`)).toEqual([
    '2040-01-01-national edited',
    '2040-05-01-national shipped',
    '2040-05-01-company own',
    '2040-08-17-national shipped',
  ]);
});
