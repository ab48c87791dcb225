import type { AbsenceKind, DaysPerWeek, ProrationMethod, Repayment } from '../employment';
import type { NaturaLimits } from '../law';
import type { Rupiah } from '../money';
import type { OvertimeDay } from '../overtime';
import type { RunKind } from '../payslip';
import type { PensionFund } from '../severance';
import type { LumpSum, Recipient, TaxInput } from '../tax';
import type { DateRange, LocalDate, Period } from '../time';
import type { BpjsProgramme, LeavingReason, RiskClass } from '../worker';
import type { PayComponent } from './components';
import type { PayLine } from './payslip';
import type { ComponentId } from './standard-components';
import type { AdvanceBalance } from './workings';

/** Everything that one payslip depends on. Leave out what does not apply. */
export interface PayslipInput {
  run: RunFacts;
  employee: Payee;
  tax: TaxFacts;

  // Paid in a run of any kind.
  /** The grid and one-off inputs, at most one for each component. */
  entered?: readonly EnteredAmount[];
  settlements?: readonly Settlement[];
  /** Oldest first. Give one that has no approved settlement only for a leaver. */
  advances?: readonly TripAdvance[];
  /** From `arrearsBetween`. */
  arrears?: readonly PayLine[];
  /** Needed in a THR run. Give it in a regular run to add THR to a leaver's last pay. */
  thr?: ThrFacts | null;

  // Read in a regular run only.
  /** Left out in manual mode, where the salary is paid in full. */
  attendance?: GatheredAttendance | null;
  /** Those that are not paused, oldest first. A correction reads them too, and is given only a leaver's, all due. */
  loans?: readonly LoanBalance[];
  /** A fixed term that ends in this period, on the last day really served. */
  endedTerm?: EndedTerm | null;
  /** Given in the period of `employee.lastDay`. */
  leaving?: Leaving | null;
}

/** The same for everyone in a run. */
export interface RunFacts {
  kind: RunKind;
  /** The month that is paid and taxed. A correction run names the locked month that it corrects. */
  period: Period;
  /** The company's own components, by id. */
  components: Readonly<Record<string, PayComponent>>;
  prorationMethod: ProrationMethod;
  riskClass: RiskClass;
  /** The company takes part in DTP this month. Who qualifies is worked out here. */
  dtp: boolean;
}

export interface Payee {
  workerType: 'permanent' | 'contract' | 'nonEmployee';
  joinDate: LocalDate;
  /** Where service counts from, for THR and severance. Before `joinDate` after a transfer within the group. */
  serviceDate: LocalDate;
  lastDay: LocalDate | null;
  /** Whether `salary` is for a month or for a day attended. */
  payBasis: 'monthly' | 'daily';
  /** In date order. Covers the period, the attendance window, any THR holiday and, under DTP, January. */
  salary: readonly DatedAmount[];
  /** Allowances and deductions whose source is `fixed` (a month) or `attendance` (a day), in the same way. */
  recurring: readonly RecurringAmount[];
  schedule: PaySchedule;
  /** The UMK, or else the UMP, at the work location in this period. Null, while unknown, is an error on the slip. */
  minimumWage: Rupiah | null;
  /** The first and last contribution month of each programme joined. */
  bpjs: Partial<Record<BpjsProgramme, { from: Period; to: Period | null }>>;
  extraHealthMembers?: number;
  /** A senior post that the contract or company rules name (PP 35/2021 Pasal 27). */
  overtimeExempt?: boolean;
  /** Foreign workers get no PKWT compensation (PP 35/2021 Pasal 15). */
  foreign?: boolean;
}

export interface DatedAmount {
  from: LocalDate;
  to: LocalDate | null;
  amount: Rupiah;
}

export interface RecurringAmount extends DatedAmount {
  /** One of the company's own, or `actingAllowance`. */
  componentId: ComponentId;
}

/** From `payScheduleOf`. Build one for each calendar and share it among its people. */
export interface PaySchedule {
  daysPerWeek: DaysPerWeek;
  /**
   * Every scheduled day, holidays included, of each whole month that the period or the attendance window touches,
   * whether or not the person was employed on it.
   */
  scheduledDates: readonly LocalDate[];
  /** Holidays and observed cuti bersama. They stay paid during unpaid leave. */
  holidays: readonly LocalDate[];
}

export interface GatheredAttendance {
  /** From the day after the last cut-off to this one, or to a leaver's last day. */
  window: DateRange;
  attended: readonly LocalDate[];
  /** Scheduled days with no attendance, leave or trip. */
  absentDates: readonly LocalDate[];
  /** Half the day was leave, and the person did not come for the rest. Not among `absentDates`. */
  halfAbsentDates?: readonly LocalDate[];
  /** Approved leave that may pay less than in full. Days outside the window are ignored. */
  leave: readonly ReducedPayLeave[];
  /** Approved, and already cut to clocked time if the company does that. */
  overtime: readonly OvertimeDay[];
}

export interface ReducedPayLeave extends DateRange {
  pay: AbsenceKind;
  /** The first day of the unbroken absence, when this span continues an earlier one. */
  since?: LocalDate;
  halfDays?: readonly LocalDate[];
}

export interface Settlement {
  /** The trip or claim. It comes back as the line's `refId`. */
  id: string;
  kind: 'tripCosts' | 'perDiem' | 'claim';
  /** Negative for the part of an advance that paid the same trip's per diem. */
  amount: Rupiah;
  /** The destination or purpose, as the employee wrote it. */
  description: string;
}

export interface TripAdvance extends AdvanceBalance {
  /** The approved settlement, or else the trip. It comes back as the line's `refId`. */
  id: string;
  /** The trip's first day. */
  from: LocalDate;
}

export interface LoanBalance extends Repayment {
  /** It comes back as the line's `refId`, for the ledger entry made at lock. */
  id: string;
}

/** Takes the place of whatever would be calculated for the component, so zero removes its line. */
export interface EnteredAmount {
  /** One that `canBeEntered`. */
  componentId: ComponentId;
  amount: Rupiah;
  note?: string;
}

export interface ThrFacts {
  /** The first day of the holiday of the employee's religion. */
  holiday: LocalDate;
  /** For a daily worker: what each of the last twelve months, or fewer, paid. */
  monthlyEarnings?: readonly Rupiah[];
  /** They have moved within the group since it was paid, so their last day here takes none of it away. */
  serviceGoesOn?: boolean;
}

export interface EndedTerm extends DateRange {
  /** No rule settles this. The usual choice is severance when the job ends, and irregular pay on renewal. */
  taxedAsSeverance: boolean;
}

export interface Leaving {
  /** Loans follow a `groupTransfer`. On any other exit they fall due. */
  reason: LeavingReason | 'contractEnd' | 'groupTransfer';
  /** Whole or half days of annual leave to pay out. */
  unusedLeaveDays: number;
  companyUangPisah?: Rupiah;
  pensionFund?: PensionFund | null;
}

/** `earlierRuns` and `earlierMonths` are sums of other payslips' `taxTotals`. */
export interface TaxFacts extends Pick<TaxInput, 'earlierRuns' | 'earlierMonths' | 'salaryStillDue'> {
  recipient: Omit<Recipient, 'joinPeriod' | 'exitPeriod'>;
  /** For someone taxed by the day, in place of the days attended. Back-paid days come on top. */
  daysWorked?: number;
  /** Benefits in kind on other payslips of the month or year that each limit spans. */
  naturaGivenEarlier?: Partial<NaturaLimits>;
  /** The lines of the month's other payslips. Needed only if the tax treatment has changed since one of them. */
  earlierLines?: readonly PayLine[];
  /** Severance already paid for the same exit. */
  earlierSeverance?: LumpSum['earlier'];
}
