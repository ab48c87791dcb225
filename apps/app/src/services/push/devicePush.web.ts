import type { Push } from './push';

/** A browser has the notification centre and mail. */
export const devicePush: Push | null = null;
