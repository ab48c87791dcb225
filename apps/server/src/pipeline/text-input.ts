import { JsonSchemaCoercer, type JsonSchema } from '@orpc/json-schema';
import { ZodToJsonSchemaConverter } from '@orpc/zod/zod4';
import type { z } from 'zod';

const coercer = new JsonSchemaCoercer();

/** `ids=a&ids=b` is a list, and so `ids=a` must be one too. */
function withLists(schema: JsonSchema, input: unknown): unknown {
  if (typeof schema !== 'object' || typeof input !== 'object' || input === null) return input;
  const lists = Object.entries(input).flatMap(([name, value]) => {
    const property = schema.properties?.[name];
    return typeof value === 'string' && typeof property === 'object' && property.type === 'array'
      ? [[name, [value]]]
      : [];
  });
  return lists.length > 0 ? { ...input, ...Object.fromEntries(lists) } : input;
}

/** Gives text the types that a schema expects. The schema is read on first use, which keeps start-up short. */
export function textReader(expected: z.ZodType): (input: unknown) => unknown {
  let schema: JsonSchema | undefined;
  return (input) => {
    schema ??= new ZodToJsonSchemaConverter().convert(expected, { strategy: 'input' })[1];
    return coercer.coerce(schema, withLists(schema, input));
  };
}
