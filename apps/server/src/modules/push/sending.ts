import { groupBy, idsOf, inBatches, unique } from '@cloud-hr/rules/lists';
import { addMinutes } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { notified } from '#modules/notifications';
import { defineDailyTask, defineTask, type Services } from '#pipeline';
import { insertMany, isAnyOf } from '#platform/database';
import { MESSAGES_PER_CALL, pushService, RECEIPTS_PER_CALL, type PushMessage, type PushReport } from '#platform/push';

/** A whole message must stay under 4 kB, and a lock screen shows less than this. */
const MAX_BODY_LENGTH = 300;

const RECEIPT_READY_MINUTES = 30;

/** Apple and Google may block a sender that keeps writing to a phone from which the app has gone. */
async function heed({ database, log }: Services, reports: readonly ({ token: string } & Partial<PushReport>)[]) {
  const failed = reports.filter(({ status }) => status === 'error');
  if (failed.length === 0) return;
  log.warn({ errors: unique(failed.map(({ details }) => details?.error)), count: failed.length }, 'push not delivered');
  const gone = failed.filter(({ details }) => details?.error === 'DeviceNotRegistered').map(({ token }) => token);
  await database.db.deleteFrom('pushDevices').where(isAnyOf('token', gone)).execute();
}

export const sendBatch = defineTask('push.send', async (services, { messages }: { messages: PushMessage[] }) => {
  const tickets = await pushService(services.settings)?.send(messages);
  const reports = messages.map(({ to }, n) => ({ token: to, ...tickets?.[n] }));
  const sentAt = services.clock.now();
  const awaited = reports.flatMap(({ id, token }) => (id ? { id, token, sentAt } : []));
  await insertMany(services.database.db, 'pushTickets', awaited, sql`on conflict do nothing`);
  await heed(services, reports);
});

export const checkReceipts = defineDailyTask('push.checkReceipts', async (services) => {
  const { db } = services.database;
  const readyBefore = addMinutes(services.clock.now(), -RECEIPT_READY_MINUTES);
  const tickets = await db.selectFrom('pushTickets').selectAll().where('sentAt', '<', readyBefore).execute();
  for (const batch of inBatches(tickets, RECEIPTS_PER_CALL)) {
    const ids = idsOf(batch);
    const receipts = await pushService(services.settings)?.receipts(ids);
    await heed(
      services,
      batch.map(({ id, token }) => ({ token, ...receipts?.[id] })),
    );
    await db.deleteFrom('pushTickets').where(isAnyOf('id', ids)).execute();
  }
});

export const pushNotifications = notified.listen(async (scope, notifications) => {
  const { db, now, companyId, services } = scope;
  if (!services.settings.PUSH_URL) return;
  const devices = await db
    .selectFrom('pushDevices')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['token', 'userId', 'language'])
    .where(isAnyOf('userId', unique(notifications.map(({ userId }) => userId))))
    .where('expiresAt', '>', now)
    .execute();
  const devicesOf = groupBy(devices, ({ userId }) => userId);
  const messages = notifications.flatMap(({ userId, title, body, link }) =>
    (devicesOf.get(userId) ?? []).map(({ token, language }) => ({
      to: token,
      title: title[language],
      body: [...body[language]].slice(0, MAX_BODY_LENGTH).join(''),
      data: { link, companyId },
    })),
  );
  await sendBatch.enqueue(
    scope,
    inBatches(messages, MESSAGES_PER_CALL).map((batch) => ({ messages: batch })),
  );
});
