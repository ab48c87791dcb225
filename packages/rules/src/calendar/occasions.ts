import type { Phrase } from '../text';
import type { Religion } from '../worker';

export const occasionNames = {
  tahunBaru: { id: 'Tahun Baru Masehi', en: "New Year's Day" },
  israMikraj: { id: 'Isra Mikraj', en: "Isra' and Mi'raj" },
  imlek: { id: 'Tahun Baru Imlek', en: 'Lunar New Year' },
  nyepi: { id: 'Hari Suci Nyepi', en: 'Day of Silence' },
  idulFitri: { id: 'Idul Fitri', en: 'Eid al-Fitr' },
  idulFitriKedua: { id: 'Idul Fitri (hari kedua)', en: 'Eid al-Fitr (second day)' },
  wafatYesus: { id: 'Wafat Yesus Kristus', en: 'Good Friday' },
  paskah: { id: 'Kebangkitan Yesus Kristus (Paskah)', en: 'Easter Sunday' },
  hariBuruh: { id: 'Hari Buruh Internasional', en: 'International Labour Day' },
  waisak: { id: 'Hari Raya Waisak', en: 'Vesak Day' },
  kenaikanYesus: { id: 'Kenaikan Yesus Kristus', en: 'Ascension Day' },
  pancasila: { id: 'Hari Lahir Pancasila', en: 'Pancasila Day' },
  idulAdha: { id: 'Idul Adha', en: 'Eid al-Adha' },
  muharam: { id: 'Tahun Baru Islam (1 Muharam)', en: 'Islamic New Year' },
  kemerdekaan: { id: 'Proklamasi Kemerdekaan', en: 'Independence Day' },
  maulid: { id: 'Maulid Nabi Muhammad', en: "Prophet's Birthday" },
  natal: { id: 'Kelahiran Yesus Kristus (Natal)', en: 'Christmas Day' },
} satisfies Record<string, Phrase>;

/** What a national holiday or a cuti bersama marks. */
export type Occasion = keyof typeof occasionNames;

/** Permenaker 6/2016 Pasal 1 and 5. */
export const thrReligions: Partial<Record<Occasion, readonly Religion[]>> = {
  imlek: ['konghucu'],
  nyepi: ['hindu'],
  idulFitri: ['islam'],
  waisak: ['buddha'],
  natal: ['katolik', 'protestan'],
};
