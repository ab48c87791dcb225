import type { Phrase } from '../text';
import type { BasisPoints, Rupiah } from './units';

// Written out because phones take Intl's locale data from their own system, and it differs between them.

/** `5.173.000` */
export function groupDigits(whole: number | string): string {
  return String(whole).replace(/\B(?=(\d{3})+$)/g, '.');
}

/** `Rp5.173.000`, in both languages. */
export function formatRupiah(amount: Rupiah): string {
  return `${amount < 0 ? '-' : ''}Rp${groupDigits(Math.abs(amount))}`;
}

/** `1,5` in Indonesian and `1.5` in English, without trailing zeros. */
export function formatDecimal(value: number, places = 2): Phrase {
  const en = String(Number(value.toFixed(places)));
  return { id: en.replace('.', ','), en };
}

/** `2,5%` */
export function formatRate(rate: BasisPoints): Phrase {
  const { id, en } = formatDecimal(rate / 100);
  return { id: `${id}%`, en: `${en}%` };
}
