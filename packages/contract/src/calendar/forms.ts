import { z } from 'zod';
import { MAX_CYCLE_DAYS, ShiftDetails } from './schedules';

/** The schedule form lists each shift once with its days, where the API lists each day with its shift. */
export const SchedulePattern = z.object({
  pattern: z.enum(['week', 'rotation']),
  cycleDays: z.int().min(1).max(MAX_CYCLE_DAYS),
  shifts: z.array(ShiftDetails.safeExtend({ days: z.array(z.int()) })),
});
export type SchedulePattern = z.infer<typeof SchedulePattern>;

/** The roster's form gives one shift to all the chosen days. */
export const OneShift = z.object({ shift: ShiftDetails });
