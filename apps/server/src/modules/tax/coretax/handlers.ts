import { coretaxForms, coretaxRefusals, tax } from '@cloud-hr/contract/tax';
import { sumBy } from '@cloud-hr/rules/lists';
import { sixteenDigits } from '@cloud-hr/rules/tax';
import { findCompany } from '#modules/companies';
import { implement } from '#pipeline';
import { reviewMonth } from './review';
import { coretaxXml } from './xml';

const NAMES_IN_A_REFUSAL = 10;

export const coretaxHandlers = implement(tax, {
  async checkCoretax(scope, { period }) {
    const reviewed = await reviewMonth(scope, period);
    const files = coretaxForms.flatMap((form) => {
      const own = reviewed.filter(({ paid }) => paid.form === form);
      const incomplete = own.filter(({ records }) => !records).length;
      const people = own.filter(({ records }) => records?.length).length;
      return people + incomplete > 0 ? [{ form, people, incomplete, tax: sumBy(own, (one) => one.tax) }] : [];
    });
    return {
      withheld: sumBy(reviewed, ({ paid }) => paid.tax),
      dtp: sumBy(reviewed, ({ paid }) => paid.dtp),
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
