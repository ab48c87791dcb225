import type { Phrase } from '../text';

/** Kept only because it picks the holiday before which THR is due. Permenaker 6/2016 Pasal 1, 5. */
export const religions = ['islam', 'protestan', 'katolik', 'hindu', 'buddha', 'konghucu', 'other'] as const;
export type Religion = (typeof religions)[number];

export const religionLabels: Record<Religion, Phrase> = {
  islam: { id: 'Islam', en: 'Islam' },
  protestan: { id: 'Kristen Protestan', en: 'Protestantism' },
  katolik: { id: 'Katolik', en: 'Catholicism' },
  hindu: { id: 'Hindu', en: 'Hinduism' },
  buddha: { id: 'Buddha', en: 'Buddhism' },
  konghucu: { id: 'Konghucu', en: 'Confucianism' },
  other: { id: 'Lainnya', en: 'Other' },
};
