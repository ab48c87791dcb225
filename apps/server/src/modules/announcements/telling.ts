import { inEachLanguage } from '@cloud-hr/rules/text';
import type { LocalDate } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { notify } from '#modules/notifications';
import type { Scope } from '#pipeline';

const EXCERPT_LENGTH = 200;

export const isShownOn = (date: LocalDate) =>
  sql<boolean>`${date} between shown_from and coalesce(shown_to, 'infinity')`;

function excerptOf(body: string): string {
  const characters = [...body.replace(/\s+/g, ' ')];
  return characters.length > EXCERPT_LENGTH ? `${characters.slice(0, EXCERPT_LENGTH).join('')}…` : body;
}

/** Tells every member of each announcement that is now shown and asks for it. The update makes that happen once. */
export async function tellOfDue(scope: Scope): Promise<void> {
  const { db, today } = scope;
  const due = await db
    .updateTable('announcements')
    .set({ notified: true })
    .where('notifies', '=', true)
    .where('notified', '=', false)
    .where(isShownOn(today))
    .returning(['title', 'body'])
    .execute();
  if (due.length === 0) return;

  const readers = await db
    .selectFrom('memberships')
    .select('userId')
    .where(sql<boolean>`not roles_on(memberships, ${today}) <@ '{leaver}'`)
    .execute();
  const contents = due.map(({ title, body }) => ({
    title: { id: `Pengumuman: ${title}`, en: `Announcement: ${title}` },
    body: inEachLanguage(() => excerptOf(body)),
    link: '/announcements',
  }));
  await notify(
    scope,
    contents.flatMap((content) => readers.map((to) => ({ to, ...content }))),
  );
}
