import { companyUangPisah } from '@cloud-hr/rules/compensation';
import { completedYears } from '@cloud-hr/rules/employment';
import { groupBy, idsOf } from '@cloud-hr/rules/lists';
import { wageOn, type EndedTerm, type Leaving, type Payee, type PayslipInput } from '@cloud-hr/rules/payroll';
import { covers, earlier, FOREVER, later, rangeOfPeriod, type DateRange } from '@cloud-hr/rules/time';
import { unusedAnnualLeave } from '#modules/leave';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import type { FrozenFacts } from '../tables';
import type { Entries } from './entries';
import type { PaidPerson } from './people';
import type { RunTerms } from './terms';

export const leavesIn = (month: DateRange, { endDate }: PaidPerson): boolean =>
  endDate !== null && covers(month, endDate);

/** Someone on a fixed term with no contract on file has served one term, from joining to leaving. */
function endedTermOf(
  person: PaidPerson,
  contracts: readonly DateRange[] | undefined,
  month: DateRange,
): DateRange | undefined {
  const agreed = contracts ?? (person.job.workerType === 'contract' ? [{ from: person.joinDate, to: FOREVER }] : []);
  return agreed
    .map(({ from, to }) => ({ from: later(from, person.joinDate), to: earlier(to, person.endDate ?? FOREVER) }))
    .find(({ from, to }) => from <= to && covers(month, to));
}

/** What ends in the month for each of these people: a fixed term, the job, or both. */
export async function readEndings(
  scope: Scope,
  { law, settings }: RunTerms,
  run: FrozenFacts,
  people: readonly PaidPerson[],
) {
  const month = rangeOfPeriod(run.period);
  const staff = people.filter(({ job }) => job.workerType !== 'nonEmployee');
  const contracts = await scope.db
    .selectFrom('contracts')
    .select(['employeeId', 'startDate as from', 'endDate as to'])
    .where(isAnyOf('employeeId', idsOf(staff)))
    .orderBy('startDate')
    .execute();
  const contractsOf = groupBy(contracts, ({ employeeId }) => employeeId);
  const unusedLeave = await unusedAnnualLeave(scope, idsOf(staff.filter((person) => leavesIn(month, person))));

  function leavingOf(person: PaidPerson, employee: Payee, choices: Entries['choices']): Leaving | null {
    const { id, endDate, serviceDate, leavingReason } = person;
    if (!endDate || !leavingReason || !covers(month, endDate)) return null;
    const { pensionBenefit, pensionEmployerShare } = choices ?? {};
    const years = completedYears({ from: serviceDate, to: endDate });
    const wage = run.uangPisah.length > 0 ? wageOn({ run, employee, law }, endDate, 'severanceDaysPerMonth') : 0;
    return {
      reason: leavingReason,
      unusedLeaveDays: unusedLeave.get(id) ?? 0,
      companyUangPisah:
        choices?.companyUangPisah ?? companyUangPisah({ ...settings, uangPisah: run.uangPisah }, years, wage),
      pensionFund: pensionBenefit ? { benefit: pensionBenefit, employerShare: pensionEmployerShare ?? 0 } : null,
    };
  }

  return (
    person: PaidPerson,
    employee: Payee,
    choices: Entries['choices'],
  ): Pick<PayslipInput, 'endedTerm' | 'leaving'> => {
    const term = endedTermOf(person, contractsOf.get(person.id), month);
    const taxedAsSeverance = choices?.pkwtTax ? choices.pkwtTax === 'severance' : term?.to === person.endDate;
    const endedTerm: EndedTerm | null = term ? { ...term, taxedAsSeverance } : null;
    return { endedTerm, leaving: leavingOf(person, employee, choices) };
  };
}
