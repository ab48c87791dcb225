import { contract as api } from '@cloud-hr/contract';
import { refusal } from '@cloud-hr/contract/core';
import { addMinutes, MINUTES_PER_DAY } from '@cloud-hr/rules/time';
import { on, type Handler } from './handler';
import { colleagues, company } from './people';

const addresses = colleagues.map(({ address }) => address).join(', ');

const unknownAddress = refusal('dev.unknownAddress', {
  id: `Masuk dengan kata sandi apa saja sebagai: ${addresses}`,
  en: `Sign in with any password as one of: ${addresses}`,
});

export const accountHandlers = (): Handler[] => [
  on(api.auth.signIn, ({ address }, { now }) => {
    if (!colleagues.some((colleague) => colleague.address === address)) throw unknownAddress();
    return { token: address, expiresAt: addMinutes(now, MINUTES_PER_DAY) };
  }),
  on(api.auth.me, (_, { me, now }) => ({
    id: me.id,
    name: me.fullName,
    address: me.address,
    language: 'id' as const,
    hasPassword: true,
    sessionExpiresAt: addMinutes(now, MINUTES_PER_DAY),
    memberships: [{ ...company, employeeId: me.id, roles: me.roles }],
  })),
  on(api.auth.updateMe, () => undefined),
  on(api.auth.signOut, () => undefined),
  on(api.employees.search, ({ search = '', ids }) =>
    colleagues.filter(({ id, fullName }) => ids?.includes(id) ?? fullName.toLowerCase().includes(search.toLowerCase())),
  ),
];
