import type { Rupiah } from '@cloud-hr/rules/money';
import type { LocalDate, LocalTime } from '@cloud-hr/rules/time';
import type { SheetValue } from '#platform/sheets';
import type { Transfer } from '../tables';

export interface Order {
  company: string;
  debitAccount: string | null;
  date: LocalDate;
  made: { date: LocalDate; time: LocalTime };
  /** At most 18 characters. */
  remark: string;
  total: Rupiah;
  transfers: Transfer[];
}

export type Destination = Pick<Transfer, 'bic' | 'account'>;

export interface BankLayout {
  /** The bank that takes the file. */
  bic: string | null;
  /** The name of a workbook's sheet. Without one, the file is comma-separated text with no quoting. */
  sheet?: string;
  maxRows?: number;
  /** Transfers within the bank and to others go in separate files. */
  separatesOtherBanks?: boolean;
  reaches(destination: Destination): boolean;
  rows(order: Order): SheetValue[][];
}

export const hasAccount = ({ bic, account }: Destination): boolean => Boolean(bic && account);

export const compactDate = (date: LocalDate): string => date.replaceAll('-', '');

/** Banks take unaccented letters and little else. Nothing that is left can end a field or start a formula. */
export function bankText(text: string, maxLength: number): string {
  const plain = text.normalize('NFKD').replace(/[\p{M}'’]/gu, '');
  return plain
    .replace(/[^A-Za-z0-9.]+/g, ' ')
    .trim()
    .slice(0, maxLength)
    .trim();
}

/** A row of `length` fields, of which those given are numbered from one. */
export function fields(length: number, given: Record<number, SheetValue | undefined>): SheetValue[] {
  return Array.from({ length }, (_, index) => given[index + 1] ?? null);
}
