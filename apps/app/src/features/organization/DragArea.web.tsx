import { useState } from 'react';
import { useColors } from '#ui';
import type { DragAreaProps } from './dragging';

export const canDrag = (): boolean => !window.matchMedia('(pointer: coarse)').matches;

export function DragArea({ onDrag, onDrop, children }: DragAreaProps) {
  const { accent, wash } = useColors();
  const [isOver, setOver] = useState(false);
  const lit = isOver && onDrop && { background: wash.accent, boxShadow: `inset 0 0 0 2px ${accent}` };
  return (
    <div
      draggable={onDrag !== undefined && canDrag()}
      style={{ cursor: onDrag && 'grab', ...lit }}
      onDragStart={({ dataTransfer }) => {
        // Firefox starts no drag that carries no data.
        dataTransfer.setData('application/x-org-unit', '');
        dataTransfer.effectAllowed = 'move';
        onDrag?.(true);
      }}
      onDragEnd={() => onDrag?.(false)}
      onDragOver={(event) => {
        if (onDrop) event.preventDefault();
        setOver(true);
      }}
      onDragLeave={() => setOver(false)}
      onDrop={(event) => {
        event.preventDefault();
        setOver(false);
        onDrop?.();
      }}
    >
      {children}
    </div>
  );
}
