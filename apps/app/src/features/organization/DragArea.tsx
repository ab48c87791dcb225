import type { DragAreaProps } from './dragging';

/** On a touch screen a drag scrolls, so units are moved from their menu. */
export const canDrag = (): boolean => false;

export function DragArea({ children }: DragAreaProps) {
  return children;
}
