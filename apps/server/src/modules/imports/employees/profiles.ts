import type { BpjsEnrolment } from '@cloud-hr/contract/employees';
import { textOf } from '@cloud-hr/rules/cells';
import { keysOf } from '@cloud-hr/rules/lists';
import { isDeepStrictEqual } from 'node:util';
import type { Field, Row } from '../table';
import { job, profile } from './fields';
import { lostItsZero } from './formats';
import { fullNameIn } from './identities';
import type { OnRecord } from './records';
import { text } from './text';

export type Profile = Partial<Pick<OnRecord, keyof typeof profile>>;

const profileKeys = keysOf(profile);

/** How many digits an account has at the four banks that pay most salaries. */
const usualDigits: Record<string, number> = { CENAIDJA: 10, BNINIDJA: 10, BMRIIDJA: 13, BRINIDJA: 15 };

function valueIn(row: Row, field: Field, held: unknown): unknown {
  if (!row.has(field)) return null;
  if (field === profile.fullName && row.has(job.lastName)) return fullNameIn(row);
  // What is already on record is not questioned again, so that an export always imports.
  if (typeof held === 'string' && textOf(held) === textOf(row.cell(field))) return held;
  if (field === profile.email && !/[@.]/.test(textOf(row.cell(field)))) return row.warn(field, text.notEmail);
  if (field === profile.npwp && /^[0. -]+$/.test(textOf(row.cell(field)))) return null;
  return row.get(field);
}

/** The sheet only says which programmes, so those already joined keep their months. */
const keepingMonths = (given: BpjsEnrolment, held: BpjsEnrolment = {}): BpjsEnrolment =>
  Object.fromEntries(keysOf(given).map((programme) => [programme, held[programme] ?? given[programme]]));

function checkBankAccount(row: Row, values: Profile, record: OnRecord | null): void {
  if (!values.bankAccount) {
    if (!record?.bankAccount) delete values.bankBic;
    return;
  }
  if (!record?.bankBic && !row.has(profile.bankBic)) values.bankBic = row.need(profile.bankBic);
  const digits = usualDigits[values.bankBic ?? record?.bankBic ?? ''];
  if (digits ? values.bankAccount.length < digits : typeof row.cell(profile.bankAccount) === 'number')
    row.warn(profile.bankAccount, text.accountZerosLost);
}

/** The row's values that differ from the record. A blank cell changes nothing. */
export function profileIn(row: Row, record: OnRecord | null): Profile {
  const differing: Record<string, unknown> = {};
  for (const key of profileKeys) {
    const read = valueIn(row, profile[key], record?.[key]);
    const value = read && key === 'bpjsEnrolment' ? keepingMonths(read, record?.bpjsEnrolment) : read;
    if (value !== null && !(record && isDeepStrictEqual(value, record[key]))) differing[key] = value;
  }
  const values: Profile = differing;
  checkBankAccount(row, values, record);
  for (const field of [profile.phone, profile.emergencyPhone])
    if (values[field.key] && lostItsZero(row.cell(field))) row.warn(field, text.phoneZeroLost);
  return values;
}
