import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  menu: { id: 'Menu', en: 'Menu' },
  navigation: { id: 'Navigasi utama', en: 'Main navigation' },
  switchCompany: { id: 'Ganti perusahaan', en: 'Switch company' },
  account: { id: 'Akun dan bahasa', en: 'Account and language' },
  settings: { id: 'Pengaturan', en: 'Settings' },
  shortcuts: { id: 'Pintasan', en: 'Shortcuts' },
  offline: { id: 'Offline. Menampilkan data tersimpan.', en: 'Offline. Showing saved data.' },
  crashed: { id: 'Halaman ini gagal dibuka', en: 'This page could not be opened' },
  crashedHint: { id: 'Periksa koneksi Anda, lalu coba lagi.', en: 'Check your connection, then try again.' },
  notFound: { id: 'Halaman tidak ditemukan', en: 'Page not found' },
  notFoundHint: {
    id: 'Alamatnya mungkin salah ketik atau sudah berubah.',
    en: 'The address may be mistyped or out of date.',
  },
  forbidden: { id: 'Anda tidak memiliki akses ke halaman ini', en: 'You do not have access to this page' },
  forbiddenHint: {
    id: 'Peran Anda di perusahaan ini tidak mencakupnya. Hubungi Admin HR jika Anda memerlukannya.',
    en: 'Your role in this company does not include it. Ask an HR Admin if you need it.',
  },
  forbiddenToLeaver: {
    id: 'Sebagai mantan karyawan, Anda masih dapat membuka slip gaji dan bukti potong.',
    en: 'As a former employee you can still open your payslips and tax slips.',
  },
  goHome: { id: 'Ke Beranda', en: 'Go to Home' },
} satisfies Texts;
