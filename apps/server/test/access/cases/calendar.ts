import { night, sixDayWeek } from '../../calendar/schedules';
import { members, staff, type World } from '../world';

const allowed = ['hrAdmin'];

export default async ({ company: { admin }, employee }: World) => {
  const schedule = await admin.calendar.createSchedule(sixDayWeek);
  const unused = await admin.calendar.createSchedule({ ...sixDayWeek, name: 'Cadangan' });
  const term = { scheduleId: schedule.id, from: '2026-11-01' };
  await admin.calendar.assignSchedule({ ...term, employeeIds: [employee.id] });
  const [{ id }] = (await admin.calendar.listAssignments()).items;
  const week = { from: '2026-11-02', to: '2026-11-08' };
  const cell = { employeeId: employee.id, date: '2026-11-03' };
  const holiday = { date: '2026-11-10', kind: 'company', name: 'Ulang tahun perusahaan' };
  const christmas = { id: '2026-12-25-national' };

  return {
    listSchedules: { allowed },
    createSchedule: { allowed, input: { ...sixDayWeek, name: 'Baru' } },
    addStandardSchedules: { allowed },
    updateSchedule: { allowed, input: { ...sixDayWeek, ...schedule, revision: 0 } },
    archiveSchedule: { allowed, input: { ...schedule, archived: true } },
    deleteSchedule: { allowed, input: unused },
    listAssignments: { allowed, sees: allowed },
    assignSchedule: { allowed, input: { ...term, from: '2026-12-01', employeeIds: [employee.id] } },
    updateAssignment: { allowed, input: { ...term, id, revision: 0 } },
    deleteAssignment: { allowed, input: { id } },
    listRoster: { allowed, input: week, sees: allowed },
    listOwnDays: { allowed: staff, input: week },
    setRoster: { allowed, input: { days: [{ ...cell, shift: night }] } },
    resetRoster: { allowed, input: { days: [cell] } },
    listHolidays: { allowed: members, input: { year: 2026 } },
    createHoliday: { allowed, input: holiday },
    updateHoliday: { allowed, input: { ...holiday, ...christmas, revision: 0 } },
    deleteHoliday: { allowed, input: christmas },
    restoreHoliday: { allowed, input: christmas },
    chooseCutiBersama: { allowed, input: { year: 2026, observed: true } },
  };
};
