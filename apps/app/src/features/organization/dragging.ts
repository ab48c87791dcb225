import type { ReactNode } from 'react';

export interface DragAreaProps {
  /** Given if the area can be picked up. Called when it is, and again when it is let go. */
  onDrag?(isDragging: boolean): void;
  /** Given while the area would take what is being dragged. */
  onDrop?(): void;
  children: ReactNode;
}
