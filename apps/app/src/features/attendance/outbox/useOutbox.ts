import { useSyncExternalStore } from 'react';
import { useCompany, useSession } from '#data';
import { useServices, type Services } from '#services';
import { createOutbox, type Outbox } from './outbox';

const outboxes = new WeakMap<Services, Record<string, Outbox>>();

export const useUserId = (): string => useSession().account?.id ?? '';

/** The same one on every screen, so that no clock is on its way twice. */
export function useOutbox(): Outbox {
  const [services, userId] = [useServices(), useUserId()];
  const byUser = outboxes.get(services) ?? {};
  outboxes.set(services, byUser);
  return (byUser[userId] ??= createOutbox(services, userId));
}

/** Those of the current company. */
export function useKeptClocks() {
  const [{ subscribe, getState }, { companyId }] = [useOutbox(), useCompany()];
  const { kept, liveId, accepted } = useSyncExternalStore(subscribe, getState);
  const own = kept.filter((clock) => clock.companyId === companyId && !accepted[clock.id]);
  return {
    liveId,
    accepted,
    waiting: own.filter(({ refusal }) => !refusal),
    refused: own.filter(({ refusal }) => refusal),
  };
}
