import { z } from 'zod';
import { operation, pageOf, paging, shown } from '../core';
import { Person } from './person';

export const REMINDER_DAYS = 30;

export const Reminder = z.object({
  kind: z.enum(['document', 'contract', 'probation']),
  /** What runs out. */
  title: shown.phrase,
  dueOn: shown.date,
  employee: Person,
});
export type Reminder = z.infer<typeof Reminder>;

export const reminderOperations = {
  listReminders: operation({
    route: 'GET /employee-reminders',
    summary: { id: 'Daftar yang akan berakhir', en: 'List documents, contracts and probation that are running out' },
    access: 'employees.read',
    input: z.object(paging),
    output: pageOf(Reminder),
  }),
};
