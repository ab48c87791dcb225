import { useWindowDimensions } from 'react-native';

const TABLET_WIDTH = 720;

/** Tablets and desktops get tables and centred dialogs; phones get cards and bottom sheets. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= TABLET_WIDTH;
}
