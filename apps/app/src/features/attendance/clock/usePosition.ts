import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { LOCATING_PATIENCE_MS, useServices, type Fix, type LocationProblem } from '#services';

const FRESH_MS = 10_000;

/** Follows the device's position while the screen is in front. */
export function usePosition() {
  const { locator } = useServices();
  const [{ fix, problem }, setReading] = useState<{ fix?: Fix; problem?: LocationProblem }>({});
  const latest = useRef<{ fix: Fix; receivedAt: number }>(null);
  const stop = useRef<() => void>(null);

  /** Starts afresh, and gives the first position or else null. One that comes late still clears the problem. */
  const restart = useCallback(() => {
    stop.current?.();
    setReading((before) => ({ fix: before.fix }));
    return new Promise<Fix | null>((settle) => {
      function fail(cause: LocationProblem) {
        clearTimeout(timer);
        latest.current = null;
        setReading({ problem: cause });
        settle(null);
      }
      const timer = setTimeout(() => fail('unavailable'), LOCATING_PATIENCE_MS);
      const stopWatching = locator.watch((next) => {
        clearTimeout(timer);
        latest.current = { fix: next, receivedAt: Date.now() };
        setReading({ fix: next });
        settle(next);
      }, fail);
      stop.current = () => {
        clearTimeout(timer);
        stopWatching();
        settle(null);
      };
    });
  }, [locator]);

  useFocusEffect(
    useCallback(() => {
      setReading({});
      void restart();
      return () => stop.current?.();
    }, [restart]),
  );

  /** A device that stands still reports nothing new, so it is asked again. */
  async function fresh(): Promise<Fix | null> {
    return latest.current && Math.abs(Date.now() - latest.current.receivedAt) < FRESH_MS
      ? latest.current.fix
      : restart();
  }

  return { fix, problem, fresh, retry: restart };
}

export type Position = ReturnType<typeof usePosition>;
