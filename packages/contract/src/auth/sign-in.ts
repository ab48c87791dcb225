import { languages } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { field, operation, saying, shown } from '../core';

export const CODE_MINUTES = 10;

const readAddress = (value: string) => (value.includes('@') ? field.email : field.phone).safeParse(value).data;

/** What a person signs in with: an e-mail address, or a mobile number for those who have none. */
export const Address = z
  .string()
  .max(254)
  .overwrite((value) => readAddress(value) ?? value)
  .refine(
    readAddress,
    saying({ id: 'Masukkan e-mail atau nomor HP yang benar.', en: 'Enter a valid e-mail or mobile number.' }),
  );

export const Password = field.verbatim(200).min(1);
export const NewPassword = field.verbatim(200).min(10);
export const Code = field.digits(6, 6, { id: 'Kode terdiri dari 6 digit.', en: 'The code has 6 digits.' });

/** A browser gets an HttpOnly cookie and never sees the token. */
const sessionIn = z.enum(['token', 'cookie']).default('token');
export type SessionCarrier = z.infer<typeof sessionIn>;

export const RECOVERY_CODE_DIGITS = 20;

/** From an authenticator app, or one of the recovery codes. */
export const SecondCode = field.digits(6, RECOVERY_CODE_DIGITS, {
  id: 'Masukkan 6 digit dari aplikasi autentikator, atau satu kode pemulihan.',
  en: 'Enter the 6 digits from your authenticator app, or a recovery code.',
});

/** Someone with two-step sign-in is refused with `auth.secondStepNeeded`, and repeats the call with `secondCode`. */
const everyWayIn = { secondCode: field.optional(SecondCode), sessionIn };

export const Session = z.object({ token: z.string().nullable(), expiresAt: shown.instant });
export type Session = z.infer<typeof Session>;

export const signInOperations = {
  requestCode: operation({
    route: 'POST /auth/codes',
    summary: { id: 'Minta kode sekali pakai', en: 'Send a one-time code' },
    access: 'public',
    input: z.object({
      address: Address,
      /** Without this, a code goes only to an existing account. The reply is the same either way. */
      toRegister: z.boolean().default(false),
      language: z.enum(languages).default('id'),
    }),
    output: shown.nothing,
  }),
  register: operation({
    route: 'POST /auth/register',
    summary: { id: 'Buat akun', en: 'Create an account' },
    access: 'public',
    input: z.object({
      address: field.email,
      code: Code,
      name: field.name,
      password: NewPassword,
      language: z.enum(languages).default('id'),
      ...everyWayIn,
    }),
    output: Session,
  }),
  signIn: operation({
    route: 'POST /auth/sign-in',
    summary: { id: 'Masuk dengan kata sandi', en: 'Sign in with a password' },
    access: 'public',
    input: z.object({ address: Address, password: Password, ...everyWayIn }),
    output: Session,
  }),
  signInWithCode: operation({
    route: 'POST /auth/sign-in-with-code',
    summary: { id: 'Masuk dengan kode', en: 'Sign in with a one-time code' },
    access: 'public',
    input: z.object({ address: Address, code: Code, ...everyWayIn }),
    output: Session,
  }),
  resetPassword: operation({
    route: 'POST /auth/reset-password',
    summary: { id: 'Atur ulang kata sandi', en: 'Set a new password with a one-time code' },
    access: 'public',
    input: z.object({ address: Address, code: Code, password: NewPassword, ...everyWayIn }),
    output: Session,
  }),
};
