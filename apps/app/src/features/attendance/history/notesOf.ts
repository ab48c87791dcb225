import type { Day, DayDetail } from '@cloud-hr/contract/attendance';
import { joinWordings, type Phrase } from '@cloud-hr/rules/text';
import { formatDuration } from '@cloud-hr/rules/time';
import { describeFlags } from '../describe';
import { text as sharedText } from '../text';
import { text } from './text';

/** Whatever is worth knowing of a day besides its status and times. */
export function notesOf(day: Day & Partial<DayDetail>): Phrase | null {
  const notes = [
    day.holiday,
    day.leave && day.leave !== 'whole' && text.halfLeave,
    day.lateMinutes > 0 && sharedText.lateBy(formatDuration(day.lateMinutes)),
    day.leftEarlyMinutes > 0 && sharedText.earlyBy(formatDuration(day.leftEarlyMinutes)),
    describeFlags(day.flags ?? []),
    day.correctedBy && text.correctedBy(day.correctedBy),
    day.pendingRequestId && text.correctionPending,
    day.pendingLeaveId && day.scheduled && text.leavePending,
  ];
  return notes.some(Boolean) ? joinWordings(notes) : null;
}
