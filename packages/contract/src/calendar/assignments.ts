import { assignmentScopes } from '@cloud-hr/rules/calendar';
import type { Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { byId, endsAfterStart, field, operation, pageOf, paging, refusal, saying, shown } from '../core';

export const ScheduleAssignment = z.object({
  id: shown.id,
  scope: z.enum(assignmentScopes),
  orgUnitId: shown.id.nullable(),
  employeeId: shown.id.nullable(),
  /** The unit's or the employee's name; null for the whole company. */
  assigneeName: z.string().nullable(),
  scheduleId: shown.id,
  scheduleName: z.string(),
  from: shown.date,
  to: shown.date.nullable(),
  /** `replaced` while a later assignment of the same company, unit or employee holds. */
  status: z.enum(['current', 'upcoming', 'replaced', 'ended']),
  revision: z.int(),
});
export type ScheduleAssignment = z.infer<typeof ScheduleAssignment>;

export const assignmentLabels = {
  scheduleName: { id: 'Jadwal', en: 'Schedule' },
  from: { id: 'Mulai', en: 'From' },
  to: { id: 'Sampai', en: 'Until' },
} satisfies Texts;

const Term = z.object({ scheduleId: field.id, from: field.date, to: field.optional(field.date) });

export const assignmentRefusals = {
  startTaken: refusal(
    'calendar.startTaken',
    {
      id: 'Sudah ada penugasan untuk mereka mulai tanggal ini. Ubah penugasan itu, atau pilih tanggal lain.',
      en: 'They already have an assignment from this date. Edit that one, or choose another date.',
    },
    { status: 409, field: 'from' },
  ),
};

export const assignmentOperations = {
  listAssignments: operation({
    route: 'GET /schedule-assignments',
    summary: { id: 'Daftar penugasan jadwal', en: 'List schedule assignments' },
    access: 'calendar.manage',
    input: z.object({ search: field.search, ...paging }),
    output: pageOf(ScheduleAssignment),
  }),
  /** To a unit with all under it, to some employees, or, where both are left out, to the whole company. */
  assignSchedule: operation({
    route: 'POST /schedule-assignments',
    summary: { id: 'Tetapkan jadwal', en: 'Assign a schedule from a date' },
    access: 'calendar.manage',
    input: Term.extend({ orgUnitId: field.id.optional(), employeeIds: z.array(field.id).min(1).max(1000).optional() })
      .refine(...endsAfterStart)
      .refine(
        ({ orgUnitId, employeeIds }) => !(orgUnitId && employeeIds),
        saying(
          { id: 'Pilih unit atau karyawan, bukan keduanya.', en: 'Choose a unit or employees, not both.' },
          'orgUnitId',
        ),
      ),
    output: shown.nothing,
  }),
  updateAssignment: operation({
    route: 'PUT /schedule-assignments/{id}',
    summary: { id: 'Ubah penugasan jadwal', en: 'Edit a schedule assignment' },
    access: 'calendar.manage',
    input: Term.extend({ id: field.id, revision: field.revision }).refine(...endsAfterStart),
    output: shown.nothing,
  }),
  deleteAssignment: operation({
    route: 'DELETE /schedule-assignments/{id}',
    summary: { id: 'Hapus penugasan jadwal', en: 'Delete a schedule assignment' },
    access: 'calendar.manage',
    input: byId,
    output: shown.nothing,
  }),
};
