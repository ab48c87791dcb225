import { compensation, componentLabels as labels, componentRefusals } from '@cloud-hr/contract/compensation';
import {
  componentKindLabels,
  componentSourceLabels,
  naturaLimitLabels,
  taxLineLabels,
  treatmentOf,
  wageClassLabels,
} from '@cloud-hr/rules/compensation';
import { formatRate, formatRupiah } from '@cloud-hr/rules/money';
import { FOREVER } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { employedDuring } from '#modules/employees';
import { audit, changesBetween, findOne, implement, updateRecord, type Scope } from '#pipeline';
import { asSet, insertMany } from '#platform/database';
import { amountSpans, readComponents, type OwnComponent } from './reading';
import { standardSet } from './standard-set';

type Details = Partial<OwnComponent>;

export function auditComponent(scope: Scope, before: Details | null, after: Details): void {
  const changes = changesBetween(before, after, {
    ...labels,
    kind: { label: labels.kind, show: (kind) => componentKindLabels[kind] },
    source: { label: labels.source, show: (source) => componentSourceLabels[source] },
    wageClass: { label: labels.wageClass, show: (wageClass) => wageClassLabels[wageClass] },
    taxLine: { label: labels.taxLine, show: (taxLine) => taxLineLabels[taxLine] },
    naturaLimit: { label: labels.naturaLimit, show: (limit) => naturaLimitLabels[limit] },
    amount: { label: labels.amount, show: formatRupiah },
    rate: { label: labels.rate, show: formatRate },
  });
  audit(scope, { subject: after.name, changes });
}

async function countRecipients({ db, today }: Scope): Promise<Map<string, number>> {
  const { rows } = await sql<{ componentId: string; people: number }>`
    select component_id, count(distinct employee_id) as people from ${amountSpans()} spans
    where valid_to >= ${today} and amount is distinct from 0
      and ${asSet(sql`employee_id in (select id from employees where ${employedDuring({ from: today, to: FOREVER })})`)}
    group by component_id`.execute(db);
  return new Map(rows.map(({ componentId, people }) => [componentId, people]));
}

export const componentHandlers = implement(compensation, {
  async listComponents(scope) {
    const recipients = await countRecipients(scope);
    return Object.values(await readComponents(scope)).map((component) => ({
      ...component,
      taxable: component.kind === 'earning' && component.taxLine !== null,
      recipients: recipients.get(component.id) ?? 0,
    }));
  },

  createComponent(scope, { name, amount, rate, ...chosen }) {
    const component = { name, amount, rate, ...treatmentOf(chosen) };
    auditComponent(scope, null, component);
    return findOne(scope.db.insertInto('payComponents').values(component).returning('id'));
  },

  async updateComponent(scope, { id, revision, name, amount, rate, ...chosen }) {
    const component = { id, revision, name, amount, rate, ...treatmentOf(chosen) };
    const before = await updateRecord(scope, 'payComponents', component);
    if (before.kind !== chosen.kind || before.source !== chosen.source) throw componentRefusals.natureFixed();
    auditComponent(scope, before, { ...before, ...component });
  },

  async archiveComponent(scope, { id, archived }) {
    const before = await findOne(scope.db.selectFrom('payComponents').selectAll().where('id', '=', id).forUpdate());
    const recipients = archived && (await countRecipients(scope)).get(id);
    if (recipients) throw componentRefusals.stillPaid({ recipients });
    await updateRecord(scope, 'payComponents', { id, revision: before.revision, archived });
    auditComponent(scope, before, { ...before, archived });
  },

  addStandardComponents: ({ db }) =>
    insertMany(
      db,
      'payComponents',
      standardSet.map(({ name, rate, ...chosen }) => ({ name, rate, ...treatmentOf(chosen) })),
      sql`on conflict do nothing`,
    ),
});
