export const languages = ['id', 'en'] as const;
export type Language = (typeof languages)[number];

/** A whole sentence or label in every language, so a missing translation fails the type check. */
export type Phrase = Readonly<Record<Language, string>>;

/** A phrase, or text that reads the same in every language: a name, an amount. */
export type Wording = Phrase | string;

/** The shape of a text file: phrases, functions from facts to phrases, and groups of either. */
export interface Texts {
  readonly [key: string]: Phrase | ((...facts: never[]) => Phrase) | Texts;
}

export function say(wording: Wording, language: Language): string {
  return typeof wording === 'string' ? wording : wording[language];
}

export function inEachLanguage(write: (language: Language) => string): Phrase {
  return { id: write('id'), en: write('en') };
}

/** Sets independent facts side by side, skipping absent ones. Not for building sentences. */
export function joinWordings(parts: readonly (Wording | null | undefined | false)[], separator = ' · '): Phrase {
  const given = parts.filter((part): part is Wording => Boolean(part));
  return inEachLanguage((language) => given.map((part) => say(part, language)).join(separator));
}

/** English only, as Indonesian has no plural: `1 day`, `3 days`. */
export function plural(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}
