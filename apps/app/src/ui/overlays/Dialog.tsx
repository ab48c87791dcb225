import type { ReactNode } from 'react';
import { DialogFrame, type DialogProps } from './DialogFrame';
import { OverlayHost } from './Overlays';

/** Render it only while it is open. `notice` stays in view above the buttons. */
export function Dialog({ notice, ...props }: DialogProps & { notice?: ReactNode }) {
  return (
    <DialogFrame
      {...props}
      notice={
        <>
          {notice}
          <OverlayHost />
        </>
      }
    />
  );
}
