import { say, type Texts, type Wording } from '@cloud-hr/rules/text';

export const text = {
  was: (value: Wording) => ({ id: `Sebelumnya ${say(value, 'id')}`, en: `Was ${say(value, 'en')}` }),
  hidden: {
    id: 'Gaji dan alasan berhenti hanya terlihat oleh Admin HR dan Admin Payroll.',
    en: 'Pay and reasons for leaving are shown only to HR and Payroll Admins.',
  },
} satisfies Texts;
