import type { Day } from '@cloud-hr/contract/attendance';
import type { GeoPoint } from '@cloud-hr/rules/attendance';
import { shiftLength } from '@cloud-hr/rules/calendar';
import {
  addMinutes,
  addPeriods,
  instantAt,
  localDateAt,
  localTimeAt,
  periodOf,
  rangeOfPeriod,
  type Instant,
  type LocalDate,
} from '@cloud-hr/rules/time';
import { createHash, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { Demo, DemoCompany } from './group';

const plant = { name: 'Pabrik Cakung', lat: -6.1996, lng: 106.9137, radiusM: 150 };
const salesOffice = { name: 'Kantor Makassar', lat: -5.1477, lng: 119.4327 };
const stores = [
  { name: 'Toko Denpasar', lat: -8.6762, lng: 115.2074, radiusM: 60 },
  { name: 'Toko Ubud', lat: -8.5069, lng: 115.2625, radiusM: 60 },
];

/** Whoever signs in as one of these finds the Clock button still waiting for them. */
const signIns = ['Siti Rahayu', 'Budi Santoso', 'Ratna Kusuma', 'Dimas Prasetyo'];

/** On their latest day these clocked in by phone, each with something to review. */
const flagged: Record<string, Partial<GeoPoint> & { accuracyM?: number; offlineQueued?: boolean; mocked?: boolean }> = {
  'Siti Rahayu': { offlineQueued: true },
  'Agus Salim': { lat: plant.lat + 0.0021, lng: plant.lng + 0.0038 },
  'Dewi Lestari': { accuracyM: 180 },
};

interface Stay {
  name: string;
  date: LocalDate;
  from: Instant;
  to: Instant | null;
}

/** Most days are on time; a few are late, cut short, left open or missed. The same on every run. */
function stayOn(name: string, { date, shift }: Day, start: Instant): Stay[] {
  const [luck = 0, arrival = 0, departure = 0] = createHash('sha256')
    .update(name + date)
    .digest();
  if (!shift || (luck < 2 && !signIns.includes(name))) return [];
  const from = addMinutes(start, luck > 238 ? 12 + (arrival % 30) : -3 - (arrival % 25));
  const to = addMinutes(start, shiftLength(shift) + (luck % 80 === 9 ? -45 : 1 + (departure % 28)));
  return [{ name, date, from, to: luck % 80 === 7 ? null : to }];
}

async function planStays({ admin, names, idOf }: DemoCompany, today: LocalDate): Promise<Stay[]> {
  const lastMonth = addPeriods(periodOf(today), -1);
  await admin.attendance.start({ from: rangeOfPeriod(lastMonth).from });
  const months = names.flatMap((name) =>
    [lastMonth, periodOf(today)].map(async (period) => {
      const { zone, days } = await admin.attendance.listMonth({ period, employeeId: idOf(name) });
      const isDue = ({ status, date }: Day) =>
        status === 'absent' || (status === 'notYet' && date === today && !signIns.includes(name));
      return days.flatMap((day) =>
        day.shift && isDue(day) ? stayOn(name, day, instantAt(day.date, day.shift.start, zone)) : [],
      );
    }),
  );
  return (await Promise.all(months)).flat();
}

async function sendScans({ admin, idOf }: DemoCompany, stays: Stay[]) {
  const scans = stays.flatMap(({ name, from, to }) =>
    [from, to].flatMap((at) => (at ? { employeeId: idOf(name), at } : [])),
  );
  await admin.attendance.sendScans({ scans });
}

async function drawnSelfie(): Promise<File> {
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="360" height="480"><path d="M0 0h360v480H0z" fill="#cfdcd8"/>
    <path d="M30 480c0-190 300-190 300 0z" fill="#2f6f8f"/><ellipse cx="180" cy="225" rx="85" ry="105" fill="#c68e63"/>
    <path d="M80 195c0-140 200-140 200 0z" fill="#f2c230"/><circle cx="148" cy="228" r="8"/><circle cx="212" cy="228" r="8"/>
    <path d="M150 275q30 24 60 0" fill="none" stroke="#5b3420" stroke-width="6" stroke-linecap="round"/></svg>`;
  return new File([new Uint8Array(await sharp(Buffer.from(drawing)).jpeg().toBuffer())], 'selfie.jpg', {
    type: 'image/jpeg',
  });
}

/** A drawing is no face, so the face check is off meanwhile. */
async function clockByPhone({ server, factory, today }: Demo, stays: Stay[]) {
  const { attendance } = factory.admin;
  const [rules, selfie] = [await attendance.getSettings({}), await drawnSelfie()];
  await attendance.updateSettings({ ...rules, faceCheckRequired: false });
  for (const { name, from, to } of stays) {
    const phone = (await factory.as(name)).attendance;
    const atGate = { lat: plant.lat + 0.0003, lng: plant.lng - 0.0002, accuracyM: 14, selfie };
    for (const [kind, at] of [
      ['in', from],
      ['out', to],
    ] as const) {
      if (!at) continue;
      server.clock.set(localDateAt(at, 'WIB'), localTimeAt(at, 'WIB'));
      if (kind === 'in') await phone.answerNotice({ given: true });
      await phone.clock({ id: randomUUID(), kind, deviceTime: at, ...atGate, ...(kind === 'in' && flagged[name]) });
    }
  }
  server.clock.set(today);
  await attendance.updateSettings({ ...rules, revision: rules.revision + 1 });
}

async function placePeople({ factory, shops }: Demo) {
  const { attendance } = factory.admin;
  const { id } = await attendance.createSite(plant);
  await attendance.createSite(salesOffice);
  await attendance.assignWorkPlan({ orgUnitId: factory.idOf('Produksi'), siteIds: [id] });
  await attendance.assignWorkPlan({ orgUnitId: factory.idOf('Keuangan'), homeWeekdays: [5] });
  await attendance.setHomePoint({ employeeId: factory.idOf('Nur Aisyah'), lat: -6.2383, lng: 106.9756 });
  for (const store of stores) {
    const site = await shops.admin.attendance.createSite(store);
    await shops.admin.attendance.assignWorkPlan({ orgUnitId: shops.idOf(store.name), siteIds: [site.id] });
  }
}

export async function seedAttendance(demo: Demo): Promise<void> {
  const { factory, shops, today } = demo;
  await placePeople(demo);
  await sendScans(shops, await planStays(shops, today));

  const stays = await planStays(factory, today);
  const pastStaysOf = (name: string) => stays.filter((stay) => stay.name === name && stay.date < today);
  const byPhone = Object.keys(flagged).flatMap((name) => pastStaysOf(name).slice(-1));
  const forgotten = pastStaysOf('Siti Rahayu').at(-2);
  if (forgotten) forgotten.to = null;
  await clockByPhone(demo, byPhone);
  await sendScans(
    factory,
    stays.filter((stay) => !byPhone.includes(stay)),
  );
  if (!forgotten) return;
  const reason = 'Lupa absen pulang karena mengejar bus jemputan.';
  await (
    await factory.as('Siti Rahayu')
  ).attendance.requestCorrection({ date: forgotten.date, clockOut: '17:05', reason });
}
