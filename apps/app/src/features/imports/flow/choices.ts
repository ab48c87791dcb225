import type { ImportPreview, SheetReading, ValueQuestion } from '@cloud-hr/contract/imports';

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

type Layout = Pick<ImportPreview, 'sheet' | 'sheets' | 'columns'>;

/** What holds for a corrected file however it is laid out. */
export const apartFromLayout = ({ answers, dateOrder }: Choices): Choices => ({ answers, dateOrder, columns: [] });

const headingsOf = ({ columns }: Layout) => columns.map(({ letter, title }) => letter + title).join();

function onlyColumnTitled({ columns }: Layout, title?: string) {
  const [column, another] = columns.filter((one) => one.title === title);
  return title && !another ? column : undefined;
}

/** The choices for a corrected file. A matched column is followed by its heading if it has moved. */
export function carriedOver(choices: Choices, before: Layout, after: Layout): Choices {
  const { sheet, headerRow, columns } = choices;
  const isUnmoved = headingsOf(before) === headingsOf(after);
  const found = before.columns.filter(({ title }) => onlyColumnTitled(after, title));
  const isSameSheet = sheet === undefined || before.sheets[before.sheet] === after.sheets[after.sheet];
  if (!isSameSheet || !(isUnmoved || found.length * 2 > before.columns.length)) return apartFromLayout(choices);

  const followed = columns.flatMap(({ letter, field }) => {
    const column = onlyColumnTitled(after, found.find((one) => one.letter === letter)?.title);
    return column && onlyColumnTitled(before, column.title) ? { letter: column.letter, field } : [];
  });
  return { ...apartFromLayout(choices), sheet, headerRow, columns: isUnmoved ? columns : followed };
}
