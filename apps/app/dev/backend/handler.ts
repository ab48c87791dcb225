import type { Operation, OutputOf } from '@cloud-hr/contract/core';
import type { Instant, LocalDate } from '@cloud-hr/rules/time';
import type { z } from 'zod';
import type { Colleague } from './people';

export interface Visit {
  me: Colleague;
  now: Instant;
  today: LocalDate;
}

export type Handler = [name: string, { op: Operation; handle(input: never, visit: Visit): unknown }];

export function on<Op extends Operation>(
  op: Op,
  handle: (input: z.output<Op['input']>, visit: Visit) => OutputOf<Op>,
): Handler {
  return [op.name, { op, handle }];
}

export const wholePage = <Item>(items: Item[]) => ({ items, total: items.length, nextOffset: null });
