import { addDays, addMonths, addPeriods, periodOf, rangeOfPeriod } from '@cloud-hr/rules/time';
import sharp from 'sharp';
import type { Demo } from './group';
import { completeRecords } from './personal-data';

/** A plain card that stands for a scan. */
async function specimen(heading: string, name: string): Promise<File> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="400" font-family="sans-serif" fill="#1d3557">
    <rect width="640" height="400" rx="24" fill="#dcebf7"/><rect x="460" y="130" width="140" height="180" rx="8" fill="#a9c6de"/>
    <text x="40" y="80" font-size="30" font-weight="bold">${heading}</text><text x="40" y="170" font-size="26">${name}</text>
    <text x="40" y="360" font-size="20">CONTOH · SPECIMEN</text></svg>`;
  return new File([await sharp(Buffer.from(svg)).png().toBuffer()], `${heading}.png`, { type: 'image/png' });
}

async function fileDocuments({ factory: { admin, idOf }, today }: Demo): Promise<void> {
  const documents = [
    ['Siti Rahayu', 'KTP', { kind: 'ktp' }],
    ['Siti Rahayu', 'Sertifikat', { kind: 'certificate', title: 'Keamanan Pangan', expiresOn: addDays(today, 21) }],
    ['Budi Santoso', 'Sertifikat', { kind: 'certificate', title: 'Ahli K3 Umum', expiresOn: addMonths(today, 14) }],
    ['Taufik Ramadhan', 'SIM', { kind: 'drivingLicence', title: 'B1', expiresOn: addDays(today, 6) }],
    ['Ratna Kusuma', 'Ijazah', { kind: 'diploma', title: 'S1 Psikologi' }],
    ['Dimas Prasetyo', 'Sertifikat', { kind: 'certificate', title: 'Brevet Pajak A dan B' }],
  ] as const;
  for (const [name, heading, details] of documents) {
    const { id: fileId } = await admin.files.upload({ file: await specimen(heading, name) });
    await admin.employees.addDocument({ ...details, employeeId: idOf(name), fileId });
  }
}

/** Gives people a start below where they are now, so that today's jobs and salaries stay as the other areas know them. */
async function tellCareers({ factory: { admin, idOf } }: Demo, monthStart: (offset: number) => string): Promise<void> {
  const careers = [
    ['Siti Rahayu', 5_400_000, 'Operator'],
    ['Budi Santoso', 9_500_000, 'Teknisi'],
    ['Ratna Kusuma', 16_000_000],
    ['Dimas Prasetyo', 7_500_000],
  ] as const;
  for (const [name, firstSalary, firstTitle] of careers) {
    const { id: employeeId, joinDate, positionId, details } = await admin.employees.get({ id: idOf(name) });
    await admin.movements.record({
      employeeId,
      type: 'hire',
      effectiveDate: joinDate,
      newSalary: firstSalary,
      toPositionId: firstTitle && idOf(firstTitle),
    });
    await admin.movements.record({
      employeeId,
      type: firstTitle ? 'promotion' : 'salaryChange',
      effectiveDate: monthStart(-18),
      toPositionId: firstTitle && positionId,
      newSalary: details?.baseSalary,
    });
  }
}

async function comeAndGo({ factory, shops, today }: Demo, monthStart: (offset: number) => string): Promise<void> {
  const { admin, idOf } = factory;
  const inSales = {
    workerType: 'permanent',
    positionId: idOf('Staf Penjualan'),
    managerId: idOf('Kartika Sari'),
    ptkpStatus: 'TK0',
    religion: 'islam',
    mustClock: false,
    bankBic: 'CENAIDJA',
  } as const;
  await admin.employees.create({
    ...inSales,
    number: '0026',
    fullName: 'Gilang Mahardika',
    nik: '3171991407990026',
    email: 'gilang.mahardika@example.com',
    invite: false,
    joinDate: monthStart(-2),
    probationEnd: rangeOfPeriod(periodOf(today)).to,
    baseSalary: 7_000_000,
    bankAccount: '0020589400',
  });
  const leaver = await admin.employees.create({
    ...inSales,
    number: '0027',
    fullName: 'Yulia Hapsari',
    nik: '3171995203930027',
    joinDate: monthStart(-50),
    baseSalary: 6_500_000,
    bankAccount: '0021381300',
  });
  await admin.movements.record({
    employeeId: leaver.id,
    type: 'termination',
    effectiveDate: addDays(monthStart(-26), -1),
    leavingReason: 'resignation',
  });

  await admin.movements.record({
    employeeId: idOf('Dewi Lestari'),
    type: 'promotion',
    effectiveDate: monthStart(1),
    toPositionId: idOf('Operator Senior'),
    newSalary: 6_900_000,
    note: 'SK 014/SDM',
  });
  await shops.admin.movements.transfer({
    employeeId: shops.idOf('Lalu Zulkarnain'),
    toCompanyId: factory.id,
    effectiveDate: monthStart(2),
    toPositionId: idOf('Staf Gudang'),
    toManagerId: idOf('Fransiska Lamury'),
    newSalary: 6_400_000,
  });
}

export async function seedEmployees(demo: Demo): Promise<void> {
  const monthStart = (offset: number) => rangeOfPeriod(addPeriods(periodOf(demo.today), offset)).from;
  await completeRecords(demo);
  await fileDocuments(demo);
  await tellCareers(demo, monthStart);
  await comeAndGo(demo, monthStart);
}
