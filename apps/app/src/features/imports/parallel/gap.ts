import { formatRupiah, type Rupiah } from '@cloud-hr/rules/money';

/** How much more ours is: `+Rp4.691`. */
export function formatGap({ theirs, ours }: { theirs: Rupiah | null; ours: Rupiah }): string {
  const gap = ours - (theirs ?? 0);
  return (gap > 0 ? '+' : '') + formatRupiah(gap);
}
