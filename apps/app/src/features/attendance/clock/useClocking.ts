import type { ClockState } from '@cloud-hr/contract/attendance';
import type { ClockKind } from '@cloud-hr/rules/attendance';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useCompany } from '#data';
import { useServices, type KeptClock } from '#services';
import { interruption } from '../outbox/interruption';
import { useKeptClocks, useOutbox, useUserId } from '../outbox/useOutbox';
import { deviceNow, workdayAt } from '../useWorkday';
import type { text } from './text';
import type { Position } from './usePosition';

type Mishap = keyof typeof text.mishaps;

/** Takes a fresh position and a selfie, and hands the clock to the outbox. */
export function useClocking(state: ClockState, position: Position, onKept: (clock: KeptClock) => void) {
  const [{ camera }, outbox, userId, { companyId, employeeId }, { waiting }] = [
    useServices(),
    useOutbox(),
    useUserId(),
    useCompany(),
    useKeptClocks(),
  ];
  const [mishap, setMishap] = useState<Mishap>();
  const [isBusy, setBusy] = useState(false);
  const isUnderWay = useRef(false);

  useEffect(() => {
    void interruption.happened(userId).then(async (happened) => {
      if (!happened) return;
      setMishap('interrupted');
      await interruption.clear(userId);
    });
  }, [userId]);

  async function takeSelfie(): Promise<string | null> {
    await interruption.expect(userId);
    return camera.takeSelfie().finally(() => interruption.clear(userId));
  }

  async function attempt(kind: ClockKind): Promise<Mishap | undefined> {
    const fix = await position.fresh();
    if (!fix) return 'noPosition';
    const selfie = await takeSelfie().catch(() => undefined);
    if (selfie === undefined) return 'noPicture';
    if (selfie === null || !employeeId) return undefined;
    const at = deviceNow();
    const { date } = workdayAt(at, state, waiting, kind);
    const clock = { id: randomUUID(), userId, companyId, employeeId, kind, at, date, zone: state.zone, fix };
    return outbox.submit(clock, selfie).then(
      () => void onKept(clock),
      () => 'notSaved',
    );
  }

  async function clock(kind: ClockKind): Promise<void> {
    // A second tap can land before the button is drawn as busy.
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    setBusy(true);
    setMishap(undefined);
    setMishap(await attempt(kind));
    setBusy(false);
    isUnderWay.current = false;
  }

  return { clock, isBusy, mishap };
}
