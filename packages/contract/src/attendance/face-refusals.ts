import type { Phrase } from '@cloud-hr/rules/text';
import { refusal } from '../core';

const unreadableCauses = {
  unsupported: { id: 'Berkas ini bukan foto JPEG, PNG, atau WebP.', en: 'This file is not a JPEG, PNG or WebP photo.' },
  tooLarge: { id: 'Foto ini lebih dari 50 megapiksel.', en: 'This photo has more than 50 megapixels.' },
  damaged: {
    id: 'Foto ini rusak atau terpotong. Ambil ulang.',
    en: 'This photo is damaged or cut off. Take it again.',
  },
} satisfies Record<string, Phrase>;

export const faceRefusals = {
  unreadablePhoto: refusal(
    'attendance.unreadablePhoto',
    ({ cause }: { cause: keyof typeof unreadableCauses }) => unreadableCauses[cause],
  ),
  faceNotDetected: refusal('attendance.faceNotDetected', { id: 'Wajah tidak terdeteksi', en: 'Face not detected' }),
  multipleFaces: refusal('attendance.multipleFaces', { id: 'Lebih dari satu wajah', en: 'Multiple faces' }),
  /** A clock that is sent again with the `resendTicket` keeps the time of this try. */
  busy: refusal<{ retryAfterSeconds: number; resendTicket?: string }>(
    'attendance.busy',
    {
      id: 'Server sedang sibuk memeriksa wajah. Coba sebentar lagi.',
      en: 'The server is busy checking faces. Try again shortly.',
    },
    { status: 503 },
  ),
  noConsent: refusal('attendance.noConsent', {
    id: 'Karyawan ini belum menyetujui penggunaan foto wajahnya.',
    en: 'This employee has not agreed to the use of their photo.',
  }),
};
