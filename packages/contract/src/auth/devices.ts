import { z } from 'zod';
import { byId, noInput, operation, shown } from '../core';

export const Device = z.object({
  id: shown.id,
  name: z.string().nullable(),
  ip: z.string().nullable(),
  /** When the app was last opened on it. */
  seenAt: shown.instant,
  isCurrent: z.boolean(),
});
export type Device = z.infer<typeof Device>;

export const deviceOperations = {
  listDevices: operation({
    route: 'GET /auth/devices',
    summary: { id: 'Daftar perangkat saya', en: 'List the devices that I am signed in on' },
    access: 'account',
    input: noInput,
    output: z.array(Device),
  }),
  signOutDevice: operation({
    route: 'DELETE /auth/devices/{id}',
    summary: { id: 'Keluarkan perangkat', en: 'Sign one of my devices out' },
    access: 'account',
    input: byId,
    output: shown.nothing,
  }),
  signOutEverywhere: operation({
    route: 'POST /auth/sign-out-everywhere',
    summary: { id: 'Keluar dari semua perangkat', en: 'Sign out on every device, this one too' },
    access: 'account',
    input: noInput,
    output: shown.nothing,
  }),
};
