import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  title: { id: 'Kehadiran', en: 'Attendance' },
  days: { id: 'Rincian harian', en: 'Day by day' },
  noDays: { id: 'Belum ada kehadiran di bulan ini', en: 'No attendance in this month yet' },
  timesIn: (zone: string) => ({ id: `Semua jam dalam ${zone}`, en: `All times are ${zone}` }),
  worked: { id: 'Lama kerja', en: 'Time worked' },
  halfLeave: { id: 'Cuti setengah hari', en: 'Half a day of leave' },
  correctedBy: (name: string) => ({ id: `Dikoreksi oleh ${name}`, en: `Corrected by ${name}` }),
  correctionPending: { id: 'Koreksi menunggu persetujuan', en: 'A correction is waiting for approval' },
  seeRequest: { id: 'Lihat pengajuan', en: 'See the request' },
  notes: { id: 'Keterangan', en: 'Notes' },
  clocks: { id: 'Catatan absen', en: 'Clock records' },
  corrections: { id: 'Koreksi', en: 'Corrections' },
  thisCorrection: { id: 'koreksi ini', en: 'this correction' },
  removeEffect: {
    id: 'Hari itu kembali memakai jam yang tercatat sebelumnya.',
    en: 'The day goes back to the times it had before.',
  },
  legend: {
    success: { id: 'Hadir', en: 'Present' },
    warning: { id: 'Terlambat atau tidak lengkap', en: 'Late or incomplete' },
    danger: { id: 'Tidak hadir', en: 'Absent' },
    info: { id: 'Cuti atau dinas', en: 'Leave or trip' },
  },
  correction: {
    enter: { id: 'Koreksi kehadiran', en: 'Correct attendance' },
    send: { id: 'Kirim pengajuan', en: 'Send request' },
    hint: {
      id: 'Isi hanya jam yang perlu diubah. Catatan aslinya tetap tersimpan.',
      en: 'Fill in only the time that needs changing. The original record is kept.',
    },
    recordedAt: (time: string) => ({ id: `Tercatat ${time}`, en: `Recorded as ${time}` }),
    notRecorded: { id: 'Belum tercatat', en: 'Not recorded' },
    dateHint: {
      id: 'Untuk sif malam, pilih tanggal sif itu dimulai.',
      en: 'For a night shift, choose the date on which it starts.',
    },
  },
  evidence: {
    selfie: { id: 'Selfie', en: 'Selfie' },
    reference: { id: 'Foto acuan', en: 'Reference photo' },
    noReference: { id: 'Belum ada foto acuan', en: 'No reference photo yet' },
    erased: { id: 'Selfie dan koordinatnya sudah dihapus.', en: 'Its selfie and coordinates have been deleted.' },
    machine: { id: 'Dari mesin absen', en: 'From a machine' },
    place: { id: 'Lokasi', en: 'Place' },
    accuracy: { id: 'Akurasi GPS', en: 'GPS accuracy' },
    deviceTime: { id: 'Jam perangkat', en: "Device's time" },
    received: { id: 'Diterima server', en: 'Reached the server' },
    review: { id: 'Tinjauan', en: 'Review' },
  },
} satisfies Texts;
