import { describeIssue } from '@cloud-hr/contract/core';
import type { Phrase } from '@cloud-hr/rules/text';
import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import { loadSchemaOf, type Checked } from './schemas';

export const NO_SCHEMA = 'noSchema';

/** Gives each field its first problem. The stock `zodResolver` would bring all of zod into the web's first screen. */
export function resolverFor<Values extends FieldValues>(
  op: Checked,
  say: (phrase: Phrase) => string,
): Resolver<Values> {
  return async (values, _context, options) => {
    const schema = await loadSchemaOf(op);
    if (!schema && !op.formSchema) return { values, errors: {} };
    // Only the schema can turn this form's values into the operation's input.
    if (!schema) return { values: {}, errors: toNestErrors({ [NO_SCHEMA]: { type: NO_SCHEMA } }, options) };
    const { data, error } = schema.safeParse(values, { error: (issue) => say(describeIssue(issue)) });
    if (!error) return { values: data as Values, errors: {} };
    const problems: Record<string, FieldError> = {};
    for (const { path, code, message } of error.issues) problems[path.join('.') || 'form'] ??= { type: code, message };
    return { values: {}, errors: toNestErrors(problems, options) };
  };
}
