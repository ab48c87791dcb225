import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  greeting: (name: string) => ({ id: `Halo, ${name}`, en: `Hello, ${name}` }),
  hasLeft: (company: string) => ({
    id: `Masa kerja Anda di ${company} telah berakhir. Slip gaji dan bukti potong Anda tetap tersedia di sini.`,
    en: `Your employment at ${company} has ended. Your payslips and tax slips are still here.`,
  }),
} satisfies Texts;
