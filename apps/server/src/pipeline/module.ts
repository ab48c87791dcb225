import type { Access, Operation, Operations, Refusal } from '@cloud-hr/contract/core';
import type { z } from 'zod';
import type { Listener } from './events';
import type { Job } from './jobs';
import type { AccountScope, PublicScope, Scope } from './scope';

type ScopeFor<Needs extends Access> = Needs extends 'public'
  ? PublicScope
  : Needs extends 'account'
    ? AccountScope
    : Scope;

type Handler<Op extends Operation> = (
  scope: ScopeFor<Op['access']>,
  input: z.output<Op['input']>,
) => Promise<z.input<Op['output']>> | z.input<Op['output']>;

export interface Endpoint {
  operation: Operation;
  handle(scope: PublicScope | Scope, input: unknown): unknown;
}

interface Extras {
  jobs?: Job<never>[];
  listeners?: Listener[];
  /** What to tell the user when the database refuses a write, by the name of the constraint. */
  constraints?: Record<string, () => Refusal>;
}

/** All that an area gives the server. */
export interface Module extends Extras {
  endpoints: Endpoint[];
}

/** Types some of an area's handlers from its contract. */
export function implement<Ops extends Operations, Name extends keyof Ops>(
  _operations: Ops,
  handlers: { [Key in Name]: Handler<Ops[Key]> },
): { [Key in Name]: Handler<Ops[Key]> } {
  return handlers;
}

/** Does not compile unless every operation of the area has its handler. */
export function defineModule<Ops extends Operations>(
  operations: Ops,
  handlers: { [Key in keyof Ops]: Handler<NoInfer<Ops[Key]>> },
  extras: Extras = {},
): Module {
  const endpoints = Object.entries(operations).map(([key, operation]) => ({ operation, handle: handlers[key] }));
  return { ...extras, endpoints: endpoints as Endpoint[] };
}
