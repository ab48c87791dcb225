import { allOperations } from '@cloud-hr/contract';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { kindOf, partsOf, schemaOf, shapesOf } from './schemas';

const isWithin = (limit) => Math.abs(limit) < Number.MAX_SAFE_INTEGER;

function isBounded(shape): boolean {
  switch (kindOf(shape)) {
    case 'string':
    case 'date-time':
      return isWithin(shape.maxLength);
    case 'integer':
    case 'number':
      return isWithin(shape.maximum ?? shape.exclusiveMaximum) && isWithin(shape.minimum ?? shape.exclusiveMinimum);
    case 'array':
      return isWithin(shape.maxItems);
    case 'record':
      return isBounded(shape.propertyNames) && isWithin(shape.maxProperties ?? shape.propertyNames.enum?.length);
    case 'object':
      return !shape.additionalProperties;
    default:
      return shape.type !== undefined;
  }
}

const unboundedIn = (schema, path: string): string[] =>
  shapesOf(schema).flatMap((shape) => [
    ...(isBounded(shape) ? [] : [path]),
    ...partsOf(shape).flatMap(([key, part]) => unboundedIn(part, `${path}.${key}`)),
  ]);

test('every text, number, list and record of every input states its maximum', () => {
  expect(allOperations.flatMap((operation) => unboundedIn(schemaOf(operation), operation.name))).toEqual([]);
});

test('a missing maximum is found at any depth', () => {
  const row = z.object({ name: z.string().nullable(), age: z.int().min(0), extra: z.unknown(), sex: z.enum(['F']) });
  expect(unboundedIn(schemaOf({ input: z.array(row) }), 'rows')).toEqual([
    'rows',
    'rows.0.name',
    'rows.0.age',
    'rows.0.extra',
  ]);
});
