import { useWindowDimensions } from 'react-native';

const TABLET_WIDTH = 720;
const LAPTOP_WIDTH = 1280;

/** Tablets and desktops get tables and centred dialogs; phones get cards and bottom sheets. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= TABLET_WIDTH;
}

/** A table has room for six or seven amounts beside the sidebar. */
export function useIsVeryWide(): boolean {
  return useWindowDimensions().width >= LAPTOP_WIDTH;
}
