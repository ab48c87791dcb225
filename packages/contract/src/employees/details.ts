import { taxMethods, taxTreatments } from '@cloud-hr/rules/taxpayer';
import { joinWordings, type Phrase } from '@cloud-hr/rules/text';
import { formatPeriod } from '@cloud-hr/rules/time';
import { bpjsProgrammes, religions } from '@cloud-hr/rules/worker';
import { z } from 'zod';
import { endsAfterStart, field, saying } from '../core';
import { maritalStatuses, payBases, relations, sexes } from './labels';

export const INDONESIA = 'IDN';

export const Dependant = z.object({
  name: field.name,
  relation: z.enum(relations),
  birthDate: field.optional(field.date),
});
export type Dependant = z.infer<typeof Dependant>;

/** A programme that is left out is not joined. A null month follows the start or end of the employment. */
export const BpjsEnrolment = z.partialRecord(
  z.enum(bpjsProgrammes),
  z
    .object({ from: field.optional(field.period), to: field.optional(field.period) })
    .refine(({ from, to }) => from === null || endsAfterStart[0]({ from, to }), endsAfterStart[1]),
);
export type BpjsEnrolment = z.infer<typeof BpjsEnrolment>;

/** Null for a programme that runs as long as the employment. */
export function describeMonths({ from, to }: { from: string | null; to: string | null }): Phrase | null {
  if (!from && !to) return null;
  return joinWordings(
    [
      from ? { id: `sejak ${formatPeriod(from).id}`, en: `from ${formatPeriod(from).en}` } : null,
      to ? { id: `sampai ${formatPeriod(to).id}`, en: `to ${formatPeriod(to).en}` } : null,
    ],
    ' ',
  );
}

/** Three letters, as in ISO 3166. */
const Country = z
  .string()
  .trim()
  .toUpperCase()
  .max(3)
  .regex(/^[A-Z]{3}$/);

export const personalFields = {
  fullName: field.name,
  nationality: Country.default(INDONESIA),
  nik: field.optional(field.nik),
  passportNumber: field.optional(field.text(20)),
  birthDate: field.optional(field.date),
  birthPlace: field.optional(field.name),
  sex: field.optional(z.enum(sexes)),
  religion: field.optional(z.enum(religions)),
  maritalStatus: field.optional(z.enum(maritalStatuses)),
};

type Identity = { nationality: string; nik: string | null; passportNumber: string | null };

// `when` makes these run beside other failed checks, so that a form shows every problem at once.
export const identityChecks = [
  z.refine<Identity>(({ nationality, nik }) => nationality !== INDONESIA || nik !== null, {
    ...saying({ id: 'NIK wajib untuk warga negara Indonesia.', en: 'An Indonesian citizen needs a NIK.' }, 'nik'),
    when: ({ value }) => value instanceof Object,
  }),
  z.refine<Identity>(({ nationality, passportNumber }) => nationality === INDONESIA || passportNumber !== null, {
    ...saying(
      { id: 'Nomor paspor wajib untuk warga negara asing.', en: 'A foreigner needs a passport number.' },
      'passportNumber',
    ),
    when: ({ value }) => value instanceof Object,
  }),
];

export const contactFields = {
  email: field.optional(field.email),
  phone: field.optional(field.phone),
  address: field.optional(field.text(300)),
  emergencyName: field.optional(field.name),
  emergencyRelation: field.optional(field.text(40)),
  emergencyPhone: field.optional(field.phone),
};

export const familyFields = { dependants: z.array(Dependant).max(20).default([]) };

export const workFields = {
  number: field.text(30),
  /** Where service counts from, for leave, THR and severance. The join date unless stated. */
  serviceDate: field.optional(field.date),
  probationEnd: field.optional(field.date),
  /** As the attendance machine knows them. */
  machinePin: field.optional(field.text(20)),
};

export const payFields = {
  payBasis: z.enum(payBases).default('monthly'),
  overtimeExempt: z.boolean().default(false),
};

export const bankFields = {
  bankBic: field.optional(field.text(11)),
  bankAccount: field.optional(
    field.digits(5, 34, { id: 'Nomor rekening terdiri dari 5–34 digit.', en: 'An account number has 5 to 34 digits.' }),
  ),
  /** The employee's own name unless stated. */
  bankHolder: field.optional(field.name),
};

export const taxFields = {
  npwp: field.optional(field.npwp),
  /** Follows the worker type unless stated. */
  taxTreatment: field.optional(z.enum(taxTreatments)),
  taxMethod: z.enum(taxMethods).default('gross'),
  /** A tax treaty's rate for a non-resident, in hundredths of a percent. */
  treatyRate: field.optional(z.int().min(0).max(2000)),
  /** The receipt number of the certificate of domicile that a treaty rate needs. */
  domicileReceipt: field.optional(field.text(60)),
  /** A non-resident's tax number in their own country. */
  foreignTin: field.optional(field.text(40)),
  /** Where a non-resident is taxed, if that is not the country of their nationality. */
  taxCountry: field.optional(Country),
  kitasNumber: field.optional(field.text(40)),
  /** Stated on the annual slip. It does not change the tax. */
  hasSecondEmployer: z.boolean().default(false),
};

export const bpjsFields = {
  bpjsKesehatanNumber: field.optional(
    field.digits(11, 13, { id: 'Nomor kartu terdiri dari 11–13 digit.', en: 'A card number has 11 to 13 digits.' }),
  ),
  bpjsKpj: field.optional(field.text(20)),
  /** Unless stated, staff join every programme and non-employees none. */
  bpjsEnrolment: field.optional(BpjsEnrolment),
  /** Family beyond the spouse and three children, each at a further 1%. */
  extraHealthMembers: z.int().min(0).max(20).default(0),
};
