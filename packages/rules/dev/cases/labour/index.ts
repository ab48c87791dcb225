import { z } from 'zod';
import { keysOf } from '../../../src/lists';
import * as leaving from './leaving';
import * as monthly from './monthly';
import * as personal from './personal';

const runners = { ...monthly, ...leaving, ...personal };

const LabourCase = z.object({ kind: z.enum(keysOf(runners)), input: z.unknown() });

/** The figures that the product's rules give for a worked example. An unknown kind or input throws. */
export function runLabourCase(example: unknown): Record<string, unknown> {
  const { kind, input } = LabourCase.parse(example);
  return runners[kind](input);
}
