import { z } from 'zod';
import { shippedLaw } from '../../../src/law';
import type { Rupiah } from '../../../src/money';

/** An example with no date of its own runs under the law as last confirmed. */
export const UNDATED = shippedLaw.thrTerms.confirmedOn;

export const date = z.iso.date();
export const amount = z.int().default(0);
export const workDaysPerWeek = z.literal([5, 6]).default(5);
export const pay = { baseSalary: amount, fixedAllowances: amount, variableAllowances: amount };

export function wageOf(input: { baseSalary: Rupiah; fixedAllowances: Rupiah }): Rupiah {
  return input.baseSalary + input.fixedAllowances;
}

export function runner<Shape extends z.ZodRawShape>(
  shape: Shape,
  run: (input: z.output<z.ZodObject<Shape, z.core.$strict>>) => Record<string, unknown>,
) {
  return (input: unknown) => run(z.strictObject(shape).parse(input));
}
