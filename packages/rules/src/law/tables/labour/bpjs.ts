import type { Rupiah } from '../../../money';
import type { LegalTable } from '../../dated';

export const jpWageCap: LegalTable<Rupiah> = {
  title: { id: 'Batas upah Jaminan Pensiun', en: 'JP wage cap' },
  confirmedOn: '2027-01-08',
  rows: [
    { from: '2022-03-01', to: '2023-02-28', value: 9_077_600, source: 'Surat BPJS Ketenagakerjaan B/77/022023' },
    { from: '2023-03-01', to: '2024-02-29', value: 9_559_600, source: 'Surat BPJS Ketenagakerjaan B/77/022023' },
    { from: '2024-03-01', to: '2025-02-28', value: 10_042_300, source: 'Surat BPJS Ketenagakerjaan B/1387/022024' },
    { from: '2025-03-01', to: '2026-02-28', value: 10_547_400, source: 'Surat BPJS Ketenagakerjaan B/726/022025' },
    { from: '2026-03-01', to: '2027-02-28', value: 11_086_300, source: 'Surat BPJS Ketenagakerjaan B/1226/022026' },
  ],
};
