import type { Phrase } from '@cloud-hr/rules/text';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useServices, type CameraAccess } from '#services';
import { commonText, Notice } from '#ui';
import { text } from './text';
import type { Position } from './usePosition';

interface BlockerProps {
  title: Phrase;
  why: Phrase;
  retry(): unknown;
  openSettings?(): unknown;
}

/** Tries again by itself when the user comes back from the settings. */
function Blocker({ title, why, retry, openSettings }: BlockerProps) {
  // Not on every return: a permission question also takes the app out of the foreground, and would ask for ever.
  const isInSettings = useRef(false);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active' || !isInSettings.current) return;
      isInSettings.current = false;
      retry();
    });
    return () => subscription.remove();
  }, [retry]);

  function leaveForSettings() {
    isInSettings.current = true;
    openSettings?.();
  }

  const action = openSettings
    ? { label: text.openSettings, onPress: leaveForSettings }
    : { label: commonText.retry, onPress: retry };
  return (
    <Notice tone="danger" title={title} action={action}>
      {why}
    </Notice>
  );
}

function denial(
  words: Record<'denied' | 'deniedWhy' | 'deniedInBrowser', Phrase>,
  { openSettings }: { openSettings?(): unknown },
) {
  return { title: words.denied, why: openSettings ? words.deniedWhy : words.deniedInBrowser, openSettings };
}

export function LocationBlocker({ problem, retry }: Position) {
  const { locator } = useServices();
  if (!problem) return null;
  const words = text.location;
  return (
    <Blocker
      {...(problem === 'denied' ? denial(words, locator) : { title: words.unavailable, why: words.unavailableWhy })}
      retry={retry}
    />
  );
}

export function CameraBlocker({ access, retry }: { access?: CameraAccess; retry(): unknown }) {
  const { camera } = useServices();
  if (!access || access === 'ready') return null;
  const words = text.camera;
  return (
    <Blocker
      {...(access === 'denied' ? denial(words, camera) : { title: words.missing, why: words.missingWhy })}
      retry={retry}
    />
  );
}
