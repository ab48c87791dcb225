import { INDONESIA } from '@cloud-hr/contract/employees';
import type { BasisPoints, Rupiah } from '@cloud-hr/rules/money';
import { headOfficeNitku } from '@cloud-hr/rules/tax';
import { formatPtkp } from '@cloud-hr/rules/taxpayer';
import { monthOf, periodsBetween, yearOf } from '@cloud-hr/rules/time';
import type { Withholding } from '../months';
import type { AnnualSlip, Taxpayer } from '../tables';
import type { XmlRecord } from './xml';

export const isForeign = ({ nationality }: Taxpayer): boolean => nationality !== INDONESIA;

const percent = (rate: BasisPoints) => rate / 100;
const certificate = ({ dtp }: Withholding) => (dtp > 0 ? 'DTP' : 'N/A');
const taxPeriod = ({ period }: Withholding) => ({ TaxPeriodMonth: monthOf(period), TaxPeriodYear: yearOf(period) });
const placeAndDate = ({ withholder, date }: Withholding) => ({
  IDPlaceOfBusinessActivity: withholder.nitku,
  WithholdingDate: date,
});

/** "Resident" means a citizen here, not a tax resident. */
const counterpart = ({ taxpayer }: Withholding) => ({
  CounterpartOpt: isForeign(taxpayer) ? 'Foreign' : 'Resident',
  CounterpartPassport: isForeign(taxpayer) ? taxpayer.passportNumber : null,
  CounterpartTin: taxpayer.tin,
});

const payment = (paid: Withholding, gross: Rupiah, serial: number) => ({
  TaxObjectCode: paid.objectCode,
  Gross: gross,
  Deemed: percent(paid.deemed),
  Rate: percent(paid.rate),
  Document: 'PaymentProof',
  DocumentNumber: `${paid.period}/${paid.taxpayer.number}/${serial}`,
  DocumentDate: paid.date,
  ...placeAndDate(paid),
});

/** `serial` counts the records of someone who has one for each day worked. */
export const monthlyRecords = {
  BPMP: (paid, gross) => ({
    ...taxPeriod(paid),
    ...counterpart(paid),
    StatusTaxExemption: formatPtkp(paid.recipient.ptkpStatus),
    Position: paid.taxpayer.position,
    TaxCertificate: certificate(paid),
    TaxObjectCode: paid.objectCode,
    Gross: gross,
    Rate: percent(paid.rate),
    ...placeAndDate(paid),
  }),

  BP21: (paid, gross, serial) => ({
    ...taxPeriod(paid),
    CounterpartTin: paid.taxpayer.tin,
    IDPlaceOfBusinessActivityOfIncomeRecipient: paid.taxpayer.tin && headOfficeNitku(paid.taxpayer.tin),
    StatusTaxExemption: formatPtkp(paid.recipient.ptkpStatus),
    TaxCertificate: certificate(paid),
    ...payment(paid, gross, serial),
  }),

  BP26: (paid, gross, serial) => ({
    ...taxPeriod(paid),
    CounterpartTin: paid.nonResident?.tin ?? null,
    CounterpartReceiptNumber: paid.nonResident?.domicileReceipt ?? '-',
    CounterpartName: paid.taxpayer.name,
    CounterpartCountry: paid.nonResident?.country ?? null,
    CounterpartAddress: paid.taxpayer.address,
    CounterpartDob: paid.person.birthDate,
    CounterpartBirthCity: paid.person.birthPlace,
    CounterpartPassport: paid.taxpayer.passportNumber,
    CounterpartKitas: paid.person.kitasNumber,
    TaxCertificate: paid.nonResident?.hasTreatyRate ? 'COD' : 'N/A',
    ...payment(paid, gross, serial),
  }),
} satisfies Record<string, (paid: Withholding, gross: Rupiah, serial: number) => XmlRecord>;

export function annualRecord(paid: Withholding, slip: AnnualSlip, earlierSlipNumber: string | null): XmlRecord {
  const { totals, from, to, coverage } = slip;
  // With "Yes" Coretax works out its own allowance, which is ours only if it covered the whole year's tax.
  const isGrossedUp = paid.recipient.method === 'grossUp' && totals.taxAllowance === totals.taxDueHere;
  return {
    WorkForSecondEmployer: slip.taxpayer.hasSecondEmployer ? 'Yes' : 'No',
    TaxPeriodMonthStart: monthOf(from),
    TaxPeriodMonthEnd: monthOf(to),
    TaxPeriodYear: yearOf(to),
    ...counterpart(paid),
    TaxExemptOpt: formatPtkp(slip.ptkpStatus),
    StatusOfWithholding: coverage,
    CounterpartPosition: slip.taxpayer.position,
    TaxObjectCode: slip.objectCode,
    NumberOfMonths: coverage === 'Annualized' ? periodsBetween(from, to).length : 0,
    SalaryPensionJhtTht: totals.salary,
    GrossUpOpt: isGrossedUp ? 'Yes' : 'No',
    IncomeTaxBenefit: totals.taxAllowance,
    OtherBenefit: totals.otherAllowances,
    Honorarium: totals.honorarium,
    InsurancePaidByEmployer: totals.insurance,
    Natura: totals.natura,
    TantiemBonusThr: totals.bonus,
    PensionContributionJhtThtFee: totals.oldAgeContributions,
    Zakat: totals.zakat,
    PrevWhTaxSlip: earlierSlipNumber,
    TaxCertificate: certificate(paid),
    // Coretax adds up the monthly records itself.
    Article21IncomeTax: 0,
    ...placeAndDate(paid),
  };
}
