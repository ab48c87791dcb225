import type { BasisPoints, Rupiah } from '../../../money';
import type { PtkpStatus } from '../../../taxpayer';
import type { LegalTable } from '../../dated';
import type { TaxBand } from './bands';

export const ptkp: LegalTable<Record<PtkpStatus, Rupiah>> = {
  title: { id: 'Penghasilan Tidak Kena Pajak (PTKP)', en: 'Yearly tax-free amount (PTKP)' },
  confirmedOn: '2027-01-08',
  rows: [
    {
      from: '2016-01-01',
      to: null,
      value: {
        TK0: 54_000_000,
        TK1: 58_500_000,
        TK2: 63_000_000,
        TK3: 67_500_000,
        K0: 58_500_000,
        K1: 63_000_000,
        K2: 67_500_000,
        K3: 72_000_000,
      },
      source: 'UU PPh Pasal 7(1); PMK 101/PMK.010/2016',
    },
  ],
};

export const pasal17: LegalTable<TaxBand[]> = {
  title: { id: 'Tarif Pasal 17', en: 'Pasal 17 rates' },
  confirmedOn: '2027-01-08',
  rows: [
    {
      from: '2022-01-01',
      to: null,
      value: [
        { upTo: 60_000_000, rate: 500 },
        { upTo: 250_000_000, rate: 1500 },
        { upTo: 500_000_000, rate: 2500 },
        { upTo: 5_000_000_000, rate: 3000 },
        { upTo: null, rate: 3500 },
      ],
      source: 'UU PPh Pasal 17(1)a jo. UU 7/2021',
    },
  ],
};

export interface StandardCost {
  rate: BasisPoints;
  capPerMonth: Rupiah;
}

export const biayaJabatan: LegalTable<StandardCost> = {
  title: { id: 'Biaya jabatan', en: 'Occupational cost (biaya jabatan)' },
  confirmedOn: '2027-01-08',
  rows: [
    { from: '2024-01-01', to: null, value: { rate: 500, capPerMonth: 500_000 }, source: 'PMK 168/2023 Pasal 10(2)' },
  ],
};

export const biayaPensiun: LegalTable<StandardCost> = {
  title: { id: 'Biaya pensiun', en: 'Pension cost (biaya pensiun)' },
  confirmedOn: '2027-01-08',
  rows: [
    { from: '2024-01-01', to: null, value: { rate: 500, capPerMonth: 200_000 }, source: 'PMK 168/2023 Pasal 11(2)' },
  ],
};
