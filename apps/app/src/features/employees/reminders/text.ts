import { REMINDER_DAYS } from '@cloud-hr/contract/employees';
import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  title: { id: 'Akan berakhir', en: 'Expiring soon' },
  scope: { id: 'Kontrak, masa percobaan, dan dokumen', en: 'Contracts, probation and documents' },
  what: { id: 'Perihal', en: 'What' },
  endsOn: { id: 'Berakhir', en: 'Ends on' },
  none: {
    id: `Tidak ada yang berakhir dalam ${REMINDER_DAYS} hari ke depan`,
    en: `Nothing expires in the next ${REMINDER_DAYS} days`,
  },
} satisfies Texts;
