import type { Component, EarlierEmployer, OpeningMonth } from '@cloud-hr/contract/compensation';
import type { PayrollSettings } from '@cloud-hr/rules/compensation';
import type { BasisPoints, Rupiah } from '@cloud-hr/rules/money';
import type { PayComponent } from '@cloud-hr/rules/payroll';
import type { LocalDate } from '@cloud-hr/rules/time';
import type { Generated } from 'kysely';
import type { Json, Owned, RevisedRecord } from '#platform/database';

declare module '#platform/database' {
  interface Tables {
    payrollSettings: Owned &
      Omit<PayrollSettings, 'uangPisah'> & { uangPisah: Json<PayrollSettings['uangPisah']>; revision: number };
    payComponents: RevisedRecord &
      Required<PayComponent> & {
        name: string;
        source: Component['source'];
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
    openingMonths: Owned & OpeningMonth & { employeeId: string };
    earlierEmployers: Owned & EarlierEmployer & { employeeId: string; year: number };
  }
}
