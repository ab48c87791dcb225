import { createContext } from 'react';

/** True on a screen that does not scroll, where a list takes the remaining height and scrolls by itself. */
export const FillContext = createContext(false);
