import type { Phrase } from '@cloud-hr/rules/text';

export interface Named {
  count: number;
  /** The first few. */
  names: string[];
}

export function listNames({ count, names }: Named): Phrase {
  const [first, more] = [names.join(', '), count - names.length];
  return more > 0 ? { id: `${first} dan ${more} lainnya`, en: `${first} and ${more} more` } : { id: first, en: first };
}
