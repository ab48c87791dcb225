import { use, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Notice } from '../content/Notice';
import { OnCardContext } from '../layout/useCardStyle';
import { commonText, uiText } from '../text';

/**
 * A component whose code a browser fetches when it is first drawn. `lazy` would do the same, but React then holds the
 * fallback for 300 ms even when the code is at hand, and never tries a failed fetch again.
 */
export function onDemand<Module, Name extends keyof Module>(
  load: () => Promise<Module>,
  name: Name,
  fallback: ReactNode = null,
): Module[Name] {
  let loaded: ComponentType | undefined;

  function OnDemand(props: object) {
    const [{ Component, error }, setOutcome] = useState<{ Component?: ComponentType; error?: unknown }>({
      Component: loaded,
    });
    useEffect(() => {
      if (Component || error) return;
      load().then(
        (module) => setOutcome({ Component: (loaded = module[name] as ComponentType) }),
        (error: unknown) => setOutcome({ error }),
      );
    }, [Component, error]);
    if (Component) return <Component {...props} />;
    if (!error) return fallback;
    if (!use(OnCardContext)) throw error;
    // The crash screen would take a half-filled form with it.
    return (
      <Notice tone="warning" action={{ label: commonText.retry, onPress: () => setOutcome({}) }}>
        {uiText.partMissing}
      </Notice>
    );
  }

  return OnDemand as Module[Name];
}
