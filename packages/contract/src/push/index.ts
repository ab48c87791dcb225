import { z } from 'zod';
import { area, noInput, operation, shown } from '../core';

/** What a pushed notification carries for the app to open. */
export const OpenedPush = z.object({ companyId: z.string(), link: z.string().regex(/^\/(?!\/)/) });
export type OpenedPush = z.infer<typeof OpenedPush>;

export const push = area('push', {
  getStatus: operation({
    route: 'GET /push',
    summary: { id: 'Status notifikasi ponsel', en: 'See whether this server pushes notifications to phones' },
    access: 'account',
    input: noInput,
    output: z.object({ enabled: z.boolean() }),
  }),
  register: operation({
    route: 'PUT /push/device',
    summary: { id: 'Daftarkan ponsel untuk notifikasi', en: 'Push notifications to this phone until its session ends' },
    access: 'account',
    input: z.object({
      token: z
        .string()
        .max(200)
        .regex(/^Expo(nent)?PushToken\[[!-~]+\]$/),
    }),
    output: shown.nothing,
  }),
});
