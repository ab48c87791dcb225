import { Refusal, refusals } from '@cloud-hr/contract/core';
import type { Phrase } from '@cloud-hr/rules/text';
import type { Failure } from '#ui';

const unreachable: Phrase = {
  id: 'Server tidak dapat dihubungi. Periksa koneksi Anda.',
  en: 'The server cannot be reached. Check your connection.',
};

export function failureOf(error: unknown, whenUnreachable = unreachable): Failure {
  if (!(error instanceof Refusal)) return { message: whenUnreachable, isPassing: true };
  const { message, problems, status } = error.body;
  return { message: problems[0]?.message ?? message, isPassing: status >= 500 || refusals.collided.matches(error) };
}
