import { formatRupiah, type Rupiah } from '@cloud-hr/rules/money';
import { NO_VALUE } from '#ui';

export function formatChange(amount: Rupiah | null): string {
  return amount === null ? NO_VALUE : `${amount > 0 ? '+' : ''}${formatRupiah(amount)}`;
}
