import { refusal } from '../core';

export const authRefusals = {
  wrongCredentials: refusal(
    'auth.wrongCredentials',
    { id: 'E-mail atau kata sandi salah.', en: 'The e-mail or password is wrong.' },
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
  registrationClosed: refusal(
    'auth.registrationClosed',
    {
      id: 'Pendaftaran ditutup. Minta undangan dari HR Anda.',
      en: 'Registration is closed. Ask your HR to invite you.',
    },
    { status: 403 },
  ),
};
