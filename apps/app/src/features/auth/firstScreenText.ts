import type { Texts } from '@cloud-hr/rules/text';

/** For signing in with a password, and out. */
export const firstScreenText = {
  signIn: { id: 'Masuk', en: 'Sign in' },
  signInWithCode: { id: 'Masuk dengan kode', en: 'Sign in with a code' },
  cannotSignIn: { id: 'Tidak dapat masuk, coba lagi.', en: 'Cannot sign in, retry.' },
  noPasswordYet: { id: 'Baru diundang, atau belum punya kata sandi?', en: 'Just invited, or no password yet?' },
  forgotPassword: { id: 'Lupa kata sandi?', en: 'Forgot your password?' },
  registerInvite: { id: 'Perusahaan baru? Buat akun', en: 'New company? Create an account' },
  address: { id: 'E-mail atau nomor HP', en: 'E-mail or mobile number' },
  password: { id: 'Kata sandi', en: 'Password' },
  secondCode: { id: 'Kode autentikator', en: 'Authenticator code' },
  secondCodeHint: {
    id: 'Masukkan 6 digit dari aplikasi autentikator Anda, atau satu kode pemulihan.',
    en: 'Enter the 6 digits from your authenticator app, or a recovery code.',
  },
  signOut: { id: 'Keluar', en: 'Sign out' },
} satisfies Texts;
