import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  menu: { id: 'Menu', en: 'Menu' },
  navigation: { id: 'Navigasi utama', en: 'Main navigation' },
  switchCompany: { id: 'Ganti perusahaan', en: 'Switch company' },
  account: { id: 'Akun dan bahasa', en: 'Account and language' },
  settings: { id: 'Pengaturan', en: 'Settings' },
  offline: { id: 'Offline. Menampilkan data tersimpan.', en: 'Offline. Showing saved data.' },
  crashed: { id: 'Halaman ini gagal dibuka', en: 'This page could not be opened' },
  crashedHint: { id: 'Periksa koneksi Anda, lalu coba lagi.', en: 'Check your connection, then try again.' },
  notFound: { id: 'Halaman tidak ditemukan', en: 'Page not found' },
  notFoundHint: {
    id: 'Alamatnya mungkin salah ketik atau sudah berubah.',
    en: 'The address may be mistyped or out of date.',
  },
  goHome: { id: 'Ke Beranda', en: 'Go to Home' },
} satisfies Texts;
