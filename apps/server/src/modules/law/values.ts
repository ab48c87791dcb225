import { field, refuseIssues, saying } from '@cloud-hr/contract/core';
import { gridsOf, showFigure, type Figure, type Layout } from '@cloud-hr/contract/law';
import { unique } from '@cloud-hr/rules/lists';
import { joinWordings, type Phrase, type Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';

const text = {
  notAscending: { id: 'Harus lebih besar dari baris di atasnya.', en: 'Must be more than the line above.' },
  openTooEarly: { id: 'Hanya baris terakhir yang boleh tanpa batas.', en: 'Only the last line can have no limit.' },
  lastNotOpen: {
    id: 'Kosongkan batas baris terakhir agar setiap jumlah punya tarif.',
    en: 'Leave the last limit blank, so that every amount has a rate.',
  },
  firstNot: (min: number) => ({
    id: `Baris pertama harus mulai dari ${min}.`,
    en: `The first line must start at ${min}.`,
  }),
} satisfies Texts;

function figureSchema({ unit, options = [], blank, min = 0, max = 1e11 }: Figure): z.ZodType {
  if (unit === 'yesNo') return z.boolean();
  if (unit === 'text') return field.text(40);
  if (unit === 'choice') return z.enum(options.map((option) => option.value));
  const whole = z.int().min(min).max(max);
  return blank ? whole.nullable() : whole;
}

/** Steps give where each starts and bands where each ends. Neither may overlap, or leave an amount without a rate. */
function orderProblem({ unit, blank, min = 0 }: Figure, bounds: unknown[], index: number): Phrase | null {
  const [before, bound, isLast] = [bounds[index - 1], bounds[index], index === bounds.length - 1];
  if (typeof bound !== 'number') return isLast ? null : text.openTooEarly;
  if (typeof before === 'number' && bound <= before) return text.notAscending;
  if (!blank) return index === 0 && bound !== min ? text.firstNot(min) : null;
  return isLast && unit === 'rupiah' ? text.lastNotOpen : null;
}

function valueSchema({ shape, figures, keys = [] }: Layout): z.ZodType {
  const [first] = figures as [Figure];
  if (shape === 'single') return figureSchema(first);
  const line = z.object(Object.fromEntries(figures.map((figure) => [figure.key, figureSchema(figure)])));
  if (shape === 'object') return line;
  const key = z.enum(keys.map(({ value }) => value));
  if (shape === 'keyed') return z.partialRecord(key, line);
  const list = z
    .array(line)
    .min(1)
    .superRefine((lines, context) => {
      const bounds = lines.map((figuresOfLine) => figuresOfLine[first.key]);
      for (const index of bounds.keys()) {
        const problem = orderProblem(first, bounds, index);
        if (problem) context.addIssue({ code: 'custom', ...saying(problem, `${index}.${first.key}`) });
      }
    });
  return shape === 'list' ? list : z.record(key, list);
}

export function checkedValue(layout: Layout, value: unknown): unknown {
  const parsed = z.object({ value: valueSchema(layout) }).safeParse({ value }, { reportInput: true });
  if (!parsed.success) throw refuseIssues(parsed.error.issues);
  return parsed.data.value;
}

/** One amount or rate for each of many cases. Counts are never alike: one is of days, and the next of months. */
const isOneEach = ({ shape, figures }: Layout) =>
  shape === 'object' &&
  figures.length > 2 &&
  figures.every(({ unit }) => unit !== 'count' && unit === figures[0]?.unit);

/** A value of a few figures. A longer one has no brief form. */
export function briefValue(layout: Layout, value: unknown): Phrase | null {
  if (layout.shape === 'single') return describeValue(layout, value);
  if (layout.shape !== 'object' || isOneEach(layout)) return null;
  const values = value as Record<string, unknown>;
  return joinWordings(
    layout.figures.map((figure) => joinWordings([figure.label, showFigure(figure, values[figure.key])], ': ')),
    '\n',
  );
}

/** What a list of bands gives, or all the figures of a long object if they are alike. */
function comparableFigures(layout: Layout): Figure[] {
  if (layout.shape === 'list' || layout.shape === 'lists') return layout.figures.slice(-1);
  return isOneEach(layout) ? layout.figures : [];
}

export function rangeOfValue(layout: Layout, value: unknown): Phrase | null {
  const figures = comparableFigures(layout);
  const lines = gridsOf(layout, value).flatMap((grid) => grid.lines);
  const amounts = lines
    .flatMap(({ values }) => figures.map(({ key }) => values[key]))
    .filter((one) => typeof one === 'number');
  const [figure] = figures;
  if (!figure || amounts.length === 0) return null;
  const ends = unique([Math.min(...amounts), Math.max(...amounts)]).map((amount) => showFigure(figure, amount));
  return joinWordings([figure.unit === 'count' && figure.label, joinWordings(ends, ' – ')], ': ');
}

/** Every figure of a value, on one line. */
export function describeValue(layout: Layout, value: unknown): Phrase {
  const lines = gridsOf(layout, value).flatMap((grid) => [
    grid.label,
    ...grid.lines.map(({ label, values }) =>
      joinWordings([label, ...layout.figures.map((figure) => showFigure(figure, values[figure.key]))]),
    ),
  ]);
  return joinWordings(lines, '; ');
}
