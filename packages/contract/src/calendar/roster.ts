import { daysBetween } from '@cloud-hr/rules/time';
import { z } from 'zod';
import { endsAfterStart, field, operation, pageOf, paging, saying, shown } from '../core';
import { Person } from '../employees';
import { Shift, ShiftDetails } from './schedules';

const MAX_RANGE_DAYS = 42;
const MAX_ROSTER_CELLS = 2000;

export const RosterDay = z.object({
  date: shown.date,
  /** Null where the person is not expected at work. */
  shift: Shift.nullable(),
  holiday: shown.phrase.nullable(),
  /** Set on the roster, in place of what the schedule says. */
  isException: z.boolean(),
  isEmployed: z.boolean(),
  /** Send it back with an edit, which is then refused if someone has changed the day since. */
  version: z.string(),
});
export type RosterDay = z.infer<typeof RosterDay>;

export const RosterRow = z.object({ employee: Person, days: z.array(RosterDay) });
export type RosterRow = z.infer<typeof RosterRow>;

const Range = z
  .object({ from: field.date, to: field.date })
  .refine(...endsAfterStart)
  .refine(
    ({ from, to }) => daysBetween(from, to) < MAX_RANGE_DAYS,
    saying({ id: `Maksimal ${MAX_RANGE_DAYS} hari sekaligus.`, en: `At most ${MAX_RANGE_DAYS} days at a time.` }, 'to'),
  );

const Cell = z.object({ employeeId: field.id, date: field.date, version: field.text(100).optional() });

export const rosterOperations = {
  listRoster: operation({
    route: 'GET /roster',
    summary: { id: 'Lihat roster', en: 'List who works when' },
    access: 'calendar.manage',
    input: Range.safeExtend({ search: field.search, orgUnitId: field.id.optional(), ...paging }),
    output: pageOf(RosterRow),
  }),
  listOwnDays: operation({
    route: 'GET /roster/mine',
    summary: { id: 'Lihat jadwal saya', en: 'List your own shifts' },
    access: 'profile.own',
    input: Range,
    output: z.array(RosterDay),
  }),
  setRoster: operation({
    route: 'PUT /roster',
    summary: { id: 'Ubah roster', en: 'Set shifts or days off on the roster' },
    access: 'calendar.manage',
    input: z.object({
      days: z
        .array(Cell.extend({ shift: ShiftDetails.nullable() }))
        .min(1)
        .max(MAX_ROSTER_CELLS),
    }),
    output: shown.nothing,
  }),
  resetRoster: operation({
    route: 'POST /roster/reset',
    summary: { id: 'Kembalikan roster ke jadwal', en: 'Return roster days to the schedule' },
    access: 'calendar.manage',
    input: z.object({ days: z.array(Cell).min(1).max(MAX_ROSTER_CELLS) }),
    output: shown.nothing,
  }),
};
