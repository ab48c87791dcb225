import { useEffect, useState, type KeyboardEvent } from 'react';
import type { View } from 'react-native';
import { matchesSearch } from './inputs/matchesSearch';

const ITEMS = ':is([role=menuitem], [role=tab], [role=radio]):not([aria-disabled=true])';
const FIELDS = ':is(input, textarea, select, [aria-haspopup=dialog], [role=radio], [role=checkbox]):not(:disabled)';

const steps: Partial<Record<string, number>> = { ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

const elementOf = (view: View | null) => view as unknown as HTMLElement | null;

function nextItem(items: HTMLElement[], from: EventTarget, key: string): HTMLElement | undefined {
  // A search box keeps the other keys for its text.
  if (from instanceof HTMLInputElement) {
    // The list follows the typing after a pause, and Enter must not take what was there before.
    const isMatch = key === 'Enter' && from.value !== '' && matchesSearch(items[0]?.innerText ?? '', from.value);
    return key === 'ArrowDown' || isMatch ? items[0] : undefined;
  }
  if (key === 'Home' || key === 'End') return items.at(key === 'Home' ? 0 : -1);
  const step = steps[key];
  return step ? items.at((items.indexOf(from as HTMLElement) + step) % items.length) : undefined;
}

/** For the view around a menu, tabs or options. Enter in its search box takes the only match. */
export const arrowKeys = {
  onKeyDownCapture(event: KeyboardEvent<HTMLElement>) {
    if (event.altKey || event.metaKey) return;
    const items = Array.from(event.currentTarget.querySelectorAll<HTMLElement>(ITEMS));
    const next = nextItem(items, event.target, event.key);
    if (!next) return;
    event.preventDefault();
    event.stopPropagation();
    if (event.key === 'Enter' && items.length === 1) next.click();
    else next.focus();
  },
};

export function focusFirstField(within: View | null): void {
  if (document.activeElement?.matches(FIELDS) && elementOf(within)?.contains(document.activeElement)) return;
  elementOf(within)?.querySelector<HTMLElement>(FIELDS)?.focus({ preventScroll: true });
}

/** After a link in the sidebar, Tab goes on in the screen that it opened and not through the other links. */
export function startTabbingAt(view: View | null): void {
  if (!document.activeElement?.matches('body, nav *')) return;
  elementOf(view)?.setAttribute('tabindex', '-1');
  elementOf(view)?.focus({ preventScroll: true });
}

/** A menu's item is gone once it has been chosen, so the menu's button stands for it. */
function findOpener() {
  const isInMenu = document.activeElement?.matches('[role=menuitem]');
  return document.querySelector<HTMLElement>(isInMenu ? '[aria-haspopup=menu][aria-expanded=true]' : ':focus');
}

/** `Modal` does this too, but looks too late: a field inside it may have taken the focus already. */
export function useFocusReturn(): void {
  const [opener] = useState(findOpener);
  useEffect(
    // Until the dialog's own effects are gone, it would take the focus back.
    () => () => queueMicrotask(() => document.activeElement === document.body && opener?.focus()),
    [opener],
  );
}

export function showTooltip(on: View | null, words: string): void {
  elementOf(on)?.setAttribute('title', words);
}
