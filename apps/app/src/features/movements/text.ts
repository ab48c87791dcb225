import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  hidden: {
    id: 'Gaji dan alasan berhenti hanya terlihat oleh Admin HR dan Admin Payroll.',
    en: 'Pay and reasons for leaving are shown only to HR and Payroll Admins.',
  },
} satisfies Texts;
