import { refuseIssues, type Access, type Endpoint, type InputOf } from '@cloud-hr/contract/core';
import { useEffect, useState } from 'react';
import type { z } from 'zod';

export type Schemas = typeof import('@cloud-hr/contract/schemas');

export interface Checked extends Endpoint {
  formSchema?(schemas: Schemas): z.ZodType;
}

let loaded: Schemas | undefined;

/** Gives nothing if a browser cannot fetch them. Input then goes unchecked to the server, which has the same schemas. */
export async function loadSchemas(): Promise<Schemas | undefined> {
  return (loaded ??= await import('@cloud-hr/contract/schemas').catch(() => undefined));
}

export async function loadSchemaOf(op: Checked): Promise<z.ZodType | undefined> {
  const schemas = await loadSchemas();
  return schemas && (op.formSchema?.(schemas) ?? schemas.inputOf(op));
}

/** For a form whose fields differ from the operation's input. The schema turns the one into the other. */
export function withFormSchema<Needs extends Access, Output extends z.ZodType, Schema extends z.ZodType>(
  { name, route, access }: Endpoint<Needs, z.ZodType, Output>,
  formSchema: (schemas: Schemas) => Schema,
): Endpoint<Needs, Schema, Output> & Pick<Checked, 'formSchema'> {
  return { name, route, access, formSchema };
}

/** Refuses as the server would, before a large input such as a file is sent. */
export async function checkInput<Op extends Endpoint>(op: Op, input: InputOf<Op>): Promise<void> {
  const error = (await loadSchemaOf(op))?.safeParse(input, { reportInput: true }).error;
  if (error) throw refuseIssues(error.issues);
}

/** A form's values as an operation's input, or null until they make a valid one: for a live preview. */
export function useValidInput<Input extends z.ZodType>(
  op: Endpoint<Access, Input>,
  values: unknown,
): z.output<Input> | null {
  const [schemas, setSchemas] = useState(loaded);
  // With each change of the values, so that a fetch that failed is tried again.
  useEffect(() => {
    if (!schemas) void loadSchemas().then(setSchemas);
  }, [schemas, values]);
  return schemas?.inputOf(op).safeParse(values).data ?? null;
}
