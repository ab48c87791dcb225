import { ptkpStatuses, taxMethods, taxTreatments } from '@cloud-hr/rules/taxpayer';
import { religions } from '@cloud-hr/rules/worker';
import { z } from 'zod';
import { field, operation, refusal, shown } from '../core';
import { workerTypes } from './person';

export const payBases = ['monthly', 'daily'] as const;
export type PayBasis = (typeof payBases)[number];

export const NewEmployee = z.object({
  number: field.text(30),
  fullName: field.name,
  nik: field.nik,
  npwp: field.optional(field.npwp),
  email: field.optional(field.email),
  phone: field.optional(field.phone),
  religion: field.optional(z.enum(religions)),
  joinDate: field.date,
  workerType: z.enum(workerTypes),
  positionId: field.id,
  managerId: field.optional(field.id),
  /** The head office unless stated. */
  locationId: field.optional(field.id),
  baseSalary: field.rupiah,
  payBasis: z.enum(payBases).default('monthly'),
  ptkpStatus: z.enum(ptkpStatuses),
  /** Follows the worker type unless stated. */
  taxTreatment: field.optional(z.enum(taxTreatments)),
  taxMethod: z.enum(taxMethods).default('gross'),
  bankBic: field.optional(field.text(11)),
  bankAccount: field.optional(
    field.digits(5, 34, { id: 'Nomor rekening terdiri dari 5–34 digit.', en: 'An account number has 5 to 34 digits.' }),
  ),
});
export type NewEmployee = z.infer<typeof NewEmployee>;

export const hiringRefusals = {
  numberTaken: refusal(
    'employees.numberTaken',
    { id: 'Nomor karyawan ini sudah dipakai.', en: 'Another employee has this number.' },
    { status: 409, field: 'number' },
  ),
};

export const hiringOperations = {
  create: operation({
    route: 'POST /employees',
    summary: { id: 'Tambah karyawan', en: 'Add an employee' },
    access: 'employees.manage',
    input: NewEmployee.extend({
      /** Invites them to sign in, if they have an e-mail address or a mobile number. */
      invite: z.boolean().default(true),
    }),
    output: shown.created,
  }),
};
