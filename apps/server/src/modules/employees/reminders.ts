import {
  documentKindLabels,
  employees,
  REMINDER_DAYS,
  type DocumentKind,
  type Reminder,
} from '@cloud-hr/contract/employees';
import { groupBy, indexBy } from '@cloud-hr/rules/lists';
import { joinWordings, plural, type Phrase, type Texts } from '@cloud-hr/rules/text';
import { addDays, daysBetween, formatDate, type LocalDate } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { notify, type Notification } from '#modules/notifications';
import { defineDailyJob, findPage, implement, type Scope } from '#pipeline';
import { insertMany, takeTurn } from '#platform/database';
import { hasNoSequel } from './contracts';
import { rowsOn } from './lists';
import { withPeople } from './people';
import { managedBy, visibleTo } from './visibility';

const text = {
  contract: { id: 'Kontrak (PKWT)', en: 'Contract (PKWT)' },
  probation: { id: 'Masa percobaan', en: 'Probation' },
  document: { id: 'Dokumen', en: 'Document' },
  digestTitle: {
    id: 'Kontrak, masa percobaan, atau dokumen akan berakhir',
    en: 'Contracts, probation or documents are running out',
  },
  digest: (count: number) => ({
    id: `${count} tenggat karyawan perlu Anda tindak lanjuti.`,
    en: `Your attention is needed on ${plural(count, 'employee deadline')}.`,
  }),
  ownTitle: { id: 'Dokumen Anda perlu diperbarui', en: 'A document of yours needs renewing' },
  own: (date: LocalDate) => ({
    id: `Salah satu dokumen Anda berlaku sampai ${formatDate(date).id}. Unggah yang baru di profil Anda.`,
    en: `One of your documents is valid until ${formatDate(date).en}. Upload the new one to your profile.`,
  }),
} satisfies Texts;

/** Days ahead, nearest first. Written notice of a PKWT's extension is due seven days before its end. */
const STAGES = [0, 7, REMINDER_DAYS];

interface Deadline {
  kind: Reminder['kind'];
  employeeId: string;
  recordId: string;
  dueOn: LocalDate;
  documentKind: DocumentKind | null;
  documentTitle: string | null;
}

/** A document stays here until it is replaced, and a contract until it is extended, made permanent or ended. */
function deadlines({ db, today }: Scope) {
  const horizon = addDays(today, REMINDER_DAYS);
  const all = sql<Deadline>`(
    select 'document' as kind, employee_id, id as record_id, expires_on as due_on, kind as document_kind, title as document_title
    from documents where expires_on <= ${horizon} and not exists (
      select from documents newer
      where newer.employee_id = documents.employee_id and newer.kind = documents.kind
        and newer.title is not distinct from documents.title and newer.expires_on > documents.expires_on offset 0)
    union all
    select 'contract', employee_id, id, end_date, null, null
    from contracts where end_date <= ${horizon} and ${hasNoSequel}
    union all
    select 'probation', id, id, probation_end, null, null
    from employees where probation_end between ${today} and ${horizon})`;
  const staysPastIt = sql<boolean>`(select end_date is null or (end_date >= ${today} and end_date > due_on)
    from employees where id = employee_id)`;
  return db.selectFrom(all.as('deadlines')).selectAll().where(staysPastIt).orderBy('dueOn').orderBy('recordId');
}

function titleOf({ kind, documentKind, documentTitle }: Deadline): Phrase {
  return kind === 'document'
    ? joinWordings([documentKind && documentKindLabels[documentKind], documentTitle])
    : text[kind];
}

export const reminderHandlers = implement(employees, {
  async listReminders(scope, paging) {
    const concernsActor = sql<boolean>`case kind when 'document' then ${visibleTo(scope, 'personal', 'employeeId')}
      else ${managedBy(scope, 'job', 'employeeId')} end`;
    const page = await findPage(deadlines(scope).where(concernsActor), paging);
    const items = await withPeople(scope, page.items);
    return { ...page, items: items.map((deadline) => ({ ...deadline, title: titleOf(deadline) })) };
  },
});

/** The deadlines that have reached a stage nobody was told of yet. They count as told from here on. */
async function claimUntold(scope: Scope): Promise<Deadline[]> {
  const { db, today, companyId } = scope;
  await takeTurn(db, 'reminders', companyId);
  const stageOf = ({ employeeId, recordId, dueOn }: Deadline) => {
    const daysAhead = STAGES.find((days) => daysBetween(today, dueOn) <= days) ?? REMINDER_DAYS;
    return { employeeId, recordId, dueOn, daysAhead };
  };
  const keyOf = ({ recordId, dueOn, daysAhead }: ReturnType<typeof stageOf>) => `${recordId} ${dueOn} ${daysAhead}`;
  const told = new Set((await db.selectFrom('sentReminders').selectAll().execute()).map(keyOf));
  const untold = (await deadlines(scope).execute()).filter((deadline) => !told.has(keyOf(stageOf(deadline))));
  await insertMany(db, 'sentReminders', untold.map(stageOf));
  return untold;
}

const NAMED_IN_DIGEST = 5;

/** It goes out by e-mail, so it does not say what a document is. */
function digest(to: Notification['to'], due: (Deadline & { fullName?: string })[]): Notification {
  const lines = due
    .slice(0, NAMED_IN_DIGEST)
    .map(({ fullName, kind, dueOn }) => joinWordings([fullName, text[kind], formatDate(dueOn)]));
  return {
    to,
    title: text.digestTitle,
    body: joinWordings([text.digest(due.length), ...lines], '\n'),
    link: '/employees/reminders',
  };
}

/** One message a night for HR and for each manager concerned, and one to the owner of each document. */
export const sendReminders = defineDailyJob('employees.sendReminders', async (scope) => {
  const untold = await claimUntold(scope);
  if (untold.length === 0) return;
  const documents = untold.filter(({ kind }) => kind === 'document');
  const employeeIds = untold.map(({ employeeId }) => employeeId);
  const people = indexBy(await rowsOn(scope, employeeIds, scope.today), ({ id }) => id);
  const due = untold.map((deadline) => ({ ...people.get(deadline.employeeId), ...deadline }));
  const byManager = groupBy(due, ({ kind, managerId }) => (kind === 'document' ? null : managerId));
  await notify(scope, [
    digest({ role: 'hrAdmin' }, due),
    ...[...byManager].flatMap(([employeeId, theirs]) => (employeeId ? digest({ employeeId }, theirs) : [])),
    ...documents.map(({ employeeId, dueOn }) => ({
      to: { employeeId },
      title: text.ownTitle,
      body: text.own(dueOn),
      link: '/profile?tab=documents',
    })),
  ]);
});
