import { CODE_MINUTES } from '@cloud-hr/contract/auth';
import type { Texts } from '@cloud-hr/rules/text';
import { firstScreenText } from './firstScreenText';

export const text = {
  ...firstScreenText,
  resetPassword: { id: 'Atur ulang kata sandi', en: 'Reset password' },
  register: { id: 'Buat akun', en: 'Create account' },
  backToSignIn: { id: 'Kembali ke halaman masuk', en: 'Back to sign in' },
  email: { id: 'E-mail', en: 'E-mail' },
  newPassword: { id: 'Kata sandi baru', en: 'New password' },
  currentPassword: { id: 'Kata sandi saat ini', en: 'Current password' },
  passwordHint: { id: 'Minimal 10 karakter.', en: 'At least 10 characters.' },
  yourName: { id: 'Nama Anda', en: 'Your name' },
  code: { id: 'Kode 6 digit', en: '6-digit code' },
  sendCode: { id: 'Kirim kode', en: 'Send code' },
  sendAgain: { id: 'Kirim ulang kode', en: 'Send a new code' },
  mistyped: { id: 'Salah ketik?', en: 'Wrong address?' },
  sentAgain: { id: 'Kode baru dikirim', en: 'A new code is on its way' },
  codeIntro: { id: 'Kami akan mengirim kode 6 digit kepada Anda.', en: 'We will send you a 6-digit code.' },
  codeSent: (address: string) => ({
    id: `Kode dikirim ke ${address} dan berlaku ${CODE_MINUTES} menit.`,
    en: `A code is on its way to ${address}. It works for ${CODE_MINUTES} minutes.`,
  }),
  codeSentIfKnown: (address: string) => ({
    id: `Jika ${address} terdaftar, kode sedang dikirim dan berlaku ${CODE_MINUTES} menit.`,
    en: `If ${address} has an account, a code is on its way. It works for ${CODE_MINUTES} minutes.`,
  }),
  account: { id: 'Akun', en: 'Account' },
  language: { id: 'Bahasa', en: 'Language' },
  appearance: { id: 'Tampilan', en: 'Appearance' },
  appearances: {
    system: { id: 'Otomatis', en: 'Automatic' },
    light: { id: 'Terang', en: 'Light' },
    dark: { id: 'Gelap', en: 'Dark' },
  },
  security: { id: 'Keamanan', en: 'Security' },
  changePassword: { id: 'Ganti kata sandi', en: 'Change password' },
  setPassword: { id: 'Buat kata sandi', en: 'Set a password' },
  passwordDetail: { id: 'Perangkat Anda yang lain akan dikeluarkan.', en: 'Your other devices will be signed out.' },
} satisfies Texts;
