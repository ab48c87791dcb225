import type { Severity, SheetReading, ValueQuestion } from '@cloud-hr/contract/imports';
import type { Phrase, Wording } from '@cloud-hr/rules/text';
import type { Field } from './fields';

export interface Finding {
  severity: Severity;
  /** Null for the whole file. */
  row: number | null;
  column: Wording | null;
  value: string;
  message: Phrase;
}

const questionKey = (field: string, text: string) => `${field} ${text.toLowerCase()}`;

/** All that is wrong with a file or must be asked about it, and the answers so far. */
export class Findings {
  readonly all: Finding[] = [];
  readonly questions = new Map<string, ValueQuestion>();
  private readonly answers: Map<string, string>;

  constructor(answers: SheetReading['answers']) {
    this.answers = new Map(answers.map(({ field, text, value }) => [questionKey(field, text), value]));
  }

  get blocksSaving(): boolean {
    return this.all.some(({ severity }) => severity !== 'warning');
  }

  aboutFile(severity: Severity, message: Phrase, column: Wording | null = null): void {
    this.all.push({ severity, row: null, column, value: '', message });
  }

  /** Counts one more row under the question, and gives its answer if it has one. */
  ask<Value>({ key, label, choices = [] }: Field<Value>, text: string, message: Phrase): Value | null {
    const id = questionKey(key, text);
    let question = this.questions.get(id);
    if (!question) {
      const answer = choices.find(({ value }) => value === this.answers.get(id))?.value ?? null;
      question = { field: key, label, text, rows: 0, message, choices, answer };
      this.questions.set(id, question);
    }
    question.rows++;
    return question.answer as Value | null;
  }
}
