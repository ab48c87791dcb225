import { auth } from '@cloud-hr/contract/auth';
import { findOne, headerOf, implement, setSessionCookie, type Caller } from '#pipeline';

const MAX_LISTED = 100;

// In order, since each browser also claims to be those below it. The phone app sends its system's own user agent.
const programs = {
  Edge: /Edg/,
  Opera: /OPR\//,
  'Samsung Internet': /SamsungBrowser/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
  'Cloud HR': /okhttp|CFNetwork/,
};
const systems = {
  Android: /Android|okhttp/,
  iOS: /iPhone|iPad|CFNetwork/,
  Windows: /Windows/,
  macOS: /Macintosh/,
  ChromeOS: /CrOS/,
  Linux: /Linux/,
};

/** Enough for its owner to know a device by: `Chrome · Windows`. */
export function deviceOf(caller: Caller): string | null {
  const userAgent = headerOf(caller, 'user-agent') ?? '';
  const nameAmong = (marks: Record<string, RegExp>) =>
    Object.entries(marks).find(([, mark]) => mark.test(userAgent))?.[0];
  return [nameAmong(programs), nameAmong(systems)].filter(Boolean).join(' · ') || null;
}

export const deviceHandlers = implement(auth, {
  listDevices: ({ db, now, userId, sessionId }) =>
    db
      .selectFrom('sessions')
      .select((row) => [
        'id',
        'device as name',
        'ip',
        row.fn.coalesce('lastSeenAt', 'createdAt').as('seenAt'),
        row('id', '=', sessionId).$castTo<boolean>().as('isCurrent'),
      ])
      .where('userId', '=', userId)
      .where('expiresAt', '>', now)
      .orderBy('isCurrent', 'desc')
      .orderBy('seenAt', 'desc')
      .limit(MAX_LISTED)
      .execute(),

  async signOutDevice({ db, userId }, { id }) {
    await findOne(db.deleteFrom('sessions').where('userId', '=', userId).where('id', '=', id).returning('id'));
  },

  async signOutEverywhere(scope) {
    await scope.db.deleteFrom('sessions').where('userId', '=', scope.userId).execute();
    setSessionCookie(scope, null);
  },
});
