import type { Phrase } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { shown } from './fields';

/** The body of every error reply. */
export const RefusalBody = z.object({
  code: z.string().meta({ examples: ['leave.overQuota'] }),
  status: z.int(),
  message: shown.phrase,
  facts: z.record(z.string(), z.unknown()),
  /** The inputs at fault, each named by its dotted path. */
  problems: z.array(z.object({ field: z.string(), message: shown.phrase })),
});
export type RefusalBody = z.infer<typeof RefusalBody>;

/** An expected "no": a code for programs, with the facts behind it and a sentence for people. */
export class Refusal extends Error {
  constructor(readonly body: RefusalBody) {
    const problems = body.problems.map(({ field, message }) => ` [${field}: ${message.en}]`);
    super(`${body.code}: ${body.message.en}${problems.join('')}`);
  }

  get code(): string {
    return this.body.code;
  }
}

interface RefusalOptions {
  /** 422 unless stated. */
  status?: number;
  /** The input that a form shows the message under. */
  field?: string;
}

export type RefusalKind<Facts> = ((facts: Facts) => Refusal) & { matches(error: unknown): error is Refusal };

/** Declares a refusal. Throw what it returns: `throw overQuota({ requested: 3, remaining: 2 })`. */
export function refusal<Facts extends object | void = void>(
  code: string,
  wording: Phrase | ((facts: Facts) => Phrase),
  { status = 422, field }: RefusalOptions = {},
): RefusalKind<Facts> {
  const create = (facts: Facts) => {
    const message = typeof wording === 'function' ? wording(facts) : wording;
    const problems = field ? [{ field, message }] : [];
    return new Refusal({ code, status, message, facts: { ...(facts as object) }, problems });
  };
  const matches = (error: unknown): error is Refusal => error instanceof Refusal && error.code === code;
  return Object.assign(create, { matches });
}
