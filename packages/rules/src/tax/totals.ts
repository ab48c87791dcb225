import { keysOf } from '../lists';
import type { TaxTotals } from './types';

export const noTaxTotals: Readonly<TaxTotals> = {
  gross: 0,
  oldAgeContributions: 0,
  zakat: 0,
  daysWorked: 0,
  grossUpAllowance: 0,
  tax: 0,
  dtp: 0,
};

export function addTaxTotals(a: TaxTotals, b: TaxTotals): TaxTotals {
  return {
    gross: a.gross + b.gross,
    oldAgeContributions: a.oldAgeContributions + b.oldAgeContributions,
    zakat: a.zakat + b.zakat,
    daysWorked: a.daysWorked + b.daysWorked,
    grossUpAllowance: a.grossUpAllowance + b.grossUpAllowance,
    tax: a.tax + b.tax,
    dtp: a.dtp + b.dtp,
  };
}

export function subtractTaxTotals(whole: TaxTotals, part: TaxTotals): TaxTotals {
  const rest = { ...noTaxTotals };
  for (const figure of keysOf(rest)) rest[figure] = whole[figure] - part[figure];
  return rest;
}
