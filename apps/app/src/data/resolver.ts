import { describeIssue } from '@cloud-hr/contract/core';
import type { Phrase } from '@cloud-hr/rules/text';
import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';

/** Gives each field its first problem. The stock `zodResolver` would bring all of zod into the web's first screen. */
export function resolverFor<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  say: (phrase: Phrase) => string,
): Resolver<Values> {
  return (values, _context, options) => {
    const { data, error } = schema.safeParse(values, { error: (issue) => say(describeIssue(issue)) });
    if (!error) return { values: data, errors: {} };
    const problems: Record<string, FieldError> = {};
    for (const { path, code, message } of error.issues) problems[path.join('.') || 'form'] ??= { type: code, message };
    return { values: {}, errors: toNestErrors(problems, options) };
  };
}
