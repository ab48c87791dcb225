import { plural, type Texts } from '@cloud-hr/rules/text';

export const text = {
  twoStep: { id: 'Verifikasi dua langkah', en: 'Two-step sign-in' },
  twoStepDetail: {
    id: 'Saat masuk, Anda juga mengisi kode dari aplikasi autentikator.',
    en: 'Signing in also takes a code from an authenticator app.',
  },
  on: { id: 'Aktif', en: 'On' },
  off: { id: 'Nonaktif', en: 'Off' },
  setUp: { id: 'Siapkan verifikasi dua langkah', en: 'Set up two-step sign-in' },
  scan: {
    id: '1. Pindai dengan aplikasi autentikator, misalnya Google Authenticator.',
    en: '1. Scan this with an authenticator app, such as Google Authenticator.',
  },
  qrCode: { id: 'Kode QR untuk aplikasi autentikator', en: 'QR code for an authenticator app' },
  orType: {
    id: 'Aplikasinya ada di perangkat ini? Tempelkan kunci ini di sana.',
    en: 'Is the app on this device? Paste this key into it.',
  },
  setupKey: { id: 'Kunci penyiapan', en: 'Setup key' },
  confirm: {
    id: '2. Isi kode yang ditampilkannya. Perangkat Anda yang lain akan dikeluarkan.',
    en: '2. Enter the code that it shows. Your other devices will be signed out.',
  },
  turnOn: { id: 'Aktifkan', en: 'Turn on' },
  turnOff: { id: 'Matikan', en: 'Turn off' },
  turnOffTitle: { id: 'Matikan verifikasi dua langkah?', en: 'Turn off two-step sign-in?' },
  turnOffEffect: {
    id: 'Untuk pindah ke HP baru, matikan lalu siapkan lagi. Perusahaan yang mewajibkannya tertutup bagi Anda sampai saat itu.',
    en: 'To move to a new phone, turn it off and set it up again. A company that requires it is closed to you until then.',
  },
  recoveryCodes: { id: 'Kode pemulihan', en: 'Recovery codes' },
  codesLeft: (count: number) => ({ id: `Tersisa ${count} kode`, en: `${plural(count, 'code')} left` }),
  keepCodes: {
    id: 'Simpan di tempat yang aman, terpisah dari HP Anda. Jika HP hilang, setiap kode dapat dipakai sekali untuk masuk. Kode ini tidak ditampilkan lagi.',
    en: 'Keep these somewhere safe, apart from your phone. If you lose it, each code signs you in once. They are not shown again.',
  },
  savedThem: { id: 'Sudah saya simpan', en: 'I have saved them' },
  renew: { id: 'Buat kode baru', en: 'Make new codes' },
  renewEffect: {
    id: 'Kode pemulihan Anda yang lama tidak akan berlaku lagi.',
    en: 'Your old recovery codes will stop working.',
  },
  requiredBy: (company: string) => ({
    id: `${company} mewajibkannya bagi admin, untuk melindungi data karyawan. Siapkan sekarang untuk melanjutkan.`,
    en: `${company} requires it of admins, to protect its people's data. Set it up now to go on.`,
  }),
  otherCompany: { id: 'Pilih perusahaan lain', en: 'Choose another company' },

  devices: { id: 'Perangkat yang sedang masuk', en: 'Signed-in devices' },
  unknownDevice: { id: 'Perangkat tak dikenal', en: 'Unknown device' },
  thisDevice: { id: 'Perangkat ini', en: 'This device' },
  signOutDevice: { id: 'Keluarkan perangkat', en: 'Sign this device out' },
  deviceSignedOut: { id: 'Perangkat dikeluarkan', en: 'The device is signed out' },
  signOutEverywhere: { id: 'Keluar dari semua perangkat', en: 'Sign out everywhere' },
  signOutEverywhereQuestion: {
    title: { id: 'Keluar dari semua perangkat?', en: 'Sign out everywhere?' },
    body: {
      id: 'Anda harus masuk lagi di setiap perangkat, termasuk yang ini.',
      en: 'You will have to sign in again on every device, this one too.',
    },
  },

  policy: { id: 'Keamanan masuk', en: 'Sign-in security' },
  policyDetail: {
    id: 'Admin HR dan Admin Payroll yang belum memakainya harus menyiapkannya sebelum membuka perusahaan ini.',
    en: 'An HR Admin or Payroll Admin who lacks it must set it up before opening this company.',
  },
  admins: { id: 'Verifikasi dua langkah para admin', en: "Admins' two-step sign-in" },
} satisfies Texts;
