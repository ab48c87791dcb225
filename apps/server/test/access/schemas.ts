import { z } from 'zod';
import { TODAY } from '../support';

export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** What the OpenAPI file says of an operation's input. */
export const schemaOf = ({ input }) => z.toJSONSchema(input, { io: 'input', unrepresentable: 'any' });

/** The shapes that a value may take, each of one type. */
export function shapesOf(schema) {
  const choices = schema.anyOf ?? schema.oneOf;
  return choices ? choices.flatMap(shapesOf) : [schema.type].flat().map((type) => ({ ...schema, type }));
}

/** A shape's type, or the kind of text that it is. */
export function kindOf(shape): string {
  if (shape.enum || 'const' in shape) return 'choice';
  if (shape.propertyNames) return 'record';
  if (['uuid', 'date', 'date-time', 'binary'].includes(shape.format)) return shape.format;
  const takes = (text) => shape.pattern && new RegExp(shape.pattern).test(text);
  if (takes('2026-11-02T09:00:00Z')) return 'date-time';
  return takes('2026-11') ? 'period' : takes('09:00') ? 'time' : shape.type;
}

/** The parts of a shape, by the key of one such part. */
export function partsOf({ items, properties, propertyNames, additionalProperties }, value?): [string, object][] {
  if (items) return [['0', items]];
  if (!propertyNames) return Object.entries(properties ?? {});
  return [[Object.keys(value ?? {})[0] ?? sampleOf(propertyNames), additionalProperties]];
}

const samples = {
  choice: (shape) => shape.enum?.[0] ?? shape.const,
  uuid: () => UNKNOWN_ID,
  date: () => TODAY,
  'date-time': () => `${TODAY}T02:00:00Z`,
  period: () => TODAY.slice(0, 7),
  time: () => '09:00',
  string: ({ minLength = 1 }) => 'x'.repeat(minLength),
  integer: ({ minimum = 1, maximum }) => Math.min(Math.max(minimum, 1), maximum),
  number: (shape) => samples.integer(shape),
  boolean: () => false,
  null: () => null,
  array: ({ items, minItems = 1 }) => Array(minItems).fill(sampleOf(items)),
  record: () => ({}),
  object: ({ properties, required = [] }) =>
    Object.fromEntries(required.map((key) => [key, sampleOf(properties[key])])),
};

/** Stands in for an optional part that a case leaves out. */
export function sampleOf(schema) {
  const [shape] = shapesOf(schema);
  return samples[kindOf(shape)](shape);
}
