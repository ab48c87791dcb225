import { defineEvent } from '#pipeline';
import type { RequestRow } from './tables';

/** `cancelled` was still pending. `reversed` had been approved, so its effect must be undone. */
export type Outcome = 'approved' | 'rejected' | 'cancelled' | 'reversed';

/** Also emitted inside `submitRequest` when no approval is needed. The actor is whoever decided or withdrew it. */
export const requestClosed = defineEvent<RequestRow & { outcome: Outcome }>();
