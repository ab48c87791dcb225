import type { BasisPoints } from '../../../money';
import type { LegalTable } from '../../dated';
import type { TaxBand } from './bands';

export const severanceTax: LegalTable<TaxBand[]> = {
  title: { id: 'Tarif PPh 21 final atas pesangon', en: 'Final tax on severance' },
  confirmedOn: '2027-01-08',
  rows: [
    {
      from: '2009-11-16',
      to: null,
      value: [
        { upTo: 50_000_000, rate: 0 },
        { upTo: 100_000_000, rate: 500 },
        { upTo: 500_000_000, rate: 1500 },
        { upTo: null, rate: 2500 },
      ],
      source: 'PP 68/2009 Pasal 4',
    },
  ],
};

export const pensionLumpSumTax: LegalTable<TaxBand[]> = {
  title: {
    id: 'Tarif PPh 21 final atas manfaat pensiun, THT, dan JHT sekaligus',
    en: 'Final tax on a pension, THT or JHT lump sum',
  },
  confirmedOn: '2027-01-08',
  rows: [
    {
      from: '2009-11-16',
      to: null,
      value: [
        { upTo: 50_000_000, rate: 0 },
        { upTo: null, rate: 500 },
      ],
      source: 'PP 68/2009 Pasal 5',
    },
  ],
};

export const finalTaxYears: LegalTable<number> = {
  title: {
    id: 'Jumlah tahun kalender cicilan pesangon dikenai pajak final',
    en: 'Calendar years in which severance instalments bear final tax',
  },
  confirmedOn: '2027-01-08',
  rows: [{ from: '2009-11-16', to: null, value: 2, source: 'PP 68/2009 Pasal 2(2), 6' }],
};

export const pph26Rate: LegalTable<BasisPoints> = {
  title: { id: 'Tarif PPh 26', en: 'PPh 26 rate' },
  confirmedOn: '2027-01-08',
  rows: [{ from: '2024-01-01', to: null, value: 2000, source: 'PMK 168/2023 Pasal 14(1)' }],
};
