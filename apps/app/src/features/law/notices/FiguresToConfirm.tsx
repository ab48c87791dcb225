import type { LegalTableSummary } from '@cloud-hr/contract/law';
import { yearOf } from '@cloud-hr/rules/time';
import { api, useAction, useCompany, useRead } from '#data';
import { Card, commonText, Notice } from '#ui';
import { text } from './text';

export const LEGAL_TABLES = '/settings/legal-tables';

const needsFigure = (table: LegalTableSummary) => Boolean(table.lapsesOn ?? table.provisionalFrom);

export function FigureNotice({ table, onEnter }: { table: LegalTableSummary; onEnter?(): void }) {
  const carryOn = useAction(api.law.carryOn, { done: commonText.saved });
  const { lapsesOn, provisionalFrom } = table;
  const from = lapsesOn ?? provisionalFrom;
  if (!from) return null;
  const target = onEnter ? { onPress: onEnter } : { href: `${LEGAL_TABLES}/${table.table}?enter=yes` };
  return (
    <Notice
      tone={lapsesOn ? 'warning' : 'info'}
      title={onEnter ? undefined : table.title}
      action={{ label: text.enterFigure, ...target }}
      otherAction={
        lapsesOn !== null && {
          label: text.carryOn,
          busy: carryOn.busy,
          onPress: () => carryOn.run({ table: table.table }),
        }
      }
    >
      {lapsesOn ? text.lapses(from) : text.carriedOn(from)}
    </Notice>
  );
}

const useIsUnconfirmed = (year: number | null) =>
  useRead(api.law.getYear, year === null ? null : { year }).data?.confirmed === null;

/** Draws nothing once the year's tables are confirmed. */
export function ConfirmYearNotice({ year }: { year: number }) {
  const { run, busy } = useAction(api.law.confirmYear, { done: text.confirmed });
  if (!useIsUnconfirmed(year)) return null;
  return (
    <Notice title={text.yearTitle(year)} action={{ label: text.confirmYear(year), busy, onPress: () => run({ year }) }}>
      {text.yearBody}
    </Notice>
  );
}

export function FiguresToConfirmCard() {
  const { can, today } = useCompany();
  const mayConfirm = can('payroll.manage');
  const tables = useRead(api.law.listTables, mayConfirm ? {} : null).data?.filter(needsFigure) ?? [];
  const isUnconfirmed = useIsUnconfirmed(mayConfirm ? yearOf(today) : null);
  if (tables.length === 0 && !isUnconfirmed) return null;
  return (
    <Card title={text.figuresToConfirm} action={{ label: text.seeTables, href: LEGAL_TABLES }}>
      <ConfirmYearNotice year={yearOf(today)} />
      {tables.map((table) => (
        <FigureNotice key={table.table} table={table} />
      ))}
    </Card>
  );
}
