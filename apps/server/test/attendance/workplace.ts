import { computeDestinationPoint } from 'geolib';
import { randomUUID } from 'node:crypto';
import { createCompany } from '../support/company';
import { jpegFile } from '../support/files';
import type { TestServer } from '../support/server';

export const FACTORY = { name: 'Pabrik Cakung', lat: -6.1833, lng: 106.9333, radiusM: 100 };

export function metresAway(distance: number, from: { lat: number; lng: number } = FACTORY) {
  const { latitude, longitude } = computeDestinationPoint(from, distance, 60);
  return { lat: latitude, lng: longitude };
}

export const asJpeg = (bytes) => new File([bytes], 'selfie.jpg', { type: 'image/jpeg' });

export async function changeRules(admin, changes) {
  await admin.attendance.updateSettings({ ...(await admin.attendance.getSettings()), ...changes });
}

/** A valid clock, made now and 40 m from the factory. Its selfie has no face. */
export async function newClock(server: TestServer, particulars = {}) {
  const position = { ...metresAway(40), accuracyM: 12 };
  return {
    id: randomUUID(),
    kind: 'in',
    deviceTime: server.clock.now(),
    ...position,
    selfie: await jpegFile(),
    ...particulars,
  };
}

/** A company that has clocked since 2 November 2026, with an operator who has consented and their manager. */
export async function createWorkplace(server: TestServer, rules: object = { faceCheckRequired: false }) {
  const company = await createCompany(server);
  const { admin } = company;
  const manager = await company.hireUser({ fullName: 'Budi Santoso' });
  const employee = await company.hireUser({ fullName: 'Siti Rahayu', managerId: manager.id, machinePin: '17' });
  const site = await admin.attendance.createSite(FACTORY);
  await admin.attendance.start({ from: '2026-11-02' });
  await changeRules(admin, rules);
  await employee.attendance.answerNotice({ given: true });
  return {
    company,
    admin,
    manager,
    employee,
    site,
    /** Moves the server's clock to that moment, and clocks. */
    async clockAt(date, time, kind, particulars = {}) {
      server.clock.set(date, time);
      return employee.attendance.clock(await newClock(server, { kind, ...particulars }));
    },
    async dayOf(date, reader = employee) {
      const { days } = await reader.attendance.listMonth({ period: date.slice(0, 7), employeeId: employee.id });
      return days.find((day) => day.date === date);
    },
  };
}
