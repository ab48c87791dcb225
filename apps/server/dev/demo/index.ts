import type { LocalDate } from '@cloud-hr/rules/time';
import type { Rehearsal } from '../rehearsal';
import { seedAttendance } from './attendance';
import { seedAppraisal } from './appraisal';
import { seedClosing } from './closing';
import { seedCompany } from './company';
import { seedDevelopment } from './development';
import { seedEmployees } from './employees';
import { seedCompensation } from './compensation';
import { foundGroup, type Demo } from './group';
import { seedIntegrations } from './integrations';
import { seedRequests } from './requests';
import { seedPayroll } from './payroll';

export { demoSignIns } from './group';

/** In order: a later area may build on an earlier one's data. Each starts with the clock on today. */
const areas: ((demo: Demo) => Promise<void>)[] = [
  seedCompany,

  seedEmployees,

  seedCompensation,

  seedRequests,

  seedAttendance,

  seedDevelopment,
  seedAppraisal,

  seedPayroll,

  seedClosing,

  seedIntegrations,
];

/** A made-up group of two companies, entered through the product's own operations and dated from today. */
export async function seedDemo(server: Rehearsal, today: LocalDate): Promise<Demo> {
  const demo = await foundGroup(server, today);
  for (const seedArea of areas) {
    await seedArea(demo);
    server.clock.set(today);
  }
  await server.jobs.drain();
  return demo;
}
