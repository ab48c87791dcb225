import type { Account, Membership, Session as OpenedSession } from '@cloud-hr/contract/auth';
import { Refusal, refusals } from '@cloud-hr/contract/core';
import { endpoints } from '@cloud-hr/contract/endpoints';
import { replaceEqualDeep } from '@tanstack/react-query';
import { getLinkingURL } from 'expo-linking';
import { createContext, use, useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useServices } from '#services';
import { onFreshChance } from './onFreshChance';
import { readSession, writeSession, type StoredSession } from './storage';

interface Session {
  account: Account | null;
  /** The company being worked in. */
  membership: Membership | undefined;
  /** The last call got no answer, so screens show their saved copies. */
  isServerAway: boolean;
  chooseCompany(companyId: string): void;
  enter(session: OpenedSession): Promise<void>;
  /** Reads the account again, after a change to its companies, roles or name. */
  refresh(): Promise<void>;
  signOut(): Promise<void>;
  /** Every call reports how it went. */
  noteOutcome(error?: unknown): void;
}

const RECONNECT_MS = 10_000;

const SessionContext = createContext<Session | null>(null);

export function SessionProvider({ children }: { children: ReactNode }) {
  const { backend } = useServices();
  const [stored, setStored] = useState<StoredSession>();
  const [isServerAway, setServerAway] = useState(false);

  const noteOutcome = useCallback((error?: unknown) => {
    setServerAway(error !== undefined && !(error instanceof Refusal));
    if (refusals.unauthorized.matches(error)) setStored((before) => ({ ...before, account: null }));
  }, []);

  const loadAccount = useCallback(async () => {
    const account = await backend.call(endpoints.auth.me, {});
    // An account that has not changed must not draw the whole app again.
    setStored((before) => replaceEqualDeep(before, { ...before, account }));
    noteOutcome();
  }, [backend, noteOutcome]);

  const refresh = useCallback(() => loadAccount().catch(noteOutcome), [loadAccount, noteOutcome]);

  useEffect(() => {
    // A link in a notification mail says which company it is about.
    const linked = /#company=([\w-]+)/.exec(getLinkingURL() ?? '')?.[1];
    void readSession().then((session) => setStored({ ...session, companyId: linked ?? session.companyId }));
  }, []);

  useEffect(() => {
    if (stored) void writeSession(stored);
  }, [stored]);

  const isSignedIn = Boolean(stored?.account);
  useEffect(() => {
    if (!isSignedIn) return;
    void refresh();
    return onFreshChance(refresh);
  }, [isSignedIn, refresh]);

  useEffect(() => {
    if (!isServerAway || !isSignedIn) return;
    const timer = setInterval(refresh, RECONNECT_MS);
    return () => clearInterval(timer);
  }, [isServerAway, isSignedIn, refresh]);

  const session = useMemo((): Session | null => {
    if (!stored) return null;
    const memberships = stored.account?.memberships ?? [];
    return {
      account: stored.account,
      membership:
        memberships.length === 1 ? memberships[0] : memberships.find(({ companyId }) => companyId === stored.companyId),
      isServerAway,
      refresh,
      noteOutcome,
      chooseCompany: (companyId) => setStored((before) => before && { ...before, companyId }),
      async enter({ token }) {
        await backend.keepToken(token);
        await loadAccount();
      },
      async signOut() {
        // Only the server can remove a cookie, so a browser is not signed out until it has answered.
        await backend.call(endpoints.auth.signOut, {}).catch((error: unknown) => {
          if (backend.sessionIn === 'cookie' && !refusals.unauthorized.matches(error)) throw error;
        });
        await backend.keepToken(null);
        setStored({ account: null });
      },
    };
  }, [stored, isServerAway, backend, refresh, loadAccount, noteOutcome]);

  return session && <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('SessionProvider is missing');
  return session;
}
