import type { Shift } from '@cloud-hr/rules/calendar';
import { addDays, rangeOfYear, weekdayOf, yearOf, type LocalDate } from '@cloud-hr/rules/time';
import sharp from 'sharp';
import type { Demo, DemoCompany } from './group';
import { factoryStaff, shopStaff, type Staff } from './people';

const leaf = (color: string) => `<svg xmlns="http://www.w3.org/2000/svg" width="160" height="160" viewBox="0 0 48 48">
  <circle cx="24" cy="24" r="24" fill="${color}"/><path d="M13 35C11 20 21 12 36 12c1 15-7 25-23 23z" fill="#fff"/>
  <path d="M13 35 29 19" stroke="${color}" stroke-width="2"/></svg>`;

async function completeProfile({ admin }: DemoCompany, address: string, signerName: string, color: string) {
  const profile = await admin.companies.get({});
  await admin.companies.update({
    ...profile,
    address,
    nitku: `${profile.npwp}000000`,
    bpjsNumbers: { kesehatan: profile.npwp?.slice(4, 12), ketenagakerjaan: `JJ${profile.npwp?.slice(6, 12)}` },
    signerName,
    signerNpwp: `317199010170${profile.npwp?.slice(8, 12)}`,
  });
  const png = await sharp(Buffer.from(leaf(color)))
    .png()
    .toBuffer();
  const logo = await admin.files.upload({ file: new File([new Uint8Array(png)], 'logo.png', { type: 'image/png' }) });
  await admin.companies.setLogo({ fileId: logo.id });
  await admin.companies.showSetup({ showsSetup: false });
}

async function appointHeads({ admin, idOf }: DemoCompany, staff: Staff) {
  for (const unit of await admin.organization.listUnits({})) {
    const head = staff[unit.name]?.[0]?.[0];
    if (head) await admin.organization.updateUnit({ ...unit, headEmployeeId: idOf(head) });
  }
}

/** Last year's payroll needs a figure too, also once the shipped ones have run out. */
async function coverLastYear({ admin }: DemoCompany, from: LocalDate) {
  for (const { id } of await admin.companies.listLocations({}))
    await admin.companies.carryMinimumWage({ locationId: id, from });
}

const shift = (name: string, start: string, end: string): Shift => ({
  name,
  start,
  end,
  breakMinutes: 60,
  lateToleranceMinutes: 10,
});
const times = (count: number, day: Shift | null) => Array.from({ length: count }, () => day);
const workWeek = (day: Shift) => [...times(5, day), null, null];

const [early, late] = [shift('Pagi', '06:00', '15:00'), shift('Siang', '13:00', '22:00')];

async function planShifts({ today, factory, shops }: Demo, from: LocalDate) {
  const nextMonday = addDays(today, 8 - weekdayOf(today));
  const { calendar } = factory.admin;
  const office = { name: 'Kantor', daysPerWeek: 5, cycle: workWeek(shift('Kantor', '08:00', '17:00')) } as const;
  for (const { admin } of [factory, shops]) {
    await admin.calendar.assignSchedule({ scheduleId: (await admin.calendar.createSchedule(office)).id, from });
  }
  await calendar.chooseCutiBersama({ year: yearOf(today), observed: true });

  const rotation = await calendar.createSchedule({
    name: 'Gudang tiga sif',
    daysPerWeek: 5,
    cycle: [early, late, shift('Malam', '22:00', '07:00')].flatMap(workWeek),
    anchor: nextMonday,
  });
  await calendar.assignSchedule({
    scheduleId: rotation.id,
    from,
    employeeIds: ['Bambang Irawan', 'Lilis Suryani'].map(factory.idOf),
  });
  await calendar.setRoster({
    days: [
      { employeeId: factory.idOf('Siti Rahayu'), date: addDays(nextMonday, 2), shift: early },
      { employeeId: factory.idOf('Agus Salim'), date: addDays(nextMonday, 2), shift: late },
      { employeeId: factory.idOf('Eko Nugroho'), date: addDays(nextMonday, 3), shift: null },
      { employeeId: factory.idOf('Eko Nugroho'), date: addDays(nextMonday, 5), shift: early },
    ],
  });

  const shop = await shops.admin.calendar.createSchedule({
    name: 'Toko enam hari',
    daysPerWeek: 6,
    cycle: [...times(5, shift('Toko', '09:00', '17:00')), shift('Sabtu', '09:00', '15:00'), null],
  });
  for (const unit of ['Toko Denpasar', 'Toko Ubud'])
    await shops.admin.calendar.assignSchedule({ scheduleId: shop.id, from, orgUnitId: shops.idOf(unit) });
}

async function announce({ today, factory, shops }: Demo) {
  await factory.admin.announcements.create({
    title: 'Pemeriksaan kesehatan tahunan',
    body: 'Pemeriksaan berlangsung di klinik pabrik sepanjang minggu depan, pukul 08.00–12.00.\n\nMohon berpuasa delapan jam sebelumnya dan bawa kartu BPJS Kesehatan. Giliran tiap unit diatur oleh kepala unit.',
    from: addDays(today, -1),
    to: addDays(today, 14),
    pinned: true,
    notifies: true,
  });
  await factory.admin.announcements.create({
    title: 'Seragam baru sudah bisa diambil',
    body: 'Ambil dua setel seragam di ruang SDM pada jam kerja. Ukuran dapat ditukar dalam tujuh hari.',
    from: addDays(today, -6),
  });
  await shops.admin.announcements.create({
    title: 'Stok opname akhir bulan',
    body: 'Kedua toko tutup satu jam lebih awal pada hari kerja terakhir bulan ini untuk stok opname.',
    from: addDays(today, -2),
  });
}

export async function seedCompany(demo: Demo): Promise<void> {
  const { factory, shops, today } = demo;
  const lastNewYear = rangeOfYear(yearOf(today) - 1).from;
  await completeProfile(factory, 'Jl. Rawa Gelam IV No. 12, Cakung, Jakarta Timur 13930', 'Hendra Wijaya', '#9a4a1c');
  await completeProfile(shops, 'Jl. Teuku Umar No. 88, Denpasar, Bali 80113', 'I Made Wirawan', '#3d7a3a');
  await appointHeads(factory, factoryStaff);
  await appointHeads(shops, shopStaff);
  await factory.admin.companies.createLocation({
    name: 'Kantor penjualan Makassar',
    regionCode: '73',
    timeZone: 'WITA',
    nitku: '0099887766554000000001',
    minimumWage: 4_450_000,
  });
  for (const company of [factory, shops]) await coverLastYear(company, lastNewYear);
  await planShifts(demo, lastNewYear);
  await announce(demo);
}
