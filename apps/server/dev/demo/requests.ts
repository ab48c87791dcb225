import type { StandardLeaveCode } from '@cloud-hr/rules/leave';
import { shippedHolidays, workingDayOnOrAfter } from '@cloud-hr/rules/calendar';
import { addDays, weekdayOf, yearOf, type LocalDate } from '@cloud-hr/rules/time';
import sharp from 'sharp';
import type { Client } from '../client';
import type { Demo, DemoCompany } from './group';

const HISTORY_DAYS = 45;

async function uploadSlip(client: Client, name: string, lines: string[]): Promise<string> {
  const rows = lines.map(
    (line, n) => `<text x="32" y="${70 + n * 48}" font-family="monospace" font-size="22">${line}</text>`,
  );
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="460" height="260"><path d="M0 0h460v260H0z" fill="#fffdf5"/>${rows.join('')}</svg>`;
  const bytes = new Uint8Array(await sharp(Buffer.from(drawing)).png().toBuffer());
  return (await client.files.upload({ file: new File([bytes], `${name}.png`, { type: 'image/png' }) })).id;
}

const approve = (approver: Client, ...requests: { id: string }[]) =>
  approver.requests.act({ ids: requests.map(({ id }) => id), action: 'approve' });

async function setUpLeave({ admin }: DemoCompany) {
  await admin.leave.addStandardTypes({});
  const types = await admin.leave.listTypes();
  for (const annual of types.filter(({ isAnnual }) => isAnnual)) {
    const quota = {
      kind: 'yearly',
      days: 12,
      firstYear: 'prorated',
      carryOver: { maxDays: 3, usableThroughMonth: 3 },
    } as const;
    await admin.leave.updateType({ ...annual, name: 'Cuti tahunan', quota });
  }
  return (code: StandardLeaveCode) => ({
    leaveTypeId: types.find(({ standardCode }) => standardCode === code)?.id ?? '',
  });
}

async function castOf({ server, today, factory, shops }: Demo) {
  const workday = (date: LocalDate) => workingDayOnOrAfter(date, shippedHolidays);
  const day = (offset: number) => workday(addDays(today, offset));
  server.clock.set(addDays(today, -HISTORY_DAYS));
  return {
    day,
    /** So many working days, from the first one at that distance from today. */
    days: (offset: number, length = 1) => ({
      from: day(offset),
      to: Array.from({ length: length - 1 }).reduce<LocalDate>((last) => workday(addDays(last, 1)), day(offset)),
    }),
    saturday: (weeks: number) => addDays(today, 6 - weekdayOf(today) + 7 * weeks),
    goTo: (offset: number, time = '09:00') => server.clock.set(addDays(today, offset), time),
    of: (name: string, company = factory) => ({ employeeId: company.idOf(name) }),
    kind: await setUpLeave(factory),
    shopKind: await setUpLeave(shops),
    ratna: factory.admin,
    siti: await factory.as('Siti Rahayu'),
    budi: await factory.as('Budi Santoso'),
    dimas: await factory.as('Dimas Prasetyo'),
  };
}

type Cast = Awaited<ReturnType<typeof castOf>>;

async function seedDecided(
  { today, shops }: Demo,
  { day, days, saturday, goTo, of, kind, shopKind, ratna, siti, budi, dimas }: Cast,
) {
  const manager = { approverType: 'directManager' } as const;
  await ratna.requests.saveWorkflow({
    subject: 'trip',
    revision: 0,
    steps: [manager, { approverType: 'role', role: 'hrAdmin' }],
  });
  await ratna.requests.saveWorkflow({
    subject: 'claim',
    revision: 0,
    steps: [manager, { approverType: 'role', role: 'payrollAdmin' }],
  });
  const year = yearOf(addDays(today, -HISTORY_DAYS));
  await ratna.leave.adjust({
    ...of('Siti Rahayu'),
    ...kind('annual'),
    year,
    days: 2,
    reason: 'Penghargaan masa kerja',
  });

  goTo(-35, '07:40');
  const visit = await siti.leave.request({
    ...kind('annual'),
    ...days(-30, 2),
    reason: 'Menjenguk orang tua di Klaten',
  });
  const course = await siti.trips.request({
    destination: 'Bandung',
    ...days(-16),
    purpose: 'Pelatihan HACCP',
    advance: 750_000,
  });
  goTo(-35, '13:15');
  await approve(budi, visit, course);
  await approve(ratna, course);

  goTo(-24, '16:20');
  await approve(
    budi,
    await siti.overtime.request({
      date: addDays(saturday(-3), -3),
      start: '17:00',
      end: '19:30',
      reason: 'Mengejar kiriman ekspor',
    }),
  );
  const stockTake = { date: saturday(-3), start: '08:00', end: '12:00', reason: 'Stok opname' };
  for (const name of ['Agus Salim', 'Sutrisno', 'Eko Nugroho', 'Dimas Prasetyo'])
    await ratna.overtime.request({ ...of(name), ...stockTake });
  const audit = await ratna.trips.request({
    ...of('Budi Santoso'),
    destination: 'Surabaya',
    ...days(-23, 2),
    purpose: 'Audit pemasok lada',
    advance: 3_000_000,
  });

  goTo(-8);
  const receipts = [
    { date: day(-23), description: 'Kereta Jakarta–Surabaya pergi pulang', amount: 1_360_000 },
    { date: day(-23), description: 'Hotel satu malam', amount: 785_000 },
  ];
  await ratna.trips.claim({
    ...of('Budi Santoso'),
    tripId: audit.id,
    description: 'Surabaya',
    receipts,
    perDiem: 500_000,
  });
  await ratna.leave.request({
    ...of('Sutrisno'),
    ...kind('sickness'),
    ...days(-11, 2),
    reason: 'Surat dokter diserahkan ke HR',
  });
  await ratna.leave.request({ ...of('Rina Marlina'), ...kind('annual'), ...days(10, 3) });
  await ratna.leave.request({ ...of('Nur Aisyah'), ...kind('ownWedding'), ...days(0, 3) });
  await ratna.leave.request({ ...of('Budi Santoso'), ...kind('annual'), ...days(19, 2) });
  await shops.admin.leave.request({
    ...of('Komang Sriasih', shops),
    ...shopKind('annual'),
    ...days(4, 2),
    reason: 'Odalan di kampung',
  });
  const withdrawn = await dimas.leave.request({ ...kind('annual'), ...days(17, 2), reason: 'Liburan keluarga' });
  await dimas.requests.cancel(withdrawn);
}

async function seedWaiting({ factory }: Demo, { days, saturday, goTo, of, kind, ratna, siti, budi }: Cast) {
  const [agus, dewi, eko] = [
    await factory.as('Agus Salim'),
    await factory.as('Dewi Lestari'),
    await factory.as('Eko Nugroho'),
  ];
  goTo(-2, '10:05');
  await siti.leave.request({ ...kind('annual'), ...days(10, 2), reason: 'Wisuda adik' });
  await ratna.leave.request({ ...kind('annual'), ...days(25), reason: 'Mengurus paspor' });
  const attachmentId = await uploadSlip(dewi, 'surat-dokter', [
    'KLINIK CONTOH SEHAT',
    'Dewi Lestari',
    'Operasi gigi bungsu,',
    'istirahat 2 hari',
  ]);
  await dewi.leave.request({ ...kind('sickness'), ...days(3, 2), reason: 'Operasi gigi bungsu', attachmentId });
  const repair = await eko.trips.request({
    destination: 'Semarang',
    ...days(11, 2),
    purpose: 'Uji terima mesin giling',
    advance: 1_800_000,
  });

  goTo(-1, '15:30');
  const fileId = await uploadSlip(eko, 'nota-bearing', ['TOKO TEKNIK CONTOH', '4 x Bearing 6205', 'Total Rp342.000']);
  const parts = await eko.trips.claim({
    description: 'Suku cadang darurat',
    receipts: [{ date: addDays(saturday(-1), -1), description: 'Bearing mesin giling', amount: 342_000, fileId }],
  });
  await approve(budi, repair, parts);
  await agus.overtime.request({
    date: days(1).from,
    start: '17:00',
    end: '22:00',
    breakMinutes: 30,
    reason: 'Pembersihan lini 2',
  });
  const employeeIds = ['Siti Rahayu', 'Sutrisno'].map(factory.idOf);
  await budi.overtime.order({
    employeeIds,
    date: saturday(1),
    start: '08:00',
    end: '12:00',
    reason: 'Pesanan tambahan bumbu rendang',
  });
  await budi.requests.createDelegation({ delegateId: of('Rina Marlina').employeeId, ...days(19, 2) });
}

export async function seedRequests(demo: Demo): Promise<void> {
  const cast = await castOf(demo);
  await seedDecided(demo, cast);
  await seedWaiting(demo, cast);
}
