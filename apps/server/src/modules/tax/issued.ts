import { API_PREFIX } from '@cloud-hr/contract/core';
import type { SlipSet, TaxSlip } from '@cloud-hr/contract/tax';
import { monthOf } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import type { Scope } from '#pipeline';
import type { IssuedSlip } from './tables';

/** Within a set, each person has one slip for each object code. */
export interface SlipKey {
  employeeId: string;
  objectCode: string;
}

export const keyOfSlip = ({ employeeId, objectCode }: SlipKey): string => employeeId + objectCode;

// A hashed set of the few corrections. A look-up for each slip is quadratic just after a year's are issued.
export const isSuperseded = sql<boolean>`((tax_slips.employee_id, year, coalesce(month, 0), object_code, version + 1) in (
  select employee_id, year, coalesce(month, 0), object_code, version from tax_slips where version > 0))`;

export const latestSlips = ({ db }: Scope, { year, month }: SlipSet) =>
  db
    .selectFrom('taxSlips')
    .where('year', '=', year)
    .where('month', 'is not distinct from', month ?? null)
    .where(({ not }) => not(isSuperseded));

export function showSlip({ content, ...slip }: IssuedSlip & { superseded?: boolean }): TaxSlip {
  const months = { fromMonth: monthOf(content.from), toMonth: monthOf(content.to) };
  return {
    superseded: false,
    ...slip,
    ...content,
    ...months,
    totals: { ...content.totals },
    pdfUrl: `${API_PREFIX}/tax-slips/${slip.id}/pdf`,
  };
}
