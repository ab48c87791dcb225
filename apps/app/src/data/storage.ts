import type { Account } from '@cloud-hr/contract/auth';
import AsyncStorage from '@react-native-async-storage/async-storage';

const SESSION_KEY = 'session';
const CACHE_PREFIX = 'cache:';

/** Android stores an entry of over 2 MB and then cannot read it back. */
const MAX_CACHE_LENGTH = 1_000_000;

export interface StoredSession {
  account: Account | null;
  companyId?: string;
}

/** A cached session works, with no server, until it expires. */
export async function readSession(): Promise<StoredSession> {
  const stored = JSON.parse((await AsyncStorage.getItem(SESSION_KEY)) ?? '{}') as Partial<StoredSession>;
  const isLive = stored.account && stored.account.sessionExpiresAt > new Date().toISOString();
  return { ...stored, account: isLive && stored.account ? stored.account : null };
}

/** Also drops every cached read that is not this account's. */
export async function writeSession(session: StoredSession): Promise<void> {
  await AsyncStorage.setItem(SESSION_KEY, JSON.stringify(session));
  const kept =
    session.account?.memberships.map(({ companyId, roles }) => cacheKeyFor(session.account?.id, companyId, roles)) ??
    [];
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(CACHE_PREFIX) && !kept.includes(key)));
}

/** Refuses too large a cache, which is then offered again without its oldest read. */
export async function writeCache(key: string, cache: string): Promise<void> {
  if (cache.length > MAX_CACHE_LENGTH) throw new RangeError('Too many saved reads');
  // Writes are delayed by a second, and the last must not land after a sign-out has cleared the cache.
  if ((await readSession()).account) await AsyncStorage.setItem(key, cache);
}

/** Cached reads belong to one user in one company, with the roles they had then. */
export function cacheKeyFor(userId?: string, companyId?: string, roles?: string[]): string {
  return `${CACHE_PREFIX}${userId}:${companyId}:${roles?.filter((role) => role.endsWith('Admin') || role === 'leaver').sort()}`;
}
