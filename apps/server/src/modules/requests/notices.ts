import { requestSubjectLabels } from '@cloud-hr/contract/requests';
import { joinWordings, type Phrase } from '@cloud-hr/rules/text';
import { formatDateRange } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { findPeople } from '#modules/employees';
import { notify, type Notification } from '#modules/notifications';
import type { Scope } from '#pipeline';
import { withDeciders } from './directory';
import type { Outcome } from './events';
import type { RequestRow } from './tables';

type News = Outcome | 'advanced' | 'agreed' | 'declined';

const titles: Record<News | 'waiting' | 'consent' | 'reminder', Phrase> = {
  waiting: { id: 'Pengajuan menunggu keputusan Anda', en: 'A request awaits your decision' },
  consent: { id: 'Perintah lembur menunggu kesediaan Anda', en: 'An overtime order awaits your consent' },
  reminder: { id: 'Pengingat: pengajuan masih menunggu Anda', en: 'Reminder: a request is still waiting for you' },
  advanced: { id: 'Pengajuan Anda maju ke tahap berikutnya', en: 'Your request has moved to the next step' },
  approved: { id: 'Pengajuan Anda disetujui', en: 'Your request was approved' },
  rejected: { id: 'Pengajuan Anda ditolak', en: 'Your request was rejected' },
  agreed: { id: 'Karyawan bersedia lembur', en: 'An overtime order was accepted' },
  declined: { id: 'Karyawan tidak bersedia lembur', en: 'An overtime order was declined' },
  cancelled: { id: 'Pengajuan Anda dibatalkan', en: 'Your request was cancelled' },
  reversed: { id: 'Persetujuan atas pengajuan Anda dibatalkan', en: 'Your approved request was reversed' },
};

/** Leaves out the title of a person's request: a kind of leave can tell of someone's health, and this goes out by mail and push. */
async function send(scope: Scope, notices: { request: RequestRow; title: Phrase; to: Notification['to'] }[]) {
  const people = await findPeople(
    scope,
    notices.flatMap(({ request }) => request.employeeId ?? []),
  );
  const notifications = notices.map(({ request, title, to }) => {
    const name = people.get(request.employeeId ?? '')?.fullName ?? request.requesterName;
    const dates = formatDateRange({ from: request.fromDate, to: request.toDate });
    return {
      to,
      title,
      body: joinWordings([
        name,
        ...(request.subject === 'payrollLock' ? [request.title] : [requestSubjectLabels[request.subject], dates]),
      ]),
      link: `/requests/${request.id}`,
    };
  });
  await notify(scope, notifications);
}

const asConsent: Partial<Record<News, News>> = { advanced: 'agreed', approved: 'agreed', rejected: 'declined' };

export const awaitsConsent = ({ status, steps, currentStep }: RequestRow) =>
  status === 'pending' && steps[currentStep]?.approverType === 'consent';

export async function tellDeciders(scope: Scope, requests: readonly RequestRow[], occasion: 'waiting' | 'reminder') {
  const notices = (await withDeciders(scope, requests)).flatMap((request) => {
    const title = titles[awaitsConsent(request) ? 'consent' : occasion];
    return request.deciders.map(({ userId }) => ({ request, title, to: { userId } }));
  });
  await send(scope, notices);
}

/** An employee's answer to an overtime order is no verdict on it. */
export const newsOf = (before: RequestRow, news: News): News => (awaitsConsent(before) && asConsent[news]) || news;

/** Tells the requester unless they have left, and the employee it was made for. A movement is HR's to announce. */
export async function tellParties(scope: Scope, request: RequestRow, news: News): Promise<void> {
  const employeeId = request.subject === 'movement' ? null : request.employeeId;
  const isRequester = sql<boolean>`user_id = ${request.requesterId} and roles_on(memberships, ${scope.today}) <> '{leaver}'`;
  const parties = await scope.db
    .selectFrom('memberships')
    .select('userId')
    .where((where) => where('employeeId', '=', employeeId).or(isRequester))
    .where('userId', '<>', scope.actor.id)
    .execute();
  await send(
    scope,
    parties.map((to) => ({ request, title: titles[news], to })),
  );
}
