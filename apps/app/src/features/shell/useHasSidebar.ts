import { useWindowDimensions } from 'react-native';

// Any sooner, and a table beside it would lose its last columns.
const SIDEBAR_FROM_WIDTH = 1080;

/** A narrower window has the tab bar instead. */
export const useHasSidebar = (): boolean => useWindowDimensions().width >= SIDEBAR_FROM_WIDTH;
