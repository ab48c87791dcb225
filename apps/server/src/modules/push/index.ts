import { push } from '@cloud-hr/contract/push';
import { defineModule } from '#pipeline';
import { checkReceipts, pushNotifications, sendBatch } from './sending';

export const pushModule = defineModule(
  push,
  {
    getStatus: ({ services }) => ({ enabled: services.settings.PUSH_URL !== undefined }),

    /** A phone that changes hands follows its latest session. */
    async register({ db, sessionId }, { token }) {
      await db.deleteFrom('pushDevices').where('sessionId', '=', sessionId).where('token', '<>', token).execute();
      await db
        .insertInto('pushDevices')
        .values({ token, sessionId })
        .onConflict((conflict) => conflict.column('token').doUpdateSet({ sessionId }))
        .execute();
    },
  },
  { jobs: [sendBatch, checkReceipts], listeners: [pushNotifications] },
);
