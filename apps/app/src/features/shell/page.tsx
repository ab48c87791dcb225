import type { ComponentType } from 'react';
import { Loading, onDemand } from '#ui';
import { Guarded } from './Guarded';

/** A route's screen. A feature's screens are fetched together: whatever two fetches share, Metro puts in the first. */
export function page<Name extends string>(load: () => Promise<Record<NoInfer<Name>, ComponentType>>, name: Name) {
  const Screen: ComponentType = onDemand(load, name, <Loading />);
  return function Page() {
    return (
      <Guarded>
        <Screen />
      </Guarded>
    );
  };
}
