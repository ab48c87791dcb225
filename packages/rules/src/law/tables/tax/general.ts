import type { BasisPoints, Rupiah } from '../../../money';
import type { LegalTable } from '../../dated';

export const nonEmployeeDeemed: LegalTable<BasisPoints> = {
  title: { id: 'Bagian imbalan bukan pegawai yang dikenai pajak', en: 'Taxed share of fees paid to non-employees' },
  confirmedOn: '2027-01-08',
  rows: [{ from: '2024-01-01', to: null, value: 5000, source: 'PMK 168/2023 Pasal 12(3), 16(3)' }],
};

export const noTaxIdMultiplier: LegalTable<BasisPoints> = {
  title: { id: 'Pengali tarif tanpa NPWP atau NIK yang valid', en: 'Rate multiplier without an NPWP or a valid NIK' },
  confirmedOn: '2027-01-08',
  rows: [{ from: '2009-01-01', to: null, value: 12_000, source: 'UU PPh Pasal 21(5a)' }],
};

export interface TaxRounding {
  /** PKP rounds down to a multiple of this. */
  pkpStep: Rupiah;
  rupiah: 'down' | 'halfUp';
}

/** PER-11/PJ/2025 dates from May, but its Pasal 130 keeps the older rule only up to December 2024. */
export const taxRounding: LegalTable<TaxRounding> = {
  title: { id: 'Pembulatan pajak', en: 'Tax rounding' },
  confirmedOn: '2027-01-08',
  rows: [
    {
      from: '2024-01-01',
      to: '2024-12-31',
      value: { pkpStep: 1000, rupiah: 'down' },
      source: 'PMK 168/2023 Pasal 8(4); PER-2/PJ/2024 Lampiran I huruf B',
    },
    {
      from: '2025-01-01',
      to: null,
      value: { pkpStep: 1000, rupiah: 'halfUp' },
      source: 'PMK 168/2023 Pasal 8(4); PER-11/PJ/2025 Pasal 129, 130',
    },
  ],
};
