import { kindOf, partsOf, sampleOf, shapesOf, UNKNOWN_ID } from './schemas';
import { leavesOf, withValueAt, type Path } from './values';
import { Raw } from './wire';

export interface Mutation {
  label: string;
  path: Path;
  /** `malformed` must be refused. So must `mistyped`, except as text, which has no types. `extreme` may be valid. */
  sort: 'malformed' | 'mistyped' | 'extreme';
  apply(input: object): object;
}

const nested = (depth: number) => Array.from({ length: depth }).reduce((inner) => [inner], 'x');

/** Characters that mean something to SQL, JSON, XML, a spreadsheet, a header or a pattern, or that no font has. */
const AWKWARD = `=İ'"\\%_(*[{$1<&/..\r\n\t\u0001\u202e😀漢`;

const unstorable = ['a\0b'];
const hugeNumbers = [2 ** 53, 1e308, -1e308, new Raw('1e999')];

const numbers = ({ minimum, exclusiveMinimum, maximum }, step: number) => ({
  malformed: ['abc', ...hugeNumbers, maximum + 1, exclusiveMinimum ?? minimum - 1],
  extreme: [minimum ?? exclusiveMinimum + step, maximum],
});

const texts = (malformed: unknown[], extreme: unknown[]) => ({
  malformed: [...unstorable, ...malformed],
  mistyped: [42, true, 'a\ud800b'],
  extreme,
});

const renamed = (file: File, name: string) => new File([file], name, { type: file.type });
const refilled = (file: File, content) => new File([content], file.name, { type: file.type });

/** What to put in the place of a value of each kind. */
const replacements = {
  choice: (shape) => ({ malformed: [...unstorable, 'constructor', -1], extreme: shape.enum?.slice(0, 12) }),
  uuid: () => texts(['1', `${UNKNOWN_ID}0`, "' or ''='"], [UNKNOWN_ID]),
  date: () =>
    texts(['2026-02-30', '2026-13-01', '0000-01-01', '9999-12-31', '02/11/2026'], ['1900-01-01', '2099-12-31']),
  'date-time': () =>
    texts(
      ['2026-02-30T09:00:00Z', '2026-11-02T25:00:00Z', '2026-11-02T09:00:00+99:00'],
      // A machine whose clock was reset has its scan skipped, so that the rest of its batch is kept.
      ['0000-01-01T00:00:00Z', '1900-01-01T00:00:00+14:00', '2099-12-31T23:59:59-12:00'],
    ),
  period: () => texts(['2026-13', '2026-00', '0000-01', '9999-12'], ['1900-01', '2099-12']),
  time: () => texts(['24:00', '09:60', '9'], ['00:00', '23:59']),
  string: ({ maxLength = 100 }) => texts(['x'.repeat(maxLength + 1)], [AWKWARD.padEnd(maxLength, '漢'), '__proto__']),
  integer: (shape) => ({ ...numbers(shape, 1), mistyped: [1.5, true] }),
  number: (shape) => ({ ...numbers(shape, 1e-9), mistyped: [true] }),
  boolean: () => ({ malformed: ['abc', 2], extreme: [true, false] }),
  null: () => ({ extreme: [null] }),
  binary: (_, file: File) => ({
    malformed: ['abc'],
    extreme: [
      refilled(file, ''),
      refilled(file, file.slice(0, file.size >> 1)),
      refilled(file, AWKWARD),
      renamed(file, `\0${AWKWARD.repeat(50)}`),
    ],
  }),
  array: ({ items, maxItems }, [item = sampleOf(items)]) => ({
    mistyped: [42, { length: 1e9 }, Array(maxItems + 1).fill(0)],
    extreme: [[], [item, item], Array(Math.min(maxItems, 1000)).fill(item)],
  }),
  record: () => ({ malformed: ['abc', { 'a\0b': 1 }], extreme: [{}] }),
  object: () => ({ malformed: ['abc', 42] }),
};

function describe(value): string {
  if (value instanceof File) return `a file of ${value.size} bytes named ${describe(value.name)}`;
  return Array.isArray(value) ? `a list of ${value.length}` : JSON.stringify(value).slice(0, 40);
}

/** Whether a given list, object or file is of this shape, and not of another that the field may take. */
function fits(shape, given): boolean {
  if (typeof given !== 'object' || given === null || Array.isArray(given) !== (shape.type === 'array')) return false;
  return partsOf(shape, given).every(([key, part]) => !('const' in part) || part.const === given[key]);
}

/** `place` puts a value at `path`, making up whatever optional parts lead there. */
function mutationsAt(schema, given, path: Path, place: (input, value) => object): Mutation[] {
  const shapes = shapesOf(schema);
  // What is wrong for one shape can be right for another.
  const isAmbiguous = new Set(shapes.map(kindOf).filter((kind) => kind !== 'null')).size > 1;
  return shapes.flatMap((shape) => {
    const kind = kindOf(shape);
    const whole = fits(shape, given) ? given : sampleOf(shape);
    const { malformed = [], mistyped = [], extreme = [] } = replacements[kind](shape, whole);
    const news = extreme.filter((value) => value !== (given ?? schema.default));
    const own = Object.entries({ malformed: [...malformed, nested(300)], mistyped, extreme: news }).flatMap(
      ([sort, values]) =>
        values.map((value) => ({
          label: `${path.join('.')} = ${describe(value)}`,
          path,
          sort,
          apply: (input) => place(input, value),
        })),
    );
    const inner = partsOf(shape, whole).flatMap(([key, part]) =>
      mutationsAt(part, whole[key], [...path, key], (input, value) => place(input, withValueAt(whole, [key], value))),
    );
    return [...own, ...inner].map((mutation) => (isAmbiguous ? { ...mutation, sort: 'extreme' } : mutation));
  });
}

/** One end of a range alone is soon refused, so these move every value of a kind together. */
function jointMutations(valid): Mutation[] {
  const dated = leavesOf(valid).filter(({ value }) => /^\d{4}-\d\d(-\d\d)?$/.test(value));
  if (dated.length < 2) return [];
  return ['1900-01-01', '2099-12-31'].map((date) => ({
    label: `every date = ${date}`,
    path: [],
    sort: 'extreme',
    apply: (input) =>
      dated.reduce((changed, { path, value }) => withValueAt(changed, path, date.slice(0, value.length)), input),
  }));
}

/** Every way of spoiling or stretching a valid input, in the fields that it gives and in those that it leaves out. */
export function mutationsOf(schema, valid): Mutation[] {
  const single = shapesOf(schema)
    .flatMap((shape) => partsOf(shape))
    .flatMap(([key, part]) => mutationsAt(part, valid[key], [key], (input, value) => ({ ...input, [key]: value })));
  return [...single, ...jointMutations(valid)];
}
