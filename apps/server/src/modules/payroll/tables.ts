import type { PayChoices, RunMode, RunStatus } from '@cloud-hr/contract/payroll';
import type { PayrollSettings } from '@cloud-hr/rules/compensation';
import type { NaturaLimits } from '@cloud-hr/rules/law';
import type { Rupiah } from '@cloud-hr/rules/money';
import type {
  ComponentSum,
  Contribution,
  PayComponent,
  PayLine,
  PayslipError,
  PayslipWarning,
  RunFacts,
  RunKind,
  SlipTotals,
  TaxLine,
  ThrFacts,
} from '@cloud-hr/rules/payroll';
import type { Filing, Recipient } from '@cloud-hr/rules/tax';
import type { Phrase } from '@cloud-hr/rules/text';
import type { DateRange, Instant, LocalDate, Period } from '@cloud-hr/rules/time';
import type { BpjsProgramme } from '@cloud-hr/rules/worker';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import type { Json, OptionalJson, Owned, RevisedRecord, Tables } from '#platform/database';

/** Who was paid, as the payslip prints it. */
export interface PayeeDetails {
  number: string;
  fullName: string;
  positionTitle: string;
  orgUnitName: string;
  bankBic: string | null;
  bankAccount: string | null;
}

/** Facts that carry no date. Working a locked month out again reuses them, so changing one never reaches back. */
export interface SlipBasis {
  payBasis: 'monthly' | 'daily';
  programmes: BpjsProgramme[];
  extraHealthMembers: number;
  overtimeExempt: boolean;
  mustClock: boolean;
  foreign: boolean;
  window?: DateRange;
  thr?: ThrFacts;
  naturaGivenEarlier?: Partial<NaturaLimits>;
  /** The runs that were locked without this person, whose pay comes with this payslip. */
  missed?: { runId: string; period: Period; basis: SlipBasis }[];
}

/** Frozen with the run, so that editing a component or a setting never reaches back either. */
export interface FrozenFacts extends RunFacts {
  components: Record<string, PayComponent & { name: string }>;
  capsOvertime: boolean;
  uangPisah: PayrollSettings['uangPisah'];
}

export interface RunTotals extends SlipTotals {
  people: number;
  employerCost: Rupiah;
  peopleWithErrors: number;
}

/** The tax lines, `tax`, `dtp`, `finalTax` and `daysWorked` are the slip's `taxTotals`, whose gross is `taxableGross`. */
interface PayslipRow extends Owned, SlipTotals, Record<TaxLine | 'tax' | 'dtp' | 'finalTax', Rupiah> {
  id: string;
  runId: string;
  employeeId: string;
  period: Period;
  kind: RunKind;
  orgUnitId: string;
  locationId: string;
  /** Pay earned and benefits, less the tax that the government bears. */
  employerCost: Rupiah;
  /** Of the regular payslip of the month before. */
  previousNet: Rupiah | null;
  daysWorked: number;
  digest: string;
  thrYear: number | null;
  hasNatura: boolean;
  readsFrom: LocalDate;
  readsTo: LocalDate;
  attendanceTo: LocalDate | null;
  /** The months of `basis.missed`, separated by spaces. */
  missedMonths: string | null;
  /** Describes the month so far, so the one to report is that of the highest `lockOrder`. */
  filing: Json<Filing> | null;
  severanceFiling: Json<Filing> | null;
  recipient: Json<Recipient>;
  payee: Json<PayeeDetails>;
  basis: Json<SlipBasis>;
  errors: Json<PayslipError[]>;
  warnings: Json<PayslipWarning[]>;
  /** The corrections to earlier payslips that this one settles, whether paid or waived. */
  arrears: Json<PayLine[]> | null;
  lines: Json<PayLine[]>;
}

declare module '#platform/database' {
  interface Tables {
    payrollRuns: RevisedRecord & {
      sequence: GeneratedAlways<number>;
      /** The tax month. A correction run names a locked one. */
      period: Period;
      kind: RunKind;
      mode: RunMode;
      /** Null in a run for everyone. */
      employeeId: string | null;
      note: string | null;
      payDate: LocalDate;
      thrHoliday: LocalDate | null;
      thrForEveryone: Generated<boolean>;
      status: Generated<RunStatus>;
      calculationId: string | null;
      peopleDone: Generated<number>;
      peopleTotal: Generated<number>;
      calculatedAt: Instant | null;
      facts: Json<FrozenFacts> | null;
      totals: Json<RunTotals> | null;
      /** Of its payslips' lines. Empty in a draft. */
      componentSums: OptionalJson<ComponentSum[]>;
      /** The titles of the figures that were carried on for want of new ones. */
      provisional: OptionalJson<Phrase[]>;
      /** People who left earlier, and whose locked payslips need a correction run. */
      leaversOwed: Generated<string[]>;
      requestId: string | null;
      /** Counts the company's runs in the order they were locked. */
      lockOrder: number | null;
      lockedAt: Instant | null;
      lockedBy: string | null;
      updatedAt: Instant;
    };
    payrollInputs: Owned & {
      runId: string;
      employeeId: string;
      componentId: string;
      amount: Rupiah;
      note: string | null;
    };
    payrollChoices: Owned & PayChoices & { runId: string; employeeId: string };
    payslips: PayslipRow;
    /** These two hold only locked runs. */
    payrollUnitSums: Owned & { runId: string; orgUnitId: string; componentSums: Json<ComponentSum[]> };
    bpjsContributions: Owned & Contribution & { runId: string; employeeId: string };
    payslipDrift: Owned & { id: GeneratedAlways<number>; runId: string; employeeId: string; drift: number };
    payrollFigures: Owned & { period: Period; subject: string; digest: string };
    /** A view. Other areas read this, never `payslips`, which also holds previews. */
    lockedPayslips: PayslipRow & { payDate: LocalDate; lockOrder: number };
  }
}

export type Run = Selectable<Tables['payrollRuns']>;
export type StoredSlip = Selectable<Tables['payslips']>;
