import type { CSSProperties } from 'react';
import { space, TOUCH_SIZE, type Colors } from '#ui';

export const grid = { rowHeight: TOUCH_SIZE, headHeight: space(16), nameWidth: space(56), cellWidth: space(36) };

export const boxOf = ({ line }: Colors, width: number): CSSProperties => ({
  boxSizing: 'border-box',
  flex: 'none',
  display: 'flex',
  flexDirection: 'column',
  justifyContent: 'center',
  width,
  borderRight: `1px solid ${line}`,
  borderBottom: `1px solid ${line}`,
});

export const nameBoxOf = (colors: Colors, background: string): CSSProperties => ({
  ...boxOf(colors, grid.nameWidth),
  position: 'sticky',
  left: 0,
  zIndex: 1,
  padding: `0 ${space(3)}px`,
  background,
});
