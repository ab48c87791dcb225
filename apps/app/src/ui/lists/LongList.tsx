import { useEffect } from 'react';
import { Loading } from '../screen/Loaded';
import { onDemand } from '../screen/onDemand';

const load = () => import('@shopify/flash-list');

/** FlashList, which draws only the rows in view. Importing it anywhere else would add it to the first screen. */
export const LongList = onDemand(load, 'FlashList', <Loading />);

/** Fetches its code while the rows are still on their way. A failure shows once the list is drawn. */
export function useLongListAhead(isNeeded: boolean): void {
  useEffect(() => {
    if (isNeeded) load().catch(() => undefined);
  }, [isNeeded]);
}
