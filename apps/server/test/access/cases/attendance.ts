import { asJpeg, changeRules, FACTORY, metresAway, newClock } from '../../attendance/workplace';
import { closeUp } from '../../support/faces';
import { admins, members, staff, type World } from '../world';

export default async ({ server, company: { admin, unitId }, employee, callers }: World) => {
  const [employeeId, photo] = [employee.id, asJpeg(closeUp)];
  const site = await admin.attendance.createSite(FACTORY);
  await changeRules(admin, { faceCheckRequired: false });
  for (const role of staff) await callers[role].attendance.answerNotice({ given: true });
  await admin.attendance.setReferencePhoto({ employeeId, photo });
  const { id } = await employee.attendance.clock(await newClock(server, { ...metresAway(500), selfie: photo }));
  const times = { date: '2026-10-26', clockIn: '08:00', reason: 'Lupa absen' };
  const correction = await admin.attendance.correctDay({ ...times, employeeId });
  const request = await employee.attendance.requestCorrection({ ...times, date: '2026-10-23' });

  const hr = ['hrAdmin'];
  const readers = ['employee', 'manager', ...admins];
  const seeFaces = ['employee', 'manager', 'hrAdmin'];
  const ofTeam = (input) => ({ allowed: members, sees: readers, input });
  return {
    getSettings: { allowed: members },
    updateSettings: { allowed: hr, input: await admin.attendance.getSettings() },
    start: { allowed: hr, input: { from: '2026-11-02' } },
    getFlags: { allowed: members },
    getMap: { allowed: members },
    listSites: { allowed: members },
    createSite: { allowed: hr, input: { ...FACTORY, name: 'Gudang' } },
    updateSite: { allowed: hr, input: { ...FACTORY, ...site, revision: 0 } },
    deleteSite: { allowed: hr, input: site },
    listWorkPlans: { allowed: hr, sees: hr, input: {} },
    assignWorkPlan: { allowed: hr, input: { employeeIds: [employeeId], homeWeekdays: [5], siteIds: [site.id] } },
    assignWorkMode: { allowed: hr, input: { orgUnitId: unitId, from: '2026-11-03', to: '2026-11-04', mode: 'WFH' } },
    setHomePoint: { allowed: hr, input: { employeeId, ...metresAway(4000) } },
    removeHomePoint: { allowed: hr, input: { employeeId } },
    setOwnHomePoint: { allowed: staff, input: metresAway(4000) },
    answerNotice: { allowed: staff, input: { given: true } },
    listFaceReferences: { allowed: hr, sees: hr, input: {} },
    getReferencePhoto: { allowed: seeFaces, key: ['attendance.review'], input: { employeeId } },
    setReferencePhoto: { allowed: hr, input: { employeeId, photo } },
    approveReferencePhoto: { allowed: hr, input: { clockId: id } },
    removeReferencePhoto: { allowed: hr, input: { employeeId } },
    getClockState: { allowed: staff },
    clock: { allowed: staff, input: await newClock(server, { kind: 'out' }) },
    sendScans: { allowed: hr, input: { scans: [{ employeeId, at: '2026-10-27T07:50:00' }] } },
    listRecords: ofTeam({}),
    getSelfie: { allowed: seeFaces, key: ['attendance.review'], input: { id } },
    listFlagged: { allowed: ['manager', 'otherManager', 'hrAdmin'], sees: ['manager', 'hrAdmin'], input: {} },
    reviewClock: { allowed: ['manager', 'hrAdmin'], input: { id, decision: 'accepted' } },
    listMonth: { allowed: readers, input: { period: '2026-11', employeeId } },
    listTeamDay: ofTeam({ date: '2026-11-02' }),
    listRecap: ofTeam({ period: '2026-11' }),
    listIncompleteDays: ofTeam({ period: '2026-10' }),
    requestCorrection: { allowed: staff, input: times },
    getRequestedDay: { allowed: readers, input: { id: request.id } },
    correctDay: { allowed: hr, input: { ...times, employeeId } },
    completeDays: { allowed: hr, input: { days: [{ employeeId, date: times.date }], reason: 'Mesin mati' } },
    removeCorrection: { allowed: hr, input: correction },
  };
};
