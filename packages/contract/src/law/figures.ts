import { formatDecimal, formatRate, formatRupiah, HUNDRED_PERCENT } from '@cloud-hr/rules/money';
import { joinWordings, type Wording } from '@cloud-hr/rules/text';
import type { Figure, Layout } from './tables';

export function showFigure({ unit, options, blank }: Figure, value: unknown): Wording {
  if (value === null || value === undefined) return blank ?? '';
  if (unit === 'rupiah') return formatRupiah(Number(value));
  if (unit === 'percent') return formatRate(Number(value));
  if (unit === 'multiple') return joinWordings([formatDecimal(Number(value) / HUNDRED_PERCENT, 4), '×'], '');
  if (unit === 'yesNo') return value ? { id: 'Ya', en: 'Yes' } : { id: 'Tidak', en: 'No' };
  return options?.find((option) => option.value === value)?.label ?? String(value);
}

type Values = Record<string, unknown>;

/** Each `path` says where the part sits in the whole value. */
export interface Grid {
  label?: Wording;
  path: string[];
  lines: { label?: Wording; path: string[]; values: Values }[];
}

/** A value of any shape, as tables whose columns are the layout's figures. */
export function gridsOf({ shape, keys = [] }: Layout, value: unknown): Grid[] {
  const whole = value as Values;
  const listAt = (path: string[], list: unknown) => ({
    path,
    lines: (list as Values[]).map((values, index) => ({ path: [...path, String(index)], values })),
  });
  if (shape === 'list') return [listAt([], value)];
  if (shape === 'lists') return keys.map(({ value: key, label }) => ({ label, ...listAt([key], whole[key]) }));
  if (shape !== 'keyed')
    return [{ path: [], lines: [{ path: [], values: shape === 'single' ? { '': value } : whole }] }];
  const given = keys.filter((key) => whole[key.value]);
  return [
    { path: [], lines: given.map(({ value: key, label }) => ({ label, path: [key], values: whole[key] as Values })) },
  ];
}
