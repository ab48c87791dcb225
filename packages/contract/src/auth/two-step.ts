import type { Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { field, grantedRoles, noInput, operation, shown } from '../core';
import { Code, Password, SecondCode } from './sign-in';

const RecoveryCodes = z.object({ recoveryCodes: z.array(z.string()) });
const Proof = z.object({ secondCode: SecondCode });
const SignInPolicy = z.object({ adminsNeedTwoStep: z.boolean() });

export const signInPolicyLabels = {
  adminsNeedTwoStep: { id: 'Wajibkan verifikasi dua langkah bagi admin', en: 'Require two-step sign-in of admins' },
} satisfies Texts;

export const twoStepOperations = {
  getTwoStep: operation({
    route: 'GET /auth/two-step',
    summary: { id: 'Lihat verifikasi dua langkah saya', en: 'Read whether I have two-step sign-in' },
    access: 'account',
    input: noInput,
    output: z.object({ isOn: z.boolean(), recoveryCodesLeft: z.int() }),
  }),
  beginTwoStep: operation({
    route: 'POST /auth/two-step/begin',
    summary: { id: 'Siapkan verifikasi dua langkah', en: 'Get a new secret for an authenticator app' },
    access: 'account',
    input: noInput,
    output: z.object({ secret: z.string(), uri: z.string() }),
  }),
  confirmTwoStep: operation({
    route: 'POST /auth/two-step/confirm',
    summary: { id: 'Aktifkan verifikasi dua langkah', en: 'Turn two-step sign-in on, and end my other sessions' },
    access: 'account',
    input: z.object({ secondCode: Code, currentPassword: field.optional(Password) }),
    output: RecoveryCodes,
  }),
  renewRecoveryCodes: operation({
    route: 'POST /auth/two-step/recovery-codes',
    summary: { id: 'Buat kode pemulihan baru', en: 'Replace my recovery codes' },
    access: 'account',
    input: Proof,
    output: RecoveryCodes,
  }),
  endTwoStep: operation({
    route: 'POST /auth/two-step/end',
    summary: { id: 'Matikan verifikasi dua langkah', en: 'Turn two-step sign-in off' },
    access: 'account',
    input: Proof,
    output: shown.nothing,
  }),
  getSignInPolicy: operation({
    route: 'GET /sign-in-policy',
    summary: { id: 'Lihat aturan masuk', en: "Read the company's sign-in rule, and which admins meet it" },
    access: 'users.manage',
    input: noInput,
    output: SignInPolicy.extend({
      admins: z.array(
        z.object({ id: shown.id, name: z.string(), roles: z.array(z.enum(grantedRoles)), hasTwoStep: z.boolean() }),
      ),
    }),
  }),
  setSignInPolicy: operation({
    route: 'PUT /sign-in-policy',
    summary: { id: 'Ubah aturan masuk', en: "Change the company's sign-in rule" },
    access: 'users.manage',
    input: SignInPolicy,
    output: shown.nothing,
  }),
};
