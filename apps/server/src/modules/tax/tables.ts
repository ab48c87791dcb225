import type { Sex } from '@cloud-hr/contract/employees';
import type { SlipVariant } from '@cloud-hr/contract/tax';
import type { BasisPoints, Rupiah } from '@cloud-hr/rules/money';
import type { SlipCoverage, SlipLines, TaxObjectCode } from '@cloud-hr/rules/tax';
import type { PtkpStatus } from '@cloud-hr/rules/taxpayer';
import type { LocalDate, Period } from '@cloud-hr/rules/time';
import type { Selectable } from 'kysely';
import type { Json, Owned, Tables } from '#platform/database';

// What a slip says is stored with it: add to these, but never rename a field or change its meaning.

export interface Withholder {
  name: string;
  npwp: string | null;
  nitku: string | null;
  signerName: string | null;
}

export interface Taxpayer {
  number: string;
  name: string;
  /** The NIK, or else the NPWP, in 16 digits. */
  tin: string | null;
  address: string | null;
  sex: Sex | null;
  position: string;
  nationality: string;
  passportNumber: string | null;
  hasSecondEmployer?: true;
}

export interface NonResident {
  /** In their own country. */
  tin: string | null;
  country: string;
  birthDate: LocalDate | null;
  birthPlace: string | null;
  kitasNumber: string | null;
  hasTreatyRate: boolean;
  domicileReceipt: string | null;
}

interface SlipBase {
  withholder: Withholder;
  taxpayer: Taxpayer;
  /** Only on a BP26. */
  nonResident?: NonResident;
  ptkpStatus: PtkpStatus;
  objectCode: TaxObjectCode;
  from: Period;
  to: Period;
  /** The government bore the tax of the slip's last month. */
  hasDtp: boolean;
}

export interface AnnualSlip extends SlipBase {
  form: 'BPA1';
  variant: SlipVariant;
  coverage: SlipCoverage['status'];
  /** `tax` is line 21, which the employee credits. */
  totals: SlipLines & { tax: Rupiah };
}

export interface MonthlySlip extends SlipBase {
  form: 'BP21' | 'BP26';
  variant: null;
  finalTax: boolean;
  deemed: BasisPoints;
  rate: BasisPoints;
  totals: { gross: Rupiah; tax: Rupiah };
}

export type SlipContent = AnnualSlip | MonthlySlip;

declare module '#platform/database' {
  interface Tables {
    taxSlips: Owned & {
      id: string;
      employeeId: string;
      year: number;
      month: number | null;
      objectCode: TaxObjectCode;
      version: number;
      correction: number;
      cancelReason: string | null;
      content: Json<SlipContent>;
      issuedOn: LocalDate;
      fileId: string | null;
      number: string | null;
    };
    taxChanges: Owned & { employeeIds: string[] | null; openYear: number | null };
    taxTallies: Owned & { name: string; openYear: number | null; basis: string; outdated: string[] };
    taxStandings: Owned & {
      tally: string;
      employeeId: string;
      /** A slip's object code, or a record's form. */
      kind: string;
      status: string;
      gross: Rupiah;
      tax: Rupiah;
      /** Only for slips. */
      searchText: string | null;
      /** These three only for Coretax records. */
      dtp: Rupiah | null;
      imported: Rupiah | null;
      hasFinding: boolean | null;
    };
  }
}

export type IssuedSlip = Selectable<Tables['taxSlips']>;
