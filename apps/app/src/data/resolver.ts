import { describeIssue, type Endpoint } from '@cloud-hr/contract/core';
import type { Phrase } from '@cloud-hr/rules/text';
import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import { loadSchemaOf } from './schemas';

/** Gives each field its first problem. The stock `zodResolver` would bring all of zod into the web's first screen. */
export function resolverFor<Values extends FieldValues>(
  op: Endpoint,
  say: (phrase: Phrase) => string,
): Resolver<Values> {
  return async (values, _context, options) => {
    const schema = await loadSchemaOf(op);
    if (!schema) return { values, errors: {} };
    const { data, error } = schema.safeParse(values, { error: (issue) => say(describeIssue(issue)) });
    if (!error) return { values: data as Values, errors: {} };
    const problems: Record<string, FieldError> = {};
    for (const { path, code, message } of error.issues) problems[path.join('.') || 'form'] ??= { type: code, message };
    return { values: {}, errors: toNestErrors(problems, options) };
  };
}
