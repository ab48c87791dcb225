import { plural, type Phrase, type Texts } from '@cloud-hr/rules/text';

export const text = {
  today: { id: 'Kehadiran hari ini', en: "Today's attendance" },
  history: { id: 'Riwayat', en: 'History' },
  in: { id: 'Masuk', en: 'In' },
  out: { id: 'Pulang', en: 'Out' },
  inAt: (time: string) => ({ id: `Masuk ${time}`, en: `In at ${time}` }),
  outAt: (time: string) => ({ id: `Pulang ${time}`, en: `Out at ${time}` }),
  askCorrection: { id: 'Ajukan koreksi', en: 'Ask for a correction' },
  correctionSent: { id: 'Pengajuan koreksi terkirim', en: 'Your correction request was sent' },
  shift: { id: 'Jadwal', en: 'Shift' },
  noShift: { id: 'Tidak ada jadwal kerja', en: 'No shift' },
  lateBy: (duration: Phrase) => ({ id: `Terlambat ${duration.id}`, en: `${duration.en} late` }),
  earlyBy: (duration: Phrase) => ({ id: `Pulang ${duration.id} lebih awal`, en: `Left ${duration.en} early` }),
  leaveIn: {
    firstHalf: { id: 'Cuti di paruh awal', en: 'Leave in the first half' },
    secondHalf: { id: 'Cuti di paruh akhir', en: 'Leave in the second half' },
  },
  atWork: { id: 'Sudah masuk', en: 'Clocked in' },
  done: { id: 'Sudah pulang', en: 'Clocked out' },
  waiting: (count: number) => ({
    id: `${count} absen tersimpan di perangkat ini dan akan dikirim otomatis.`,
    en: `${plural(count, 'clock')} saved on this device will be sent automatically.`,
  }),
  refused: (count: number) => ({
    id: `${count} absen tidak tercatat. Buka layar Absen untuk melihat sebabnya.`,
    en: `${plural(count, 'clock')} could not be recorded. Open Clock to see why.`,
  }),
  fromSite: (distance: Phrase, site: string) => ({
    id: `${distance.id} dari ${site}`,
    en: `${distance.en} from ${site}`,
  }),
  fromHome: (distance: Phrase) => ({ id: `${distance.id} dari rumah`, en: `${distance.en} from home` }),
  recorded: { id: 'Yang tercatat', en: 'As clocked' },
} satisfies Texts;
