import { rowOutcomes, severities, type ImportPreview, type ImportProblem } from '@cloud-hr/contract/imports';
import { groupBy, unique } from '@cloud-hr/rules/lists';
import { say } from '@cloud-hr/rules/text';
import type { Planned } from './planning';
import { quote, type Finding } from './table';

const most = { samples: 3, questions: 30, problems: 50, examples: 5, rowsOfAnOutcome: 30 };

export const bySeverity = (a: Finding, b: Finding) =>
  severities.indexOf(a.severity) - severities.indexOf(b.severity) || (a.row ?? 0) - (b.row ?? 0);

function summarise(findings: Finding[]): ImportProblem[] {
  const alike = groupBy(
    findings.filter(({ severity }) => severity !== 'question').sort(bySeverity),
    ({ column, message }) => say(column ?? '', 'en') + message.en,
  );
  return [...alike.values()].slice(0, most.problems).flatMap((group) => {
    const examples = group.slice(0, most.examples).flatMap(({ row, value }) => (row === null ? [] : { row, value }));
    return group.slice(0, 1).map((first) => ({ ...first, count: group.length, examples }));
  });
}

export function previewOf({ fileName, sheets, table, plan, entries, counts }: Planned): ImportPreview {
  const questions = [...table.findings.questions.values()];
  const nextOpen = new Set(questions.filter(({ answer }) => answer === null).slice(0, most.questions));
  return {
    fileName,
    sheets,
    sheet: table.sheet.index,
    headerRow: table.sheet.header.row,
    dateOrder: table.dates.order,
    columns: table.columns.map(({ letter, title, values, field, doubt }) => ({
      letter,
      title,
      samples: unique(values.map(quote)).slice(0, most.samples),
      field: field?.key ?? null,
      doubt,
    })),
    fields: table.shape.fields.map(({ key, label }) => ({ value: key, label })),
    questions: questions.filter((question) => question.answer !== null || nextOpen.has(question)),
    problems: summarise(table.findings.all),
    notices: plan.notices ?? [],
    counts,
    rows: rowOutcomes
      .flatMap((outcome) => entries.get(outcome)?.slice(0, most.rowsOfAnOutcome) ?? [])
      .map(({ row, subject, outcome, changes }) => ({ row, subject, outcome, changes: changes() })),
    isReady: table.isReady,
  };
}
