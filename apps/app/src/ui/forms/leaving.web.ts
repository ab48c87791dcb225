import { useEffect, useEffectEvent } from 'react';

/** The browser asks, in its own words, before the page is reloaded or closed. */
export function useReloadWarning(isUnsaved: boolean): void {
  useEffect(() => {
    if (!isUnsaved) return;
    const warn = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [isUnsaved]);
}

/** Holds Back and Forward until the answer is yes. A browser allows that once for each click or key in the page. */
export function useBackQuestion(isUnsaved: boolean, ask: () => Promise<boolean>): void {
  const hold = useEffectEvent(async (event: NavigateEvent) => {
    if (event.navigationType !== 'traverse' || !event.userInitiated) return;
    if (!event.cancelable || event.defaultPrevented) return;
    event.preventDefault();
    const { key } = event.destination;
    if (await ask()) navigation.traverseTo(key);
  });

  useEffect(() => {
    if (!isUnsaved || !('navigation' in window)) return;
    const onNavigate = (event: NavigateEvent) => void hold(event);
    navigation.addEventListener('navigate', onNavigate);
    return () => navigation.removeEventListener('navigate', onNavigate);
  }, [isUnsaved]);
}
