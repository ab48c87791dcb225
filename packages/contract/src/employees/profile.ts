import { ptkpStatuses, taxMethods, taxTreatments } from '@cloud-hr/rules/taxpayer';
import { bpjsProgrammes, religions } from '@cloud-hr/rules/worker';
import { z } from 'zod';
import { byId, field, operation, refusal, saying, shown } from '../core';
import {
  bankFields,
  BpjsEnrolment,
  bpjsFields,
  contactFields,
  familyFields,
  identityChecks,
  payFields,
  personalFields,
  taxFields,
  workFields,
} from './details';
import { exitReasons, maritalStatuses, payBases, relations, sexes } from './labels';
import { EmployeeRow } from './lists';

const text = z.string().nullable();

/** What only the employee and the admins may see. */
export const PrivateDetails = z.object({
  nationality: z.string(),
  nik: text,
  passportNumber: text,
  birthDate: shown.date.nullable(),
  birthPlace: text,
  sex: z.enum(sexes).nullable(),
  religion: z.enum(religions).nullable(),
  maritalStatus: z.enum(maritalStatuses).nullable(),
  address: text,
  emergencyName: text,
  emergencyRelation: text,
  emergencyPhone: text,
  dependants: z.array(z.object({ name: z.string(), relation: z.enum(relations), birthDate: shown.date.nullable() })),
  signInAddress: text,
  machinePin: text,
  leavingReason: z.enum(exitReasons).nullable(),
  baseSalary: shown.rupiah,
  payBasis: z.enum(payBases),
  overtimeExempt: z.boolean(),
  bankBic: text,
  bankAccount: text,
  bankHolder: text,
  npwp: text,
  /** This tax year's. */
  ptkpStatus: z.enum(ptkpStatuses),
  ptkpYears: z.array(z.object({ fromYear: z.int(), status: z.enum(ptkpStatuses) })),
  taxTreatment: z.enum(taxTreatments),
  /** What held before `taxTreatment`, in order, each until its last tax month. */
  earlierTreatments: z.array(z.object({ treatment: z.enum(taxTreatments), until: shown.period })),
  taxMethod: z.enum(taxMethods),
  treatyRate: z.int().nullable(),
  domicileReceipt: text,
  foreignTin: text,
  taxCountry: text,
  kitasNumber: text,
  hasSecondEmployer: z.boolean(),
  bpjsKesehatanNumber: text,
  bpjsKpj: text,
  bpjsEnrolment: z.partialRecord(
    z.enum(bpjsProgrammes),
    z.object({ from: shown.period.nullable(), to: shown.period.nullable() }),
  ),
  extraHealthMembers: z.int(),
});
export type PrivateDetails = z.infer<typeof PrivateDetails>;

export const Employee = EmployeeRow.omit({ baseSalary: true, nik: true }).extend({
  revision: z.int(),
  serviceDate: shown.date,
  probationEnd: shown.date.nullable(),
  mustClock: z.boolean(),
  /** Null for their manager. */
  details: PrivateDetails.nullable(),
  /** For admins: what looks wrong in the record. */
  warnings: z.array(shown.phrase),
  /** For admins: the same person's other employments in this company. */
  otherEmployments: z.array(
    z.object({ id: shown.id, number: z.string(), joinDate: shown.date, endDate: shown.date.nullable() }),
  ),
});
export type Employee = z.infer<typeof Employee>;

export const profileRefusals = {
  onlyPtkp: refusal(
    'employees.onlyPtkp',
    { id: 'Karyawan harus punya satu status PTKP.', en: 'An employee must keep one PTKP status.' },
    { status: 409 },
  ),
};

const Revised = z.object({ id: field.id, revision: field.revision });

/** Wider than `field.year`: the first status dates from the year of joining. */
const PtkpYear = byId.extend({ fromYear: z.int().min(1900).max(2099) });

export const treatmentRefusals = {
  secondAnnualSlip: refusal('employees.secondAnnualSlip', ({ name, year }: { name: string; year: number }) => ({
    id: `${name} akan memerlukan 1721-A1 kedua untuk ${year}. Mulai perlakuan ini pada Januari, mundurkan ke bulan perubahan sebelumnya, atau catat berhenti lalu rekrut kembali.`,
    en: `${name} would need a second 1721-A1 for ${year}. Start this treatment in January, date it back to the month of the earlier change, or record an exit and a rehire.`,
  })),
};

export const profileOperations = {
  get: operation({
    route: 'GET /employees/{id}',
    summary: { id: 'Profil karyawan', en: "Read an employee's profile" },
    access: 'employees.read',
    input: byId,
    output: Employee,
  }),
  updatePersonal: operation({
    route: 'PUT /employees/{id}/personal',
    summary: { id: 'Ubah data pribadi', en: 'Edit personal data' },
    access: 'employees.manage',
    input: Revised.extend(personalFields).check(...identityChecks),
    output: shown.nothing,
  }),
  updateContact: operation({
    route: 'PUT /employees/{id}/contact',
    summary: { id: 'Ubah kontak karyawan', en: "Edit an employee's contact details" },
    access: 'employees.manage',
    input: Revised.extend(contactFields),
    output: shown.nothing,
  }),
  updateOwnContact: operation({
    route: 'PUT /profile/contact',
    summary: { id: 'Ubah kontak sendiri', en: "Edit one's own contact details" },
    access: 'profile.own',
    input: z.object({ revision: field.revision, ...contactFields }),
    output: shown.nothing,
  }),
  updateFamily: operation({
    route: 'PUT /employees/{id}/dependants',
    summary: { id: 'Ubah keluarga dan tanggungan', en: 'Edit family and dependants' },
    access: 'employees.manage',
    input: Revised.extend(familyFields),
    output: shown.nothing,
  }),
  updateEmployment: operation({
    route: 'PUT /employees/{id}/employment',
    summary: { id: 'Ubah data kepegawaian', en: 'Edit employment details' },
    access: 'employees.manage',
    input: Revised.extend({ ...workFields, mustClock: z.boolean() }),
    output: shown.nothing,
  }),
  updatePay: operation({
    route: 'PUT /employees/{id}/pay-settings',
    summary: { id: 'Ubah pengaturan upah', en: 'Edit pay basis and overtime exemption' },
    access: 'pay.manage',
    input: Revised.extend(payFields),
    output: shown.nothing,
  }),
  updateBank: operation({
    route: 'PUT /employees/{id}/bank-account',
    summary: { id: 'Ubah rekening bank', en: 'Change a bank account' },
    access: 'pay.manage',
    input: Revised.extend(bankFields)
      .refine(
        ({ bankBic, bankAccount }) => bankBic || !bankAccount,
        saying({ id: 'Pilih banknya.', en: 'Choose the bank.' }, 'bankBic'),
      )
      .refine(
        ({ bankBic, bankAccount }) => bankAccount || !bankBic,
        saying({ id: 'Isi nomor rekeningnya.', en: 'Enter the account number.' }, 'bankAccount'),
      ),
    output: shown.nothing,
  }),
  updateTax: operation({
    route: 'PUT /employees/{id}/tax-settings',
    summary: { id: 'Ubah data pajak', en: 'Edit tax details' },
    access: 'pay.manage',
    input: Revised.extend({
      ...taxFields,
      taxTreatment: z.enum(taxTreatments),
      /** Unless stated, a new treatment starts in the first month whose pay is not locked. */
      treatmentFrom: field.optional(field.period),
    }),
    output: shown.nothing,
  }),
  updateBpjs: operation({
    route: 'PUT /employees/{id}/bpjs',
    summary: { id: 'Ubah kepesertaan BPJS', en: 'Edit BPJS membership' },
    access: 'pay.manage',
    input: Revised.extend({ ...bpjsFields, bpjsEnrolment: BpjsEnrolment }),
    output: shown.nothing,
  }),
  setPtkp: operation({
    route: 'PUT /employees/{id}/ptkp-statuses/{fromYear}',
    summary: { id: 'Tetapkan status PTKP', en: 'Set the PTKP status from a tax year on' },
    access: 'pay.manage',
    input: PtkpYear.extend({ status: z.enum(ptkpStatuses) }),
    output: shown.nothing,
  }),
  deletePtkp: operation({
    route: 'DELETE /employees/{id}/ptkp-statuses/{fromYear}',
    summary: { id: 'Hapus perubahan status PTKP', en: 'Delete a change of PTKP status' },
    access: 'pay.manage',
    input: PtkpYear,
    output: shown.nothing,
  }),
};
