import { plural } from '@cloud-hr/rules/text';
import { formatDate } from '@cloud-hr/rules/time';
import { groupBy } from '@cloud-hr/rules/lists';
import { notify, type Notification } from '#modules/notifications';
import type { Scope } from '#pipeline';
import type { Cycle } from './locks';

const titles = {
  opened: { id: 'Penilaian untuk Anda isi', en: 'An appraisal to fill in' },
  reminder: { id: 'Pengingat: penilaian belum dikirim', en: 'Reminder: an appraisal is waiting' },
  sentBack: { id: 'Penilaian dikembalikan untuk diperbaiki', en: 'An appraisal was sent back for changes' },
};

/** One message for each rater, however many of these are theirs. Gives the number of raters. */
export async function askRaters(
  scope: Scope,
  why: keyof typeof titles,
  { period, dueDate }: Cycle,
  appraisals: readonly { id: string; raterId: string | null }[],
): Promise<number> {
  const messages = [...groupBy(appraisals, ({ raterId }) => raterId)].flatMap(([employeeId, theirs]) => {
    const body = {
      id: `Isi ${theirs.length} penilaian untuk ${period} paling lambat ${formatDate(dueDate).id}.`,
      en: `Fill in ${plural(theirs.length, 'appraisal')} for ${period} by ${formatDate(dueDate).en}.`,
    };
    const link = theirs.length === 1 ? `/appraisals/${theirs[0]?.id}` : '/appraisals?tab=toRate';
    return employeeId ? [{ to: { employeeId }, title: titles[why], body, link }] : [];
  });
  await notify(scope, messages);
  return messages.length;
}

export const resultIsFinal = (
  { period }: Cycle,
  { id, employeeId }: { id: string; employeeId: string },
): Notification => ({
  to: { employeeId },
  title: { id: 'Hasil penilaian Anda sudah final', en: 'Your appraisal is final' },
  body: { id: `Lihat hasil penilaian Anda untuk ${period}.`, en: `See your result for ${period}.` },
  link: `/appraisals/${id}`,
});
