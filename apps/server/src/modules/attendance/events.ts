import type { AttendanceRecord } from '@cloud-hr/contract/attendance';
import { defineEvent } from '#pipeline';

export type RecordedClock = Pick<AttendanceRecord, 'id' | 'employeeId' | 'date' | 'kind' | 'at' | 'source' | 'flags'>;

/** One from the app, or thousands from a machine. */
export const clocksRecorded = defineEvent<{ records: readonly RecordedClock[] }>();
