import type { Phrase, Texts } from '@cloud-hr/rules/text';

export const text = {
  title: { id: 'Absen', en: 'Clock' },
  history: { id: 'Riwayat kehadiran', en: 'Attendance history' },
  openSettings: { id: 'Buka pengaturan', en: 'Open settings' },
  instead: {
    in: { id: 'Saya mau absen masuk', en: 'Clock in instead' },
    out: { id: 'Saya mau absen pulang', en: 'Clock out instead' },
  },
  leavingEarly: {
    title: { id: 'Absen pulang sekarang?', en: 'Clock out now?' },
    body: (early: Phrase) => ({
      id: `Jam kerja Anda masih ${early.id} lagi. Absen ini akan tercatat sebagai pulang lebih awal.`,
      en: `Your shift has ${early.en} to go. This will be recorded as leaving early.`,
    }),
    action: { id: 'Ya, saya pulang', en: 'Yes, I am leaving' },
  },
  returning: {
    title: { id: 'Absen masuk lagi?', en: 'Clock in again?' },
    body: (outAt: string) => ({
      id: `Absen pulang Anda pukul ${outAt} sudah tersimpan. Jika masuk lagi, nanti Anda harus absen pulang lagi.`,
      en: `You already clocked out at ${outAt}. If you clock in again, you must also clock out again.`,
    }),
    action: { id: 'Ya, saya bekerja lagi', en: 'Yes, I am back at work' },
  },
  cannotClock: { id: 'Tetap tidak bisa? Ajukan koreksi', en: 'Still stuck? Ask for a correction' },
  offlineOff: {
    id: 'Perusahaan Anda tidak menerima absen tanpa sinyal. Cari sinyal atau Wi-Fi dulu.',
    en: 'Your company does not accept clocks made with no signal. Find a signal or Wi-Fi first.',
  },
  nothingRecorded: { id: 'Absen belum tercatat', en: 'Nothing was recorded' },
  mishaps: {
    interrupted: {
      id: 'Aplikasi tertutup saat kamera terbuka. Silakan absen lagi.',
      en: 'The app was closed while the camera was open. Please clock again.',
    },
    noPosition: { id: 'Posisi terbaru Anda belum didapat.', en: 'Your current position could not be found.' },
    noPicture: {
      id: 'Kamera tidak menghasilkan foto. Silakan coba lagi.',
      en: 'The camera gave no picture. Please try again.',
    },
    notSaved: {
      id: 'Absen tidak dapat disimpan. Kosongkan sedikit ruang di perangkat, lalu coba lagi.',
      en: 'The clock could not be saved. Free some space on this device, then try again.',
    },
  },
  camera: {
    faceHint: { id: 'Hadapkan wajah ke kamera, sendirian.', en: 'Face the camera, with nobody else in view.' },
    starting: {
      id: 'Menyalakan kamera… Pilih Izinkan jika diminta.',
      en: 'Starting the camera… Choose Allow if you are asked.',
    },
    opensHint: { id: 'Tekan tombol di bawah, lalu ambil selfie.', en: 'Press the button below, then take a selfie.' },
    denied: { id: 'Izin kamera ditolak', en: 'Camera access is denied' },
    deniedWhy: {
      id: 'Absen memerlukan selfie. Izinkan kamera di pengaturan ponsel.',
      en: "Clocking needs a selfie. Allow the camera in the phone's settings.",
    },
    deniedInBrowser: {
      id: 'Absen memerlukan selfie. Ketuk ikon di kiri alamat situs, buka pengaturan situs, lalu izinkan Kamera.',
      en: "Clocking needs a selfie. Tap the icon left of the address, open the site's settings, and allow Camera.",
    },
    missing: { id: 'Kamera tidak dapat dibuka', en: 'The camera cannot be opened' },
    missingWhy: {
      id: 'Tutup aplikasi lain yang memakai kamera, atau absen dari ponsel Anda.',
      en: 'Close any other app that is using it, or clock from your phone.',
    },
  },
  location: {
    searching: { id: 'Mencari lokasi Anda…', en: 'Finding your location…' },
    denied: { id: 'Izin lokasi ditolak', en: 'Location access is denied' },
    deniedWhy: {
      id: 'Absen memerlukan posisi Anda. Izinkan lokasi di pengaturan ponsel.',
      en: "Clocking needs your position. Allow location in the phone's settings.",
    },
    deniedInBrowser: {
      id: 'Absen memerlukan posisi Anda. Ketuk ikon di kiri alamat situs, buka pengaturan situs, lalu izinkan Lokasi.',
      en: "Clocking needs your position. Tap the icon left of the address, open the site's settings, and allow Location.",
    },
    unavailable: { id: 'Lokasi tidak ditemukan', en: 'Your location was not found' },
    unavailableWhy: {
      id: 'Pastikan GPS menyala, lalu mendekatlah ke pintu atau jendela.',
      en: 'Check that location is switched on, then move near a door or a window.',
    },
    inside: { id: 'Di dalam area', en: 'Inside the area' },
    outside: { id: 'Di luar area', en: 'Outside the area' },
    found: { id: 'Lokasi ditemukan', en: 'Location found' },
    willBeReviewed: {
      id: 'Anda tetap bisa absen; atasan akan meninjaunya.',
      en: 'You can still clock; your manager will review it.',
    },
    rough: (accuracy: Phrase) => ({
      id: `Sinyal GPS lemah (±${accuracy.id}).`,
      en: `The GPS signal is weak (±${accuracy.en}).`,
    }),
    setHome: { id: 'Jadikan ini titik rumah saya', en: 'Make this my home point' },
    setHomeQuestion: {
      title: { id: 'Anda sedang di rumah?', en: 'Are you at home now?' },
      body: {
        id: 'Absen dari rumah akan diukur dari titik ini. Setelah disimpan, hanya HR yang dapat mengubahnya.',
        en: 'Clocks on home days will be measured from here. Once it is saved, only HR can change it.',
      },
      action: { id: 'Ya, simpan', en: 'Yes, save it' },
    },
  },
  result: {
    sending: { id: 'Mengirim absen…', en: 'Sending your clock…' },
    accepted: {
      in: { id: 'Absen masuk berhasil', en: 'You are clocked in' },
      out: { id: 'Absen pulang berhasil', en: 'You are clocked out' },
    },
    flagged: {
      id: 'Absen sudah tercatat dan akan ditinjau atasan Anda.',
      en: 'It is recorded, and your manager will review it.',
    },
    onTime: { id: 'Tepat waktu', en: 'On time' },
    noClockIn: { id: 'Absen masuk Anda belum tercatat.', en: 'Your clock-in is not recorded yet.' },
    kept: { id: 'Absen tersimpan di perangkat', en: 'Saved on this device' },
    keptOffline: {
      id: 'Tidak perlu absen lagi. Absen ini dikirim otomatis saat ada sinyal. Buka aplikasi dalam 24 jam.',
      en: 'There is no need to clock again. It is sent when you have a signal, so open the app within 24 hours.',
    },
    keptBusy: {
      id: 'Tidak perlu absen lagi. Server sedang sibuk; absen ini segera dikirim ulang dengan jam yang sama.',
      en: 'There is no need to clock again. The server is busy, so it is being sent again with the same time.',
    },
    keptUnsure: {
      id: 'Server belum menjawab, dan perusahaan Anda tidak menerima absen tanpa sinyal. Jika ditolak, Anda bisa mengajukannya sebagai koreksi.',
      en: 'The server has not answered, and your company does not accept clocks made with no signal. If it is refused, you can send it as a correction.',
    },
    faceAdvice: {
      id: 'Absen belum tercatat. Cari tempat terang, lepas masker, dan pastikan hanya Anda yang terlihat.',
      en: 'Nothing was recorded. Find good light, take off any mask, and keep everyone else out of view.',
    },
    done: { id: 'Selesai', en: 'Done' },
  },
  kept: {
    waitingTitle: { id: 'Dikirim saat ada sinyal', en: 'To be sent when there is a signal' },
    refusedTitle: { id: 'Absen yang tidak tercatat', en: 'Clocks that were not recorded' },
    waiting: { id: 'Menunggu dikirim', en: 'Waiting to send' },
    refused: { id: 'Ditolak', en: 'Refused' },
    asCorrection: { id: 'Ajukan sebagai koreksi', en: 'Send as a correction' },
    reason: (why: string) => ({
      id: `Absen dari aplikasi tidak diterima: ${why}`,
      en: `The clock from the app was not accepted: ${why}`,
    }),
    discard: {
      title: { id: 'Buang absen ini?', en: 'Discard this clock?' },
      body: { id: 'Absen ini tidak akan dihitung sebagai kehadiran.', en: 'It will not count as attendance.' },
      action: { id: 'Buang', en: 'Discard' },
    },
  },
  consent: {
    title: { id: 'Selfie dan lokasi Anda', en: 'Your selfie and location' },
    headings: {
      data: { id: 'Yang disimpan', en: 'What is kept' },
      purpose: { id: 'Untuk apa', en: 'What it is for' },
      retention: { id: 'Berapa lama', en: 'For how long' },
      rights: { id: 'Hak Anda', en: 'Your rights' },
    },
    agree: { id: 'Saya setuju', en: 'I agree' },
    decline: { id: 'Saya tidak setuju', en: 'I do not agree' },
    declined: { id: 'Anda memilih tanpa selfie dan lokasi', en: 'You chose no selfie or location' },
    declinedHint: {
      id: 'Catat jam masuk dan pulang Anda lewat pengajuan koreksi.',
      en: 'Record your times in and out with a correction request.',
    },
    readAgain: { id: 'Ubah pilihan', en: 'Change my choice' },
    withdraw: {
      title: { id: 'Tarik persetujuan?', en: 'Withdraw your consent?' },
      body: {
        id: 'Foto dan koordinat absen Anda dihapus. Setelah itu kehadiran dicatat lewat pengajuan koreksi.',
        en: 'Your photos and clock coordinates are deleted. You then record attendance by correction requests.',
      },
      action: { id: 'Tarik persetujuan', en: 'Withdraw consent' },
    },
  },
} satisfies Texts;
