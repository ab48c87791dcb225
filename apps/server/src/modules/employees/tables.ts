import type {
  BpjsEnrolment,
  Dependant,
  DocumentKind,
  ExitReason,
  MaritalStatus,
  PayBasis,
  Sex,
  WorkerType,
} from '@cloud-hr/contract/employees';
import type { MovementType } from '@cloud-hr/contract/movements';
import type { BasisPoints, Rupiah } from '@cloud-hr/rules/money';
import type { EarlierTreatment, PtkpStatus, TaxMethod, TaxTreatment } from '@cloud-hr/rules/taxpayer';
import type { Instant, LocalDate } from '@cloud-hr/rules/time';
import type { Religion } from '@cloud-hr/rules/worker';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import type { Json, OptionalJson, Owned, OwnedRecord, RevisedRecord, Tables } from '#platform/database';

declare module '#platform/database' {
  interface Tables {
    employees: RevisedRecord & {
      /** The same for every employment of one person. */
      personId: Generated<string>;
      /** The employment before a rehire or a transfer within the group, and the company that it was in. */
      previousEmployeeId: string | null;
      previousCompanyId: string | null;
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
      sex: Sex | null;
      religion: Religion | null;
      maritalStatus: MaritalStatus | null;
      address: string | null;
      emergencyName: string | null;
      emergencyRelation: string | null;
      emergencyPhone: string | null;
      dependants: OptionalJson<Dependant[]>;
      /** Three letters, as in ISO 3166. */
      nationality: Generated<string>;
      passportNumber: string | null;
      joinDate: LocalDate;
      serviceDate: LocalDate;
      probationEnd: LocalDate | null;
      /** The last day of employment. */
      endDate: LocalDate | null;
      leavingReason: ExitReason | null;
      mustClock: Generated<boolean>;
      machinePin: string | null;
      payBasis: PayBasis;
      overtimeExempt: Generated<boolean>;
      bankBic: string | null;
      bankAccount: string | null;
      bankHolder: string | null;
      /** The latest. `treatmentIn` gives that of a month. */
      taxTreatment: TaxTreatment;
      earlierTreatments: OptionalJson<EarlierTreatment[]>;
      taxMethod: TaxMethod;
      treatyRate: BasisPoints | null;
      domicileReceipt: string | null;
      foreignTin: string | null;
      taxCountry: string | null;
      kitasNumber: string | null;
      hasSecondEmployer: Generated<boolean>;
      bpjsKesehatanNumber: string | null;
      bpjsKpj: string | null;
      bpjsEnrolment: Json<BpjsEnrolment>;
      extraHealthMembers: Generated<number>;
      updatedAt: Instant;
    };
    /** A term as it was agreed. Someone who leaves early serves it only to `employees.endDate`. */
    contracts: RevisedRecord & {
      employeeId: string;
      startDate: LocalDate;
      endDate: LocalDate;
      reference: string | null;
    };
    documents: RevisedRecord & {
      employeeId: string;
      kind: DocumentKind;
      title: string | null;
      fileId: string;
      expiresOn: LocalDate | null;
      uploadedAt: Instant;
      uploadedBy: string;
      /** The earlier employment's document that this is a copy of. */
      originalId: string | null;
    };
    sentReminders: Owned & { employeeId: string; recordId: string; dueOn: LocalDate; daysAhead: number };
    ptkpStatuses: Owned & { employeeId: string; fromYear: number; status: PtkpStatus };
    /** A null field is one that the movement leaves as it was. */
    movements: OwnedRecord & {
      sequence: GeneratedAlways<number>;
      employeeId: string;
      type: MovementType;
      effectiveDate: LocalDate;
      toPositionId: string | null;
      toManagerId: string | null;
      clearsManager: Generated<boolean>;
      toLocationId: string | null;
      toWorkerType: WorkerType | null;
      newSalary: Rupiah | null;
      leavingReason: ExitReason | null;
      otherCompanyId: string | null;
      otherCompanyName: string | null;
      otherEmployeeId: string | null;
      requestId: string | null;
      causeId: string | null;
      note: string | null;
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

export type EmployeeRecord = Selectable<Tables['employees']>;
