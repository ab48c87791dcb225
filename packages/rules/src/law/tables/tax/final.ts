import type { BasisPoints } from '../../../money';
import type { LegalTable } from '../../dated';

export const pph26Rate: LegalTable<BasisPoints> = {
  title: { id: 'Tarif PPh 26', en: 'PPh 26 rate' },
  confirmedOn: '2027-01-08',
  rows: [{ from: '2024-01-01', to: null, value: 2000, source: 'PMK 168/2023 Pasal 14(1)' }],
};
