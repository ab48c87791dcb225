import { useWindowDimensions } from 'react-native';

const SIDEBAR_FROM_WIDTH = 800;

/** A narrower window has the tab bar instead. */
export const useHasSidebar = (): boolean => useWindowDimensions().width >= SIDEBAR_FROM_WIDTH;
