import { useWindowDimensions } from 'react-native';

const TABLET_WIDTH = 720;
const LAPTOP_WIDTH = 1280;

/** Tablets and desktops get tables and centred dialogs; phones get cards and bottom sheets. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= TABLET_WIDTH;
}

/** Beside the sidebar there is room for a side column, or a table of six or seven amounts. */
export function useIsVeryWide(): boolean {
  return useWindowDimensions().width >= LAPTOP_WIDTH;
}
