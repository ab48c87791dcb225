import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  payrollSetup: { id: 'Pengaturan gaji', en: 'Payroll setup' },
  legalTables: { id: 'Tabel peraturan', en: 'Legal tables' },
  tabs: {
    components: { id: 'Komponen', en: 'Components' },
    builtIn: { id: 'Bawaan', en: 'Built in' },
    settings: { id: 'Aturan', en: 'Settings' },
    opening: { id: 'Saldo awal', en: 'Opening figures' },
  },
} satisfies Texts;
