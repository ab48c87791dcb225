import {
  describeMonths,
  employeeLabels as labels,
  maritalStatusLabels,
  payBasisLabels,
  relationLabels,
  sexLabels,
  type BpjsEnrolment,
  type Dependant,
} from '@cloud-hr/contract/employees';
import { findBank } from '@cloud-hr/rules/banks';
import { formatRate } from '@cloud-hr/rules/money';
import { taxMethodLabels, taxTreatmentLabels } from '@cloud-hr/rules/taxpayer';
import { joinWordings, type Phrase, type Wording } from '@cloud-hr/rules/text';
import { formatDate } from '@cloud-hr/rules/time';
import { bpjsProgrammeLabels, bpjsProgrammes, religionLabels } from '@cloud-hr/rules/worker';
import { audit, findOne, type AuditedFields, type Change, type Scope } from '#pipeline';
import type { EmployeeRecord } from './tables';

/** Notes a change under an employee's name. Refuses one who is not this company's. */
export async function auditEmployee(
  scope: Scope,
  employeeId: string,
  what: Wording | null,
  changes: Change[] = [],
): Promise<void> {
  const { fullName } = await findOne(scope.db.selectFrom('employees').select('fullName').where('id', '=', employeeId));
  audit(scope, { subject: joinWordings([fullName, what]), employeeId, changes });
}

/** An audited field whose values a manager may not see. */
export function confidential<Value>(label: Phrase, show?: (value: Value) => Wording) {
  return { label, show, needs: 'pay.read' } as const;
}

const showDependants = (dependants: Dependant[]) =>
  joinWordings(
    dependants.map(({ name, relation, birthDate }) =>
      joinWordings([name, relationLabels[relation], birthDate && formatDate(birthDate)]),
    ),
    '; ',
  );

const showEnrolment = (enrolment: BpjsEnrolment) =>
  joinWordings(
    bpjsProgrammes.map(
      (programme) =>
        enrolment[programme] &&
        joinWordings([bpjsProgrammeLabels[programme], describeMonths(enrolment[programme])], ' '),
    ),
    ', ',
  );

export const auditedFields: AuditedFields<Partial<EmployeeRecord>> = {
  number: labels.number,
  fullName: labels.fullName,
  nationality: confidential(labels.nationality),
  nik: confidential(labels.nik),
  passportNumber: confidential(labels.passportNumber),
  birthDate: confidential(labels.birthDate, formatDate),
  birthPlace: confidential(labels.birthPlace),
  sex: confidential(labels.sex, (sex) => sexLabels[sex]),
  religion: confidential(labels.religion, (religion) => religionLabels[religion]),
  maritalStatus: confidential(labels.maritalStatus, (status) => maritalStatusLabels[status]),
  email: labels.email,
  phone: labels.phone,
  address: confidential(labels.address),
  emergencyName: confidential(labels.emergencyName),
  emergencyRelation: confidential(labels.emergencyRelation),
  emergencyPhone: confidential(labels.emergencyPhone),
  dependants: confidential(labels.dependants, showDependants),
  serviceDate: { label: labels.serviceDate, show: formatDate },
  probationEnd: { label: labels.probationEnd, show: formatDate },
  mustClock: labels.mustClock,
  machinePin: labels.machinePin,
  payBasis: confidential(labels.payBasis, (basis) => payBasisLabels[basis]),
  overtimeExempt: confidential(labels.overtimeExempt),
  bankBic: confidential(labels.bankBic, (bic) => findBank(bic)?.name ?? bic),
  bankAccount: confidential(labels.bankAccount),
  bankHolder: confidential(labels.bankHolder),
  npwp: confidential(labels.npwp),
  taxTreatment: confidential(labels.taxTreatment, (treatment) => taxTreatmentLabels[treatment]),
  taxMethod: confidential(labels.taxMethod, (method) => taxMethodLabels[method]),
  treatyRate: confidential(labels.treatyRate, formatRate),
  domicileReceipt: confidential(labels.domicileReceipt),
  foreignTin: confidential(labels.foreignTin),
  taxCountry: confidential(labels.taxCountry),
  kitasNumber: confidential(labels.kitasNumber),
  hasSecondEmployer: confidential(labels.hasSecondEmployer),
  bpjsKesehatanNumber: confidential(labels.bpjsKesehatanNumber),
  bpjsKpj: confidential(labels.bpjsKpj),
  bpjsEnrolment: confidential(labels.bpjsEnrolment, showEnrolment),
  extraHealthMembers: confidential(labels.extraHealthMembers),
};
