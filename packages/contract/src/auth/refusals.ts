import { refusal } from '../core';

export const authRefusals = {
  wrongCredentials: refusal(
    'auth.wrongCredentials',
    { id: 'E-mail, nomor HP, atau kata sandi salah.', en: 'The e-mail or password is wrong.' },
    { field: 'password' },
  ),
  wrongCode: refusal(
    'auth.wrongCode',
    { id: 'Kode salah atau sudah kedaluwarsa.', en: 'The code is wrong or has expired.' },
    { field: 'code' },
  ),
  wrongCurrentPassword: refusal(
    'auth.wrongCurrentPassword',
    { id: 'Kata sandi saat ini salah.', en: 'That is not your current password.' },
    { field: 'currentPassword' },
  ),
  secondStepNeeded: refusal(
    'auth.secondStepNeeded',
    { id: 'Masukkan kode dari aplikasi autentikator Anda.', en: 'Enter the code from your authenticator app.' },
    { field: 'secondCode' },
  ),
  wrongSecondCode: refusal(
    'auth.wrongSecondCode',
    { id: 'Kode salah atau sudah dipakai.', en: 'The code is wrong or has been used.' },
    { field: 'secondCode' },
  ),
  twoStepAlreadyOn: refusal(
    'auth.twoStepAlreadyOn',
    { id: 'Verifikasi dua langkah sudah aktif.', en: 'Two-step sign-in is already on.' },
    { status: 409 },
  ),
  twoStepRequired: refusal(
    'auth.twoStepRequired',
    ({ companyName }: { companyName: string }) => ({
      id: `${companyName} mewajibkan verifikasi dua langkah bagi admin. Aktifkan di menu Akun.`,
      en: `${companyName} requires two-step sign-in of its admins. Turn it on under Account.`,
    }),
    { status: 403 },
  ),
  ownTwoStepFirst: refusal('auth.ownTwoStepFirst', {
    id: 'Aktifkan dulu verifikasi dua langkah di akun Anda sendiri.',
    en: 'Turn on two-step sign-in for your own account first.',
  }),
  registrationClosed: refusal(
    'auth.registrationClosed',
    {
      id: 'Pendaftaran ditutup. Minta undangan dari HR Anda.',
      en: 'Registration is closed. Ask your HR to invite you.',
    },
    { status: 403 },
  ),
};
