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
import { admitTo, rehearseImport, type Planned } from './planning';
import { bySeverity } from './preview';
import { text } from './text';
import { writeWorded, type WordedSheet } from './worded-sheet';

/** Past this a report is CSV, which takes a fraction of the memory. */
const MOST_XLSX_ROWS = 100_000;

const reportColumns = (...others: Phrase[]): WordedSheet['columns'] => [
  { label: labels.row, kind: 'number' },
  ...others.map((label) => ({ label, kind: 'text' as const })),
];

const reports = {
  problems: ({ table }: Planned) => ({
    columns: reportColumns(labels.column, labels.value, labels.outcome, labels.problem),
    rows: table.findings.all
      .toSorted(bySeverity)
      .map(({ row, column, value, severity, message }) => [row, column, value, severityLabels[severity], message]),
  }),
  changes: ({ entries }: Planned) => ({
    columns: reportColumns(labels.subject, labels.outcome, labels.changes),
    rows: [...entries.values()]
      .flat()
      .sort((a, b) => a.row - b.row)
      .map(({ row, subject, outcome, changes }) => [
        row,
        subject,
        rowOutcomeLabels[outcome],
        describeChanges(changes()),
      ]),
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
    const rows = [
      columns.map(({ example = null }) => example),
      ...(kind === 'employees' || kind === 'scans' ? [] : await currentPeople(scope)),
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
    const sheet = reports[report](await rehearseImport(scope, request));
    const title = joinWordings([text.reports[report], importKindLabels[kind]], ' - ');
    return writeWorded(scope, language, {
      ...sheet,
      title,
      format: sheet.rows.length > MOST_XLSX_ROWS ? 'csv' : 'xlsx',
    });
  },
});
