import { contract as api } from '@cloud-hr/contract';
import { on, type Handler } from './handler';

export const deviceHandlers = (): Handler[] => [
  on(api.auth.getTwoStep, () => ({ isOn: false, recoveryCodesLeft: 0 })),
  on(api.auth.listDevices, (_, { me, now }) => [
    { id: me.id, name: 'Cloud HR', ip: null, seenAt: now, isCurrent: true },
  ]),
  on(api.auth.signOutEverywhere, () => undefined),
];
