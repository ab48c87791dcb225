import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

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
      if (Component) return;
      load().then(
        (module) => setOutcome({ Component: (loaded = module[name] as ComponentType) }),
        (error: unknown) => setOutcome({ error }),
      );
    }, [Component]);
    if (error) throw error;
    return Component ? <Component {...props} /> : fallback;
  }

  return OnDemand as Module[Name];
}
