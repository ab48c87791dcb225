import { plural, type Phrase, type Texts } from '@cloud-hr/rules/text';

export const text = {
  title: { id: 'Aturan kehadiran', en: 'Attendance rules' },
  noPeople: { id: 'Belum ada karyawan', en: 'No employees yet' },
  addPeople: { id: 'Tambah karyawan', en: 'Add employees' },
  start: {
    notStarted: { id: 'Absensi belum dimulai', en: 'Attendance has not started' },
    notStartedEffect: {
      id: 'Tidak ada yang dihitung tidak hadir, dan gaji dibayar penuh.',
      en: 'Nobody counts as absent, and salaries are paid in full.',
    },
    start: { id: 'Mulai absensi', en: 'Start attendance' },
    title: { id: 'Wajib absen', en: 'Required clocking' },
    since: (date: Phrase) => ({
      id: `Karyawan wajib absen mulai ${date.id}.`,
      en: `Employees must clock from ${date.en}.`,
    }),
    effect: {
      id: 'Mulai tanggal ini, hari kerja tanpa absen, cuti, atau dinas dihitung tidak hadir dan memotong gaji.',
      en: 'From this date, a working day with no clock, leave or trip is an absence and is deducted from pay.',
    },
    backdated: {
      id: 'Tanggal ini sudah lewat. Pastikan absen sejak tanggal itu sudah tercatat atau diimpor.',
      en: 'This date has passed. Make sure that the clocks since then are recorded or imported.',
    },
    change: { id: 'Ubah tanggal', en: 'Change the date' },
    stop: {
      title: { id: 'Hentikan wajib absen?', en: 'Stop requiring clocks?' },
      body: {
        id: 'Catatan absen tetap tersimpan, tetapi tidak ada hari yang dihitung tidak hadir, termasuk hari yang sudah lewat.',
        en: 'The records stay, but no day counts as an absence, past days included.',
      },
      action: { id: 'Hentikan', en: 'Stop' },
    },
  },
  sites: {
    tab: { id: 'Titik absen', en: 'Sites' },
    add: { id: 'Tambah titik absen', en: 'Add site' },
    edit: { id: 'Ubah titik absen', en: 'Edit site' },
    coordinates: { id: 'Koordinat', en: 'Coordinates' },
    none: { id: 'Belum ada titik absen', en: 'No sites yet' },
    noneHint: {
      id: 'Tandai kantor, pabrik, atau toko. Absen di luar radiusnya tetap tercatat, lalu ditinjau.',
      en: 'Mark your office, plant or shop. A clock outside its radius is still recorded, and then reviewed.',
    },
    createFirst: { id: 'Buat titik absen pertama', en: 'Create first site' },
    deleteEffect: {
      id: 'Absen yang sudah tercatat tidak berubah. Titik yang masih ditetapkan untuk karyawan tidak dapat dihapus.',
      en: 'Recorded clocks do not change. A site that is still assigned to someone cannot be deleted.',
    },
    radiusHint: { id: 'Dari 20 sampai 1.000 m.', en: 'From 20 to 1000 m.' },
    latHint: { id: 'Contoh: -6,1754', en: 'Like -6.1754' },
    lngHint: { id: 'Contoh: 106,8272', en: 'Like 106.8272' },
    paste: { id: 'Atau tempel dari Google Maps', en: 'Or paste from Google Maps' },
    pasteHint: {
      id: 'Klik kanan atau tekan lama titiknya di Google Maps, lalu salin kedua angkanya.',
      en: 'Right-click or hold the spot in Google Maps, and copy its two numbers.',
    },
    useMine: { id: 'Pakai lokasi saya sekarang', en: 'Use my current location' },
    notFound: {
      id: 'Lokasi Anda tidak didapat. Izinkan lokasi, atau isi koordinatnya.',
      en: 'Your location was not found. Allow location, or enter the coordinates.',
    },
  },
  modes: {
    tab: { id: 'Mode kerja', en: 'Work modes' },
    assign: { id: 'Atur sekaligus', en: 'Assign in bulk' },
    weekly: { id: 'Pola mingguan dan titik absen', en: 'Weekly pattern and sites' },
    dated: { id: 'Mode kerja pada tanggal tertentu', en: 'Work mode for some dates' },
    exceptions: { id: 'Pengecualian', en: 'Exceptions' },
    notSet: { id: 'Belum diatur', en: 'Not set' },
    who: { id: 'Untuk siapa', en: 'For whom' },
    audiences: {
      people: { id: 'Karyawan', en: 'People' },
      unit: { id: 'Satu unit', en: 'A unit' },
      everyone: { id: 'Semua', en: 'Everyone' },
    },
    unitHint: {
      id: 'Karyawan di unit itu dan unit di bawahnya, termasuk yang direkrut nanti.',
      en: 'Those in it and the units below it, and anyone hired there later.',
    },
    changePattern: { id: 'Ubah pola mingguan', en: 'Change the weekly pattern' },
    changeSites: { id: 'Ubah titik absen', en: 'Change the allowed sites' },
    patternHint: {
      id: 'Hari yang tidak dicentang adalah hari kerja dari kantor.',
      en: 'Days that are not ticked are office days.',
    },
    sitesHint: {
      id: 'Jika tidak ada yang dicentang, semua titik boleh dipakai.',
      en: 'With none ticked, any site will do.',
    },
    assigned: (people: number) => ({
      id: `Tersimpan untuk ${people} karyawan`,
      en: `Saved for ${plural(people, 'employee')}`,
    }),
    homeHint: {
      id: 'Karyawan juga dapat mengaturnya sendiri, satu kali, dari layar Absen.',
      en: 'The employee can also set it themselves, once, on the Clock screen.',
    },
    removeHome: {
      title: { id: 'Hapus titik rumah?', en: 'Remove the home point?' },
      body: {
        id: 'Karyawan dapat mengaturnya lagi pada hari kerja dari rumah berikutnya.',
        en: 'The employee can set it again on their next day at home.',
      },
      action: { id: 'Hapus titik rumah', en: 'Remove home point' },
    },
  },
  faces: {
    tab: { id: 'Foto acuan', en: 'Reference photos' },
    consent: { id: 'Persetujuan', en: 'Consent' },
    photo: { id: 'Foto acuan', en: 'Reference photo' },
    states: {
      set: { id: 'Ada', en: 'Set' },
      candidate: { id: 'Siap disetujui', en: 'Ready to approve' },
      none: { id: 'Belum ada', en: 'None yet' },
    },
    explained: {
      id: 'Selfie yang tidak mirip dengan foto acuan ditandai untuk ditinjau, tidak pernah ditolak. Tanpa foto acuan, hanya jumlah wajah yang diperiksa.',
      en: 'A selfie unlike the reference photo is flagged for review, never refused. With no reference, only the number of faces is checked.',
    },
    needsConsent: {
      id: 'Foto acuan baru dapat diatur setelah karyawan menyetujuinya di layar Absen.',
      en: 'A reference photo can be set only after the employee agrees on the Clock screen.',
    },
    thisPhoto: { id: 'foto acuan ini', en: 'this reference photo' },
    latest: { id: 'Selfie terakhir', en: 'Latest selfie' },
    approve: { id: 'Jadikan selfie ini acuan', en: 'Use this selfie' },
    upload: { id: 'Unggah foto', en: 'Upload a photo' },
    removeEffect: {
      id: 'Setelah itu hanya jumlah wajah yang diperiksa.',
      en: 'Only the number of faces is then checked.',
    },
  },
  rules: {
    tab: { id: 'Aturan', en: 'Rules' },
    title: { id: 'Cara absen', en: 'How people clock' },
    faceHint: {
      id: 'Selfie harus berisi tepat satu wajah. Wajah asli tidak dapat dibedakan dari fotonya.',
      en: 'A selfie must show exactly one face. A live face cannot be told from a photo of one.',
    },
    offlineHint: {
      id: 'Absen disimpan di ponsel, dikirim dalam 24 jam, lalu ditinjau.',
      en: 'The clock is kept on the phone, sent within 24 hours, and then reviewed.',
    },
    thresholdHint: {
      id: 'Dari 0,3 sampai 0,8. Naikkan jika terlalu banyak wajah yang benar ikut ditandai.',
      en: 'From 0.3 to 0.8. Raise it if too many true faces are flagged.',
    },
    retentionHint: {
      id: 'Setelah itu dihapus permanen; jam absen tetap ada. Jika diperpanjang, karyawan dimintai persetujuan lagi.',
      en: 'They are then deleted for good, and the times stay. If you lengthen it, employees are asked to agree again.',
    },
  },
} satisfies Texts;
