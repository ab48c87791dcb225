import {
  compensation,
  earlierEmployerLabels as labels,
  openingRefusals,
  type EarlierEmployer,
} from '@cloud-hr/contract/compensation';
import { formatRupiah } from '@cloud-hr/rules/money';
import { yearOf } from '@cloud-hr/rules/time';
import { audit, changesBetween, findOne, implement, type Scope } from '#pipeline';
import { readEarlierEmployers } from './reading';

export async function setEarlierEmployer({ db }: Scope, employeeId: string, year: number, employer: EarlierEmployer) {
  await db
    .insertInto('earlierEmployers')
    .values({ ...employer, employeeId, year })
    .onConflict((conflict) => conflict.constraint('earlier_employers_pkey').doUpdateSet(employer))
    .execute();
}

function auditEmployer(
  scope: Scope,
  employeeId: string,
  before: EarlierEmployer | null,
  after: EarlierEmployer | null,
) {
  const changes = changesBetween(before, after, {
    ...labels,
    net: { label: labels.net, show: formatRupiah, needs: 'payroll.read' },
    tax: { label: labels.tax, show: formatRupiah, needs: 'payroll.read' },
  });
  audit(scope, { subject: (after ?? before)?.name, employeeId, changes });
}

export const earlierEmployerHandlers = implement(compensation, {
  async saveEarlierEmployer(scope, { employeeId, year, ...figures }) {
    const { joinDate } = await findOne(
      scope.db.selectFrom('employees').select('joinDate').where('id', '=', employeeId),
    );
    if (yearOf(joinDate) !== year) throw openingRefusals.notJoinedThatYear({ year });
    const before = (await readEarlierEmployers(scope, year, [employeeId])).get(employeeId) ?? null;
    // Adding only the slip's number must not stop a group company's figures from being kept up to date.
    const isRetyped = before?.net !== figures.net || before.tax !== figures.tax;
    const after = { ...figures, origin: isRetyped ? 'entered' : before.origin } as const;
    await setEarlierEmployer(scope, employeeId, year, after);
    auditEmployer(scope, employeeId, before, after);
  },

  async deleteEarlierEmployer(scope, { employeeId, year }) {
    const employer = scope.db
      .deleteFrom('earlierEmployers')
      .where('employeeId', '=', employeeId)
      .where('year', '=', year);
    auditEmployer(scope, employeeId, await findOne(employer.returningAll()), null);
  },
});
