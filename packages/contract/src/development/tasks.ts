import { z } from 'zod';
import { noInput, operation, shown } from '../core';

export const DevelopmentTask = z.object({
  kind: z.enum(['activity', 'assessment', 'actionItem', 'joinRequest', 'evaluation']),
  /** The enrollment, assessment or mentoring pair in which it is done. */
  recordId: shown.id,
  /** The activity or action item, or the person whom it concerns. */
  title: z.string(),
  /** The program, the acting position or the mentee. */
  context: z.string().nullable(),
  dueDate: shown.date.nullable(),
});
export type DevelopmentTask = z.infer<typeof DevelopmentTask>;

export const taskOperations = {
  listTasks: operation({
    route: 'GET /development-tasks',
    summary: { id: 'Tugas pengembangan saya', en: "List the caller's open development tasks, soonest first" },
    access: 'talent.use',
    input: noInput,
    output: z.array(DevelopmentTask),
  }),
};
