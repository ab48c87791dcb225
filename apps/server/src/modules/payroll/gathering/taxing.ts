import type { EarlierEmployer } from '@cloud-hr/contract/compensation';
import {
  checkMonths,
  isTakenBackAtExit,
  movedBackLines,
  type PayslipError,
  type TaxFacts,
} from '@cloud-hr/rules/payroll';
import { isLastPeriod, needsRetaxing, type Recipient } from '@cloud-hr/rules/tax';
import { hasAnnualSlip, taxStatusIn } from '@cloud-hr/rules/taxpayer';
import type { Payable } from './payables';
import type { RunSpec, RunTerms } from './terms';

function recipientOf(run: RunSpec, { person, history, choices }: Payable, earlier?: EarlierEmployer): Recipient {
  // A correction for everyone taxes each as its month did, so that a change of method since then does not reach back.
  const kept = run.employeeId ? undefined : history.taxedAs;
  return Object.assign(taxStatusIn(run.period, person), {
    ptkpStatus: person.ptkpStatus,
    method: kept?.method ?? person.taxMethod,
    hasTaxId: person.hasTaxId,
    treatyRate: kept?.treatment === 'nonResident' ? kept.treatyRate : person.treatyRate,
    annualised: person.leavingReason === 'death' || history.wasAnnualised || Boolean(choices?.annualised),
    previousEmployer: earlier ? { net: earlier.net, tax: earlier.tax, months: earlier.months } : null,
  });
}

function taxFactsOf({ kind }: RunSpec, { history, choices }: Payable, recipient: Recipient): TaxFacts {
  return {
    recipient,
    earlierRuns: history.earlierRuns,
    earlierMonths: history.earlierMonths,
    earlierLines: history.earlierLines,
    earlierSeverance: history.earlierSeverance,
    naturaGivenEarlier: history.naturaGivenEarlier,
    salaryStillDue: (kind === 'thr' || kind === 'bonus') && !history.isSalaryPaid,
    daysWorked: choices?.daysWorked ?? undefined,
  };
}

/** A month that was not taxed by the day kept no count of days, so all of its pay would be taxed as one day's. */
function lacksDays({ recipient, earlierRuns, daysWorked }: TaxFacts): boolean {
  return recipient.treatment === 'nonPermanentDaily' && earlierRuns.gross > 0 && !earlierRuns.daysWorked && !daysWorked;
}

function isTakenBack({ period }: RunSpec, { person, history }: Payable, { exitPeriod, treatment }: Recipient): boolean {
  const { latest, taxedAs } = history;
  if (exitPeriod === null || !latest || latest.period < period) return false;
  return isTakenBackAtExit({
    ...person,
    period,
    exitPeriod,
    isOnAnnualSlip: hasAnnualSlip(taxedAs?.treatment ?? treatment),
  });
}

/** How the run taxes one person, and whatever in their year stands in the way. */
export function taxingOf({ run, lockedMonths }: RunTerms, payable: Payable, earlier?: EarlierEmployer) {
  const { taxedAs, paidMonths, latest } = payable.history;
  const recipient = recipientOf(run, payable, earlier);
  const facts = taxFactsOf(run, payable, recipient);
  const isRetaxed = taxedAs !== undefined && needsRetaxing(run.period, taxedAs, recipient);
  const months = checkMonths(run, recipient, {
    paid: [...paidMonths, ...(payable.basis.missed ?? []).map(({ period }) => period)],
    latest: latest?.period ?? null,
    company: lockedMonths,
    isRetaxed,
    isTakenBack: isTakenBack(run, payable, recipient),
  });
  const errors: PayslipError[] = [...months.errors];
  if (isRetaxed && lacksDays(facts)) errors.push({ code: 'missingDaysWorked' });
  if (earlier?.origin === 'awaited' && run.kind === 'regular' && isLastPeriod(run.period, recipient))
    errors.push({ code: 'earlierEmployerAwaited', name: earlier.name });
  const standsAlone = run.kind === 'correction' && !hasAnnualSlip(recipient.treatment);
  const movedBack = standsAlone ? movedBackLines(run.period, facts.earlierLines ?? []) : [];
  return { recipient, facts, isRetaxed, movedBack, errors, warnings: months.warnings };
}
