import {
  describeChanges,
  importKindLabels,
  imports,
  reportLabels as labels,
  rowOutcomeLabels,
  severityLabels,
} from '@cloud-hr/contract/imports';
import { joinWordings, type Phrase } from '@cloud-hr/rules/text';
import { FOREVER } from '@cloud-hr/rules/time';
import { employedDuring, visibleTo } from '#modules/employees';
import { implement, type Scope } from '#pipeline';
import { mapYielding } from '#platform/yielding';
import { admitTo, rehearseImport, type Planned } from './planning';
import { bySeverity } from './preview';
import { text } from './text';
import { writeWorded, type WordedSheet } from './worded-sheet';

/** Past this a report is CSV, which takes a fraction of the memory. */
const MOST_XLSX_ROWS = 100_000;

/** Blank, but set as text, or Excel would cut the NIK and drop the zeros that are typed into them. */
const ROWS_TO_FILL = 500;

const reportColumns = (...others: Phrase[]): WordedSheet['columns'] => [
  { label: labels.row, kind: 'number' },
  ...others.map((label) => ({ label, kind: 'text' as const })),
];

const reports = {
  problems: async ({ table }: Planned) => ({
    columns: reportColumns(labels.column, labels.value, labels.outcome, labels.problem),
    rows: await mapYielding(table.findings.all.toSorted(bySeverity), ({ row, column, value, severity, message }) => [
      row,
      column,
      value,
      severityLabels[severity],
      message,
    ]),
  }),
  changes: async ({ entries }: Planned) => ({
    columns: reportColumns(labels.subject, labels.outcome, labels.changes),
    rows: await mapYielding(
      [...entries.values()].flat().sort((a, b) => a.row - b.row),
      ({ row, subject, outcome, changes }) => [row, subject, rowOutcomeLabels[outcome], describeChanges(changes())],
    ),
  }),
};

async function currentPeople(scope: Scope) {
  const people = await scope.db
    .selectFrom('employees')
    .select(['number', 'fullName'])
    .where(visibleTo(scope, 'job', 'id'))
    .where(employedDuring({ from: scope.today, to: FOREVER }))
    .orderBy('number')
    .execute();
  return people.map(({ number, fullName }) => [number, fullName]);
}

export const downloadHandlers = implement(imports, {
  async downloadTemplate(scope, { kind, language, ...terms }) {
    const { fields, templateFields = fields } = await admitTo(scope, kind)(scope, terms);
    const columns = templateFields.filter(({ example }) => example !== undefined);
    const forNewPeople = Array.from({ length: kind === 'employees' ? ROWS_TO_FILL : 0 }, () =>
      columns.map((column) => (column.kind === 'text' ? '' : null)),
    );
    const rows = [
      columns.map(({ example = null }) => example),
      ...(kind === 'employees' || kind === 'scans' ? forNewPeople : await currentPeople(scope)),
    ];
    return writeWorded(scope, language, {
      title: joinWordings([text.template, importKindLabels[kind]], ' - '),
      format: 'xlsx',
      columns,
      rows,
    });
  },

  async downloadReport(scope, request) {
    const { kind, report, language } = request;
    const sheet = await reports[report](await rehearseImport(scope, request));
    const title = joinWordings([text.reports[report], importKindLabels[kind]], ' - ');
    return writeWorded(scope, language, {
      ...sheet,
      title,
      format: sheet.rows.length > MOST_XLSX_ROWS ? 'csv' : 'xlsx',
    });
  },
});
