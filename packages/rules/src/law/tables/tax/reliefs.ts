import type { Rupiah } from '../../../money';
import type { LegalTable } from '../../dated';

/** Pay at a limit still qualifies. */
export interface DtpLimits {
  perMonth: Rupiah;
  perDay: Rupiah;
}

/** An incentive: a month with no row has none. Whether its sector is covered is for the company to say. */
export const dtpLimits: LegalTable<DtpLimits> = {
  title: {
    id: 'Batas penghasilan PPh 21 ditanggung pemerintah (DTP)',
    en: 'Pay limits for tax borne by the government (DTP)',
  },
  confirmedOn: '2027-01-08',
  rows: [
    {
      from: '2025-01-01',
      to: '2025-12-31',
      value: { perMonth: 10_000_000, perDay: 500_000 },
      source: 'PMK 10/2025; PMK 72/2025',
    },
    {
      from: '2026-01-01',
      to: '2026-12-31',
      value: { perMonth: 10_000_000, perDay: 500_000 },
      source: 'PMK 105/2025 Pasal 4, 5',
    },
  ],
};

export interface NaturaLimits {
  mealVouchersPerMonth: Rupiah;
  housingPerMonth: Rupiah;
  giftsPerYear: Rupiah;
  sportPerYear: Rupiah;
}

export const naturaLimits: LegalTable<NaturaLimits> = {
  title: { id: 'Batas natura dan kenikmatan yang bebas pajak', en: 'Tax-free limits on benefits in kind' },
  confirmedOn: '2027-01-08',
  rows: [
    {
      from: '2023-07-01',
      to: null,
      value: {
        mealVouchersPerMonth: 2_000_000,
        housingPerMonth: 2_000_000,
        giftsPerYear: 3_000_000,
        sportPerYear: 1_500_000,
      },
      source: 'PMK 66/2023 Pasal 5(4), Lampiran A',
    },
  ],
};
