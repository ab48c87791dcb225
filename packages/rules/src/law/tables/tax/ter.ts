import type { BasisPoints, Rupiah } from '../../../money';
import type { PtkpStatus } from '../../../taxpayer';
import type { LegalTable } from '../../dated';
import type { TaxBand } from './bands';

export type TerCategory = 'A' | 'B' | 'C';

export const terCategories: LegalTable<Record<PtkpStatus, TerCategory>> = {
  title: { id: 'Kategori TER menurut status PTKP', en: 'TER category by PTKP status' },
  confirmedOn: '2027-01-08',
  rows: [
    {
      from: '2024-01-01',
      to: null,
      value: { TK0: 'A', TK1: 'A', TK2: 'B', TK3: 'B', K0: 'A', K1: 'B', K2: 'B', K3: 'C' },
      source: 'PP 58/2023 Pasal 2(4)',
    },
  ],
};

export const terA: LegalTable<TaxBand[]> = {
  title: { id: 'TER bulanan kategori A', en: 'Monthly TER, category A' },
  confirmedOn: '2027-01-08',
  rows: [
    {
      from: '2024-01-01',
      to: null,
      value: [
        { upTo: 5_400_000, rate: 0 },
        { upTo: 5_650_000, rate: 25 },
        { upTo: 5_950_000, rate: 50 },
        { upTo: 6_300_000, rate: 75 },
        { upTo: 6_750_000, rate: 100 },
        { upTo: 7_500_000, rate: 125 },
        { upTo: 8_550_000, rate: 150 },
        { upTo: 9_650_000, rate: 175 },
        { upTo: 10_050_000, rate: 200 },
        { upTo: 10_350_000, rate: 225 },
        { upTo: 10_700_000, rate: 250 },
        { upTo: 11_050_000, rate: 300 },
        { upTo: 11_600_000, rate: 350 },
        { upTo: 12_500_000, rate: 400 },
        { upTo: 13_750_000, rate: 500 },
        { upTo: 15_100_000, rate: 600 },
        { upTo: 16_950_000, rate: 700 },
        { upTo: 19_750_000, rate: 800 },
        { upTo: 24_150_000, rate: 900 },
        { upTo: 26_450_000, rate: 1000 },
        { upTo: 28_000_000, rate: 1100 },
        { upTo: 30_050_000, rate: 1200 },
        { upTo: 32_400_000, rate: 1300 },
        { upTo: 35_400_000, rate: 1400 },
        { upTo: 39_100_000, rate: 1500 },
        { upTo: 43_850_000, rate: 1600 },
        { upTo: 47_800_000, rate: 1700 },
        { upTo: 51_400_000, rate: 1800 },
        { upTo: 56_300_000, rate: 1900 },
        { upTo: 62_200_000, rate: 2000 },
        { upTo: 68_600_000, rate: 2100 },
        { upTo: 77_500_000, rate: 2200 },
        { upTo: 89_000_000, rate: 2300 },
        { upTo: 103_000_000, rate: 2400 },
        { upTo: 125_000_000, rate: 2500 },
        { upTo: 157_000_000, rate: 2600 },
        { upTo: 206_000_000, rate: 2700 },
        { upTo: 337_000_000, rate: 2800 },
        { upTo: 454_000_000, rate: 2900 },
        { upTo: 550_000_000, rate: 3000 },
        { upTo: 695_000_000, rate: 3100 },
        { upTo: 910_000_000, rate: 3200 },
        { upTo: 1_400_000_000, rate: 3300 },
        { upTo: null, rate: 3400 },
      ],
      source: 'PP 58/2023 Lampiran A',
    },
  ],
};

export const terB: LegalTable<TaxBand[]> = {
  title: { id: 'TER bulanan kategori B', en: 'Monthly TER, category B' },
  confirmedOn: '2027-01-08',
  rows: [
    {
      from: '2024-01-01',
      to: null,
      value: [
        { upTo: 6_200_000, rate: 0 },
        { upTo: 6_500_000, rate: 25 },
        { upTo: 6_850_000, rate: 50 },
        { upTo: 7_300_000, rate: 75 },
        { upTo: 9_200_000, rate: 100 },
        { upTo: 10_750_000, rate: 150 },
        { upTo: 11_250_000, rate: 200 },
        { upTo: 11_600_000, rate: 250 },
        { upTo: 12_600_000, rate: 300 },
        { upTo: 13_600_000, rate: 400 },
        { upTo: 14_950_000, rate: 500 },
        { upTo: 16_400_000, rate: 600 },
        { upTo: 18_450_000, rate: 700 },
        { upTo: 21_850_000, rate: 800 },
        { upTo: 26_000_000, rate: 900 },
        { upTo: 27_700_000, rate: 1000 },
        { upTo: 29_350_000, rate: 1100 },
        { upTo: 31_450_000, rate: 1200 },
        { upTo: 33_950_000, rate: 1300 },
        { upTo: 37_100_000, rate: 1400 },
        { upTo: 41_100_000, rate: 1500 },
        { upTo: 45_800_000, rate: 1600 },
        { upTo: 49_500_000, rate: 1700 },
        { upTo: 53_800_000, rate: 1800 },
        { upTo: 58_500_000, rate: 1900 },
        { upTo: 64_000_000, rate: 2000 },
        { upTo: 71_000_000, rate: 2100 },
        { upTo: 80_000_000, rate: 2200 },
        { upTo: 93_000_000, rate: 2300 },
        { upTo: 109_000_000, rate: 2400 },
        { upTo: 129_000_000, rate: 2500 },
        { upTo: 163_000_000, rate: 2600 },
        { upTo: 211_000_000, rate: 2700 },
        { upTo: 374_000_000, rate: 2800 },
        { upTo: 459_000_000, rate: 2900 },
        { upTo: 555_000_000, rate: 3000 },
        { upTo: 704_000_000, rate: 3100 },
        { upTo: 957_000_000, rate: 3200 },
        { upTo: 1_405_000_000, rate: 3300 },
        { upTo: null, rate: 3400 },
      ],
      source: 'PP 58/2023 Lampiran B',
    },
  ],
};

export const terC: LegalTable<TaxBand[]> = {
  title: { id: 'TER bulanan kategori C', en: 'Monthly TER, category C' },
  confirmedOn: '2027-01-08',
  rows: [
    {
      from: '2024-01-01',
      to: null,
      value: [
        { upTo: 6_600_000, rate: 0 },
        { upTo: 6_950_000, rate: 25 },
        { upTo: 7_350_000, rate: 50 },
        { upTo: 7_800_000, rate: 75 },
        { upTo: 8_850_000, rate: 100 },
        { upTo: 9_800_000, rate: 125 },
        { upTo: 10_950_000, rate: 150 },
        { upTo: 11_200_000, rate: 175 },
        { upTo: 12_050_000, rate: 200 },
        { upTo: 12_950_000, rate: 300 },
        { upTo: 14_150_000, rate: 400 },
        { upTo: 15_550_000, rate: 500 },
        { upTo: 17_050_000, rate: 600 },
        { upTo: 19_500_000, rate: 700 },
        { upTo: 22_700_000, rate: 800 },
        { upTo: 26_600_000, rate: 900 },
        { upTo: 28_100_000, rate: 1000 },
        { upTo: 30_100_000, rate: 1100 },
        { upTo: 32_600_000, rate: 1200 },
        { upTo: 35_400_000, rate: 1300 },
        { upTo: 38_900_000, rate: 1400 },
        { upTo: 43_000_000, rate: 1500 },
        { upTo: 47_400_000, rate: 1600 },
        { upTo: 51_200_000, rate: 1700 },
        { upTo: 55_800_000, rate: 1800 },
        { upTo: 60_400_000, rate: 1900 },
        { upTo: 66_700_000, rate: 2000 },
        { upTo: 74_500_000, rate: 2100 },
        { upTo: 83_200_000, rate: 2200 },
        { upTo: 95_600_000, rate: 2300 },
        { upTo: 110_000_000, rate: 2400 },
        { upTo: 134_000_000, rate: 2500 },
        { upTo: 169_000_000, rate: 2600 },
        { upTo: 221_000_000, rate: 2700 },
        { upTo: 390_000_000, rate: 2800 },
        { upTo: 463_000_000, rate: 2900 },
        { upTo: 561_000_000, rate: 3000 },
        { upTo: 709_000_000, rate: 3100 },
        { upTo: 965_000_000, rate: 3200 },
        { upTo: 1_419_000_000, rate: 3300 },
        { upTo: null, rate: 3400 },
      ],
      source: 'PP 58/2023 Lampiran C',
    },
  ],
};

export const terDaily: LegalTable<TaxBand[]> = {
  title: { id: 'TER harian', en: 'Daily TER' },
  confirmedOn: '2027-01-08',
  rows: [
    {
      from: '2024-01-01',
      to: null,
      value: [
        { upTo: 450_000, rate: 0 },
        { upTo: null, rate: 50 },
      ],
      source: 'PP 58/2023 Lampiran D',
    },
  ],
};

/** A day's pay above `upTo` leaves the daily TER: Pasal 17 rates apply to its `deemed` share. */
export interface TerDailyLimit {
  upTo: Rupiah;
  deemed: BasisPoints;
}

export const terDailyLimit: LegalTable<TerDailyLimit> = {
  title: { id: 'Batas upah sehari untuk TER harian', en: 'Highest daily pay under the daily TER' },
  confirmedOn: '2027-01-08',
  rows: [
    {
      from: '2024-01-01',
      to: null,
      value: { upTo: 2_500_000, deemed: 5000 },
      source: 'PMK 168/2023 Pasal 12(2), 16(2)',
    },
  ],
};
