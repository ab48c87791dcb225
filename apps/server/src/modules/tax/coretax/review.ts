import { INDONESIA } from '@cloud-hr/contract/employees';
import type { Law } from '@cloud-hr/rules/law';
import { indexBy } from '@cloud-hr/rules/lists';
import type { Rupiah } from '@cloud-hr/rules/money';
import { asImported, isLastPeriod } from '@cloud-hr/rules/tax';
import { deductionLines, incomeLines, taxStatusIn } from '@cloud-hr/rules/taxpayer';
import type { Phrase } from '@cloud-hr/rules/text';
import { periodOf, yearOf, type Period } from '@cloud-hr/rules/time';
import { readLaw } from '#modules/law';
import type { Scope } from '#pipeline';
import { readWithholdings, type Withholding } from '../months';
import { correctionRunPath, openingPath, refusalFor, remediesFor, type Obstacle } from '../obstacles';
import type { NonResident } from '../tables';
import { readTaxYears, type TaxYear } from '../years';
import { annualRecord, isForeign, monthlyRecords } from './records';
import { text } from './text';
import type { XmlRecord } from './xml';

interface Finding {
  reason: Phrase;
  /** The screen where it is put right. */
  fixAt: string;
}

export interface Reviewed {
  paid: Withholding;
  /** Null while data is missing. */
  records: XmlRecord[] | null;
  /** What Coretax should work out from the records. */
  tax: Rupiah;
  finding?: Finding;
}

function atProfile({ person }: Withholding, tab: 'personal' | 'tax' | 'history', reason: Phrase): Finding {
  return { reason, fixAt: `/employees/${person.id}?tab=${tab}` };
}

function findingFor({ person }: Withholding, obstacle: Obstacle): Finding {
  return { reason: refusalFor(obstacle).body.message, fixAt: remediesFor(obstacle, person.id)[0].path };
}

/** A treaty rate needs its certificate (PER-11/PJ/2025 Pasal 9(2)). */
function missingAbroad({ country, tin, hasTreatyRate, domicileReceipt }: NonResident): Phrase | null {
  if (country === INDONESIA) return text.noCountry;
  if (!tin) return text.noForeignTin;
  return hasTreatyRate && !domicileReceipt ? text.noDomicileReceipt : null;
}

function missingIdentity(paid: Withholding): Finding | null {
  const { taxpayer, nonResident } = paid;
  if (nonResident) {
    const missing = missingAbroad(nonResident);
    return missing && atProfile(paid, 'tax', missing);
  }
  if (!taxpayer.tin) return atProfile(paid, 'tax', text.noTin);
  return isForeign(taxpayer) && !taxpayer.passportNumber ? atProfile(paid, 'personal', text.noPassport) : null;
}

function lastPeriodOf(paid: Withholding, year?: TaxYear): Finding | { records: XmlRecord[]; tax: Rupiah } {
  const { slip, earlier, obstacle } = year ?? {};
  const { period, person } = paid;
  if (year?.heading.to !== period) return { reason: text.noLongerLast, fixAt: correctionRunPath(period, person.id) };
  if (obstacle) return findingFor(paid, obstacle);
  if (!slip || [...incomeLines, ...deductionLines].some((line) => slip.totals[line] < 0))
    return { reason: text.negativeLine, fixAt: correctionRunPath(period, person.id) };
  if (earlier && !earlier.slipNumber)
    return earlier.origin === 'entered'
      ? { reason: text.noEarlierNumber, fixAt: openingPath(period, person.id) }
      : { reason: text.noEarlierNumberYet, fixAt: `/tax-slips?year=${yearOf(period)}` };
  return { records: [annualRecord(paid, slip, earlier?.slipNumber ?? null)], tax: slip.totals.lastPeriodTax };
}

function monthOfPay(paid: Withholding, form: keyof typeof monthlyRecords, law: Law) {
  const { records, grossEach, tax } = asImported(paid, law);
  return { records: Array.from({ length: records }, (_, n) => monthlyRecords[form](paid, grossEach, n + 1)), tax };
}

function isSalaryPastExit({ form, period, person: { endDate } }: Withholding): boolean {
  return (form === 'BPMP' || form === 'BPA1') && endDate !== null && periodOf(endDate) < period;
}

/** The month of leaving takes it back if both are on one annual slip, and otherwise its own month does. */
function findingPastExit(paid: Withholding, year?: TaxYear): Finding {
  const { period, person } = paid;
  const leavesInLastPeriod = year?.heading.to === periodOf(person.endDate ?? '');
  const month = leavesInLastPeriod ? year.heading.to : period;
  if (year?.takenBack?.includes(period)) return atProfile(paid, 'history', text.takenBack(month));
  return { reason: text.pastExit(month), fixAt: correctionRunPath(month, person.id) };
}

function review(paid: Withholding, year: TaxYear | undefined, law: Law): Reviewed {
  if (isSalaryPastExit(paid)) return { paid, records: [], tax: 0, finding: findingPastExit(paid, year) };
  const missing = paid.obstacle ? findingFor(paid, paid.obstacle) : missingIdentity(paid);
  if (missing) return { paid, records: null, tax: 0, finding: missing };
  const imported = paid.form === 'BPA1' ? lastPeriodOf(paid, year) : monthOfPay(paid, paid.form, law);
  if ('reason' in imported) return { paid, records: null, tax: 0, finding: imported };
  if (imported.tax === paid.tax) return { paid, ...imported };
  const finding =
    paid.form === 'BPA1' && imported.tax - paid.tax === year?.takenBackTax
      ? atProfile(paid, 'history', text.tookBack)
      : atProfile(paid, 'tax', text.differs(imported.tax, paid.tax));
  return { paid, ...imported, finding };
}

/** A last period never has a BPMP, even if it was taxed before it was known to be the last or its salary is still to come. */
function withFormDue(paid: Withholding): Withholding {
  const { form, period, person } = paid;
  return form === 'BPMP' && isLastPeriod(period, taxStatusIn(period, person)) ? { ...paid, form: 'BPA1' } : paid;
}

/** Everything that the month must report, each with its records and whatever is wrong with it. */
export async function reviewMonth(scope: Scope, period: Period, employeeIds?: readonly string[]): Promise<Reviewed[]> {
  if (employeeIds?.length === 0) return [];
  const all = (await readWithholdings(scope, period, employeeIds)).map(withFormDue);
  const withholdings = all.filter(({ form, gross, tax }) => form === 'BPA1' || gross > 0 || tax !== 0);
  const endingYear = withholdings
    .filter((paid) => paid.form === 'BPA1' || isSalaryPastExit(paid))
    .map(({ person }) => person.id);
  const years = indexBy(await readTaxYears(scope, yearOf(period), endingYear), ({ person }) => person.id);
  const law = await readLaw(scope);
  return withholdings.map((paid) => review(paid, years.get(paid.person.id), law));
}
