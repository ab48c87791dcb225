import type { SheetReading, ValueQuestion } from '@cloud-hr/contract/imports';

/** What the user has said about how to read a file. */
export type Choices = Omit<SheetReading, 'fileId'>;

export const noChoices: Choices = { columns: [], answers: [] };

export function withColumn(choices: Choices, letter: string, field: string | null): Choices {
  return { ...choices, columns: [...choices.columns.filter((column) => column.letter !== letter), { letter, field }] };
}

export function withAnswer(choices: Choices, { field, text }: ValueQuestion, value: string | null): Choices {
  const others = choices.answers.filter((answer) => answer.field !== field || answer.text !== text);
  return { ...choices, answers: value === null ? others : [...others, { field, text, value }] };
}
