import type { PayrollSettings } from '@cloud-hr/rules/compensation';
import type { BasisPoints, Rupiah } from '@cloud-hr/rules/money';
import type { PayComponent } from '@cloud-hr/rules/payroll';
import type { DeductionLine, IncomeLine } from '@cloud-hr/rules/taxpayer';
import type { LocalDate, Period } from '@cloud-hr/rules/time';
import type { Generated } from 'kysely';
import type { Json, Owned, RevisedRecord } from '#platform/database';

declare module '#platform/database' {
  interface Tables {
    payrollSettings: Owned &
      Omit<PayrollSettings, 'uangPisah'> & { uangPisah: Json<PayrollSettings['uangPisah']>; revision: number };
    payComponents: RevisedRecord &
      Required<PayComponent> & {
        name: string;
        amount: Rupiah | null;
        rate: BasisPoints | null;
        archived: Generated<boolean>;
      };
    recurringAmounts: Owned & {
      employeeId: string;
      componentId: string;
      validFrom: LocalDate;
      amount: Rupiah | null;
      /** A share of base salary, in place of an amount. */
      rate: BasisPoints | null;
    };
    /** `tax` is before DTP. */
    openingMonths: Owned &
      Record<IncomeLine | DeductionLine | 'tax' | 'dtp', Rupiah> & { employeeId: string; period: Period };
    earlierEmployers: Owned & {
      employeeId: string;
      year: number;
      /** `awaited` until the group company that was left locks the person's last month there, and then `group`. */
      origin: 'entered' | 'awaited' | 'group';
      name: string;
      slipNumber: string | null;
      months: number;
      net: Rupiah;
      tax: Rupiah;
    };
  }
}
