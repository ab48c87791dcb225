import { localTimeAt } from '@cloud-hr/rules/time';
import { describe, expect, test } from 'vitest';
import { inCompany } from '#pipeline';
import { approve, createTeam } from '../requests/support';
import { setUpServer } from '../support';
import { createKeyHolder } from '../support/keys';
import { changesIn, createSampleCompany, load, preview, problemsIn, sample, workbook } from './support';

const server = setUpServer();

test('leave opens at what was left, in whole or half days, once', async () => {
  const { admin, siti } = await createSampleCompany(server);
  expect(await load(admin, 'leave', sample('leave.csv'))).toMatchObject({ changed: 3 });
  expect(await load(admin, 'leave', sample('leave.csv'))).toMatchObject({ changed: 0, unchanged: 3 });
  expect((await admin.leave.balances({ employeeId: siti }))[0].remaining).toBe(9.5);
  expect(problemsIn(await preview(admin, 'leave', 'NIP;Sisa Cuti\n001;7,3\n002;4 hari'))).toEqual([
    'error [B · Sisa Cuti] 2: Use whole or half days.',
  ]);
});

describe('an imported leave balance', () => {
  const carryOver = { maxDays: 5, usableThroughMonth: 3 };

  /** The company sets up 12 days a year in November 2026, and imports on `today`. */
  async function movingIn(today, quota) {
    const team = await createTeam(server, quota);
    server.clock.set(today);
    return {
      ...team,
      open: (days, date = today) => load(team.admin, 'leave', `Nama;Sisa Cuti\nSiti Rahayu;${days}`, { date }),
      left: async (year) => (await team.balance(year)).remaining,
      observe: (observed) => team.admin.calendar.chooseCutiBersama({ year: 2026, observed }),
    };
  }

  test.each([
    { days: 12, observed: false },
    { days: 5, observed: true },
  ])('of $days that changed nothing still outlasts a new choice of cuti bersama', async ({ days, observed }) => {
    const { open, left, observe } = await movingIn('2026-11-16');
    await observe(observed);
    expect(await open(days)).toMatchObject({ unchanged: 1 });
    await observe(!observed);
    expect(await left(2026)).toBe(days);
  });

  test('in January gains nothing from a carry-over that is set up afterwards', async () => {
    const { admin, open, left } = await movingIn('2027-01-11');
    await open(14);
    const [type] = await admin.leave.listTypes();
    await admin.leave.updateType({ ...type, quota: { ...type.quota, carryOver } });
    expect(await left(2027)).toBe(14);
  });

  test("in January loses in April only what it held beyond the year's 12", async () => {
    const { open, left } = await movingIn('2027-01-11', { carryOver });
    await open(14);
    expect(await left(2027)).toBe(14);
    server.clock.set('2027-04-01');
    expect(await left(2027)).toBe(12);
  });

  test('as of 31 December is what carries over, also once new leave has been booked', async () => {
    const { manager, askLeave, open, left } = await movingIn('2027-01-11', { carryOver });
    await open(3, '2026-12-31');
    expect(await left(2027)).toBe(12 + 3);
    await approve(manager, await askLeave('2027-01-18'));
    expect(await open(3, '2026-12-31')).toMatchObject({ unchanged: 1 });
    await open(2, '2026-12-31');
    expect([await left(2026), await left(2027)]).toEqual([0, 12 + 2 - 1]);
  });
});

describe('a roster', () => {
  const shiftsOf = async (admin, from, to) =>
    (await admin.calendar.listRoster({ from, to, search: 'siti' })).items[0].days.map(
      ({ shift, isException }) => isException && (shift?.name ?? 'off'),
    );

  test('sets shifts and days off, once', async () => {
    const { admin } = await createSampleCompany(server);
    await load(admin, 'roster', sample('roster.csv'));
    expect(await load(admin, 'roster', sample('roster.csv'))).toMatchObject({ added: 0, changed: 0 });
    expect(await load(admin, 'roster', 'NIP,Tanggal,Shift\n002,13 Nov 2026,07.00-15.00')).toMatchObject({ changed: 1 });
    expect(await shiftsOf(admin, '2026-11-12', '2026-11-15')).toEqual(['Malam', 'Pagi', 'off', 'Pagi']);
  });

  test('tells a key whose a NIK is only if it may read personal data', async () => {
    const { admin } = await createSampleCompany(server);
    const seenWith = async (...scopes) => {
      const key = await createKeyHolder(admin, ['imports.run', 'calendar.manage', ...scopes]);
      return JSON.stringify(await preview(key, 'roster', 'No KTP,Tanggal,Shift\n3171004708680002,13 Nov 2026,Pagi'));
    };
    expect(await seenWith()).not.toMatch(/siti/i);
    expect(await seenWith('pay.read')).toMatch(/siti/i);
  });

  test('of day numbers runs over a month end, and its codes are asked about', async () => {
    const { admin } = await createSampleCompany(server);
    const sheet = 'NIP,Nama,30,31,1,2\n,,Jum,Sab,Min,Sen\n002,Siti,M,M,Libur,';
    const [{ field, text, choices }] = (await preview(admin, 'roster', sheet)).questions;
    await load(admin, 'roster', sheet, { period: '2026-11', answers: [{ field, text, value: choices[1].value }] });
    expect(await shiftsOf(admin, '2026-10-30', '2026-11-02')).toEqual(['Malam', 'Malam', 'off', false]);
  });
});

describe('a machine log', () => {
  async function clocksOf(companyId: string) {
    const records = await inCompany(server.services, companyId, ({ db }) =>
      db.selectFrom('clockRecords').selectAll().orderBy('at').execute(),
    );
    return records.map(({ date, kind, at }) => `${date} ${kind} ${localTimeAt(at, 'WIB')}`);
  }

  const days = Array.from({ length: 27 }, (_, n) => n + 1);
  const gridReport = () =>
    workbook({
      'Lap. Log Absen': [
        ['Lap. Detail Absensi'],
        [],
        ['Waktu Absen', null, '2026-09-30 ~ 2026-10-27'],
        [30, ...days],
        ['ID:', null, '11', null, 'Nama:', null, 'Budi'],
        [null, '07:3817:06'],
        ['ID:', null, '13', null, 'Nama:', null, 'Yohanes'],
        [],
        ['ID:', null, '12', null, 'Nama:', null, 'Siti'],
        [...days.map(() => null), '07:5507:5617:30'],
      ],
    });

  test.each(['scans-attlog.dat', 'scans.csv', 'scans-daily.csv', 'a grid report'])(
    '%s gives the same clocks, once',
    async (name) => {
      const { admin, id } = await createSampleCompany(server);
      const file = name.includes('.') ? sample(name) : await gridReport();
      expect(await load(admin, 'scans', file)).toMatchObject({ added: 2 });
      expect(await load(admin, 'scans', file)).toMatchObject({ added: 0, unchanged: 2 });
      expect(await clocksOf(id)).toEqual([
        '2026-10-01 in 07:38',
        '2026-10-01 out 17:06',
        '2026-10-27 in 07:55',
        '2026-10-27 out 17:30',
      ]);
    },
  );

  test('lists unknown PINs and scans from the future', async () => {
    const { admin } = await createSampleCompany(server);
    const seen = await preview(admin, 'scans', `${sample('scans-attlog.dat')}13\t2027-01-01 08:00:00\t1\t0`);
    expect(changesIn(seen)).toContain('skipped PIN 99: Date: 1 Oct 2026 · Scans: 1');
    expect(problemsIn(seen)).toEqual([
      expect.stringMatching(/^warning \[A · Attendance machine PIN] 3: No employee has this PIN/),
      expect.stringMatching(/^warning \[] 8: Its time has not come/),
    ]);
  });

  test.each([
    ['a raw log', '12\t2026-10-05 22:52:00\t1\t0\n12\t2026-10-06 07:06:00\t1\t0\n12\t2026-10-07 07:02:00\t1\t0'],
    ['a daily report', 'PIN,Tanggal,Scan Masuk,Scan Pulang\n12,05/10/2026,22.52,07.06\n12,06/10/2026,,07.02'],
  ])('takes the direction from a night shift in %s', async (_, log) => {
    const { admin, id } = await createSampleCompany(server);
    await load(admin, 'roster', 'NIP,5,6,7\n002,Malam,Malam,Libur', { period: '2026-10' });
    await load(admin, 'scans', log);
    expect(await clocksOf(id)).toEqual(['2026-10-05 in 22:52', '2026-10-05 out 07:06', '2026-10-06 out 07:02']);
  });
});
