import { Loading } from '../screen/Loaded';
import { onDemand } from '../screen/onDemand';

/** FlashList, which draws only the rows in view. Importing it anywhere else would add it to the first screen. */
export const LongList = onDemand(() => import('@shopify/flash-list'), 'FlashList', <Loading />);
