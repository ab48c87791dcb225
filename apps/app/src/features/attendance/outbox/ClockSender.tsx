import type { ClockState } from '@cloud-hr/contract/attendance';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { api, onFreshChance, useCompany, useRead, useSession } from '#data';
import { useFeatureFlags } from '../useFeatureFlags';
import { interruption } from './interruption';
import { useOutbox, useUserId } from './useOutbox';

/** Spread out, so that phones turned away by a busy server do not all come back together. */
const retryDelayMs = () => 4000 + Math.random() * 4000;

function useSending(): void {
  const [outbox, client, { companyId }, { noteOutcome }] = [useOutbox(), useQueryClient(), useCompany(), useSession()];
  useEffect(() => {
    outbox.setOwner({
      onFailed(error, isFinal) {
        noteOutcome(error);
        // A refusal often means that the screen is out of date, as after clocking in on a machine.
        if (isFinal) void client.invalidateQueries();
      },
      onAccepted(clock, { id, date, kind, at }) {
        noteOutcome();
        if (clock.companyId !== companyId) return;
        // The signal may be gone again before the read below, and the saved copy must know of this clock.
        client.setQueryData<ClockState>(
          [api.attendance.getClockState.name, {}],
          (state) => state && { ...state, records: [...state.records, { id, date, kind, at }] },
        );
        void client.invalidateQueries();
      },
    });
    void outbox.flush();
    return () => outbox.setOwner(null);
  }, [outbox, client, companyId, noteOutcome]);
}

function useRetries(): void {
  const { subscribe, getState, flush } = useOutbox();
  const isWaiting = useSyncExternalStore(subscribe, () =>
    getState().kept.some(({ id, refusal }) => !refusal && id !== getState().liveId),
  );
  useEffect(() => {
    if (!isWaiting) return;
    const stopWatching = onFreshChance(flush);
    const timer = setInterval(flush, retryDelayMs());
    return () => {
      stopWatching();
      clearInterval(timer);
    };
  }, [isWaiting, flush]);
}

/** Reads ahead what the Clock screen needs, so that it works with no network whichever screen was opened first. */
function ClockPreparation() {
  const userId = useUserId();
  useRead(api.attendance.getClockState, {});
  useFeatureFlags();
  useEffect(() => {
    void interruption.happened(userId).then((happened) => happened && router.navigate('/clock'));
  }, [userId]);
  return null;
}

/** Sends the signed-in user's waiting clocks from whichever screen is open. It draws nothing. */
export function ClockSender() {
  useSending();
  useRetries();
  return useCompany().can('attendance.clock') ? <ClockPreparation /> : null;
}
