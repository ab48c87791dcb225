import { MAX_UPLOAD_MEGABYTES } from '@cloud-hr/contract/files';
import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  sources: {
    camera: { id: 'Kamera', en: 'Camera' },
    gallery: { id: 'Galeri', en: 'Gallery' },
    disk: { id: 'Pilih berkas', en: 'Choose a file' },
  },
  attached: { id: 'Berkas terlampir', en: 'File attached' },
  accepted: (types: string) => ({
    id: `${types}, maksimal ${MAX_UPLOAD_MEGABYTES} MB`,
    en: `${types}, up to ${MAX_UPLOAD_MEGABYTES} MB`,
  }),
  cameraDenied: {
    id: 'Akses kamera ditolak. Izinkan di pengaturan ponsel, atau pilih dari galeri.',
    en: "Camera access is denied. Allow it in the phone's settings, or choose from the gallery.",
  },
} satisfies Texts;
