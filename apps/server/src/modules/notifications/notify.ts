import type { GrantedRole } from '@cloud-hr/contract/core';
import { groupBy } from '@cloud-hr/rules/lists';
import type { Phrase } from '@cloud-hr/rules/text';
import { sql } from 'kysely';
import { isEmail, sendMessageLater } from '#modules/auth';
import { defineEvent, type Scope } from '#pipeline';
import { insertMany, isAnyOf } from '#platform/database';

/** It leaves the product by e-mail and push, so it holds no pay figure or identity number. */
interface Content {
  title: Phrase;
  body: Phrase;
  /** A path in the app: `/requests/…`. */
  link: string;
}

const open: Phrase = { id: 'Buka di Cloud HR', en: 'Open in Cloud HR' };

type AdminRole = Exclude<GrantedRole, 'manager'>;

export interface Notification extends Content {
  /** An employee who has no sign-in is skipped. */
  to: { userId: string } | { employeeId: string } | { role: AdminRole };
}

export const notified = defineEvent<(Content & { userId: string })[]>();

/** Everyone whom the notifications name, under each of the user id, employee id and roles that reach them. */
async function findRecipients({ db, today, companyId }: Scope, notifications: readonly Notification[]) {
  const userIds = notifications.flatMap(({ to }) => ('userId' in to ? [to.userId] : []));
  const employeeIds = notifications.flatMap(({ to }) => ('employeeId' in to ? [to.employeeId] : []));
  const roles = notifications.flatMap(({ to }) => ('role' in to ? [to.role] : []));
  const holdsRole = sql<boolean>`roles && ${roles} and roles_on(memberships, ${today}) && ${roles}`;
  const members = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'employeeId', 'roles', 'address', 'language', holdsRole.as('holdsRole')])
    .select(sql<string>`(select name from companies where id = ${companyId})`.as('companyName'))
    .where(({ or }) =>
      or([isAnyOf('userId', userIds), isAnyOf('employeeId', employeeIds), ...(roles.length > 0 ? [holdsRole] : [])]),
    )
    .execute();
  const keyed = members.flatMap((member) =>
    [member.userId, member.employeeId, ...(member.holdsRole ? member.roles : [])].map((key) => ({ key, ...member })),
  );
  return groupBy(keyed, ({ key }) => key);
}

/** Puts each in its reader's notification centre and mails it, with the same few queries for one or ten thousand. */
export async function notify(scope: Scope, notifications: readonly Notification[]): Promise<void> {
  if (notifications.length === 0) return;
  const recipients = await findRecipients(scope, notifications);
  const deliveries = notifications.flatMap(({ to, ...content }) =>
    Object.values(to)
      .flatMap((key) => recipients.get(key) ?? [])
      .map((reader) => ({ reader, content })),
  );
  const rows = deliveries.map(({ reader, content }) => ({ ...content, userId: reader.userId, createdAt: scope.now }));
  const mails = deliveries
    .filter(({ reader }) => isEmail(reader.address))
    .map(({ reader: { address, language, companyName }, content: { title, body, link } }) => ({
      to: address,
      sender: companyName,
      button: open[language],
      subject: title[language],
      text: `${body[language]}\n\n${new URL(`${link}#company=${scope.companyId}`, scope.services.settings.APP_URL)}`,
    }));
  await insertMany(scope.db, 'notifications', rows);
  await sendMessageLater.enqueue(scope, mails);
  await notified.emit(scope, rows);
}
