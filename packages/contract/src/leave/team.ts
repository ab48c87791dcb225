import { z } from 'zod';
import { endsAfterStart, field, operation, pageOf, paging, shown } from '../core';
import { Person } from '../employees';
import { requestStatuses, requestSubjects } from '../requests';

/** Leave or a business trip, approved or pending. It does not say which kind of leave. */
export const Away = z.object({
  requestId: shown.id,
  employee: Person,
  subject: z.enum(requestSubjects),
  status: z.enum(requestStatuses),
  from: shown.date,
  to: shown.date,
});
export type Away = z.infer<typeof Away>;

export const TeamDay = z.object({
  date: shown.date,
  holiday: shown.phrase.nullable(),
  count: z.int(),
  /** The first few, those with approval first. */
  people: z.array(z.object({ name: z.string(), subject: z.enum(requestSubjects), status: z.enum(requestStatuses) })),
});
export type TeamDay = z.infer<typeof TeamDay>;

export const teamOperations = {
  teamCalendar: operation({
    route: 'GET /team-leave/{period}',
    summary: { id: 'Kalender cuti tim', en: 'Count who is away on each day of a month' },
    access: 'requests.read',
    input: z.object({ period: field.period, orgUnitId: field.id.optional() }),
    output: z.array(TeamDay),
  }),
  listAway: operation({
    route: 'GET /team-leave',
    summary: { id: 'Daftar yang cuti atau dinas luar', en: 'List who is on leave or on a trip between two dates' },
    access: 'requests.read',
    input: z
      .object({ from: field.date, to: field.date, orgUnitId: field.id.optional(), ...paging })
      .refine(...endsAfterStart),
    output: pageOf(Away),
  }),
};
