import { coretaxForms, coretaxRefusals, tax } from '@cloud-hr/contract/tax';
import { employeeIdsOf, sumBy } from '@cloud-hr/rules/lists';
import { sixteenDigits } from '@cloud-hr/rules/tax';
import type { Period } from '@cloud-hr/rules/time';
import { findCompany } from '#modules/companies';
import { implement, type Scope } from '#pipeline';
import { bringUpToDate, standingsOf, type Tally } from '../tallies';
import { reviewMonth, type Reviewed } from './review';
import { coretaxXml } from './xml';

const NAMES_IN_A_REFUSAL = 10;

function statusOf({ records }: Reviewed) {
  if (!records) return 'incomplete';
  return records.length > 0 ? 'filed' : 'leftOut';
}

export const coretaxTally = (scope: Scope, period: Period): Tally => ({
  name: `coretax ${period}`,
  openYear: null,
  workOut: async (employeeIds) =>
    (await reviewMonth(scope, period, employeeIds)).map((one) => ({
      employeeId: one.paid.person.id,
      kind: one.paid.form,
      status: statusOf(one),
      gross: one.paid.gross,
      tax: one.paid.tax,
      dtp: one.paid.dtp,
      imported: one.tax,
      hasFinding: one.finding !== undefined,
    })),
});

export const coretaxHandlers = implement(tax, {
  async checkCoretax(scope, { period }) {
    const tally = coretaxTally(scope, period);
    await bringUpToDate(scope, tally);
    const sums = await standingsOf(scope, tally)
      .select(({ fn }) => [
        'kind',
        fn.countAll<number>().filterWhere('status', '=', 'filed').as('people'),
        fn.countAll<number>().filterWhere('status', '=', 'incomplete').as('incomplete'),
        fn.sum<number>('tax').as('withheld'),
        fn.sum<number>('dtp').as('dtp'),
        fn.sum<number>('imported').as('imported'),
      ])
      .groupBy('kind')
      .execute();
    const files = coretaxForms.flatMap((form) => {
      const { people = 0, incomplete = 0, imported = 0 } = sums.find(({ kind }) => kind === form) ?? {};
      return people + incomplete > 0 ? [{ form, people, incomplete, tax: imported }] : [];
    });
    const named = await standingsOf(scope, tally).select('employeeId').where('hasFinding', '=', true).execute();
    const reviewed = await reviewMonth(scope, period, employeeIdsOf(named));
    return {
      withheld: sumBy(sums, ({ withheld }) => withheld),
      dtp: sumBy(sums, ({ dtp }) => dtp),
      hasNpwp: (await findCompany(scope)).npwp !== null,
      files,
      differences: reviewed.flatMap(({ paid, tax: imported, finding }) =>
        finding
          ? [{ ...finding, employeeId: paid.person.id, name: paid.person.fullName, amount: paid.tax - imported }]
          : [],
      ),
    };
  },

  async downloadCoretax(scope, { period, form, leaveOutIncomplete }) {
    const { npwp } = await findCompany(scope);
    if (!npwp) throw coretaxRefusals.noNpwp();
    const reviewed = (await reviewMonth(scope, period)).filter(({ paid }) => paid.form === form);
    const names = reviewed.filter(({ records }) => !records).map(({ paid }) => paid.person.fullName);
    if (names.length > 0 && !leaveOutIncomplete)
      throw coretaxRefusals.missingData({ count: names.length, names: names.slice(0, NAMES_IN_A_REFUSAL) });
    const records = reviewed.flatMap((one) => one.records ?? []);
    if (records.length === 0) throw coretaxRefusals.nothingToReport();
    return new File([coretaxXml(form, sixteenDigits(npwp), records)], `${form} ${period}.xml`, {
      type: 'application/xml',
    });
  },
});
