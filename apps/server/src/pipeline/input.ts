import { refusals, refuseIssues, type Operation } from '@cloud-hr/contract/core';
import { z } from 'zod';

/** Wording a fault in each of millions of values would take minutes and gigabytes. */
const MAX_EXPLAINED_VALUES = 50_000;

function isVast(input: unknown): boolean {
  const values = [input];
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    const inner = Array.isArray(value) ? value : Object.values(value);
    if (values.length + inner.length > MAX_EXPLAINED_VALUES) return true;
    for (const one of inner) values.push(one);
  }
  return false;
}

export function readInput(operation: Operation, given: unknown): unknown {
  // `validate` stops at the first fault.
  if (isVast(given) && !z.validate(operation.input, given)) throw refusals.invalidInput();
  const parsed = operation.input.safeParse(given ?? {}, { reportInput: true });
  if (!parsed.success) throw refuseIssues(parsed.error.issues);
  return parsed.data;
}
