import type { PayBasis, WorkerType } from '@cloud-hr/contract/employees';
import type { MovementType } from '@cloud-hr/contract/movements';
import type { BasisPoints, Rupiah } from '@cloud-hr/rules/money';
import type { PtkpStatus, TaxMethod, TaxTreatment } from '@cloud-hr/rules/taxpayer';
import type { Instant, LocalDate, Period } from '@cloud-hr/rules/time';
import type { BpjsProgramme, LeavingReason, Religion } from '@cloud-hr/rules/worker';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Json, Owned, OwnedRecord, RevisedRecord } from '#platform/database';

/** A programme that is left out is not joined. A null month follows the start or end of the employment. */
type BpjsEnrolment = Partial<Record<BpjsProgramme, { from: Period | null; to: Period | null }>>;

declare module '#platform/database' {
  interface Tables {
    employees: RevisedRecord & {
      number: string;
      fullName: string;
      searchText: GeneratedAlways<string>;
      /** Null only for a foreigner, who has a passport number instead. */
      nik: string | null;
      npwp: string | null;
      email: string | null;
      phone: string | null;
      birthDate: LocalDate | null;
      birthPlace: string | null;
      sex: 'male' | 'female' | null;
      religion: Religion | null;
      address: string | null;
      /** Three letters, as in ISO 3166. */
      nationality: Generated<string>;
      passportNumber: string | null;
      joinDate: LocalDate;
      serviceDate: LocalDate;
      /** The last day of employment. */
      endDate: LocalDate | null;
      leavingReason: LeavingReason | 'groupTransfer' | null;
      mustClock: Generated<boolean>;
      machinePin: string | null;
      payBasis: PayBasis;
      overtimeExempt: Generated<boolean>;
      bankBic: string | null;
      bankAccount: string | null;
      bankHolder: string | null;
      taxTreatment: TaxTreatment;
      taxMethod: TaxMethod;
      treatyRate: BasisPoints | null;
      bpjsKesehatanNumber: string | null;
      bpjsKpj: string | null;
      bpjsEnrolment: Json<BpjsEnrolment>;
      extraHealthMembers: Generated<number>;
      updatedAt: Instant;
    };
    ptkpStatuses: Owned & { employeeId: string; fromYear: number; status: PtkpStatus };
    /** A null field is one that the movement leaves as it was. */
    movements: OwnedRecord & {
      sequence: GeneratedAlways<number>;
      employeeId: string;
      type: MovementType;
      effectiveDate: LocalDate;
      toPositionId: string | null;
      toManagerId: string | null;
      toLocationId: string | null;
      toWorkerType: WorkerType | null;
      newSalary: Rupiah | null;
      leavingReason: LeavingReason | 'groupTransfer' | null;
      recordedAt: Instant;
    };
    employeeTerms: Owned & {
      employeeId: string;
      validFrom: LocalDate;
      validTo: LocalDate;
      positionId: string;
      managerId: string | null;
      locationId: string;
      workerType: WorkerType;
      baseSalary: Rupiah;
    };
  }
}
