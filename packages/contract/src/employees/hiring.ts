import { z } from 'zod';
import { field, operation, refusal, shown } from '../core';
import {
  bankFields,
  bpjsFields,
  contactFields,
  familyFields,
  identityChecks,
  payFields,
  personalFields,
  ptkpField,
  taxFields,
  workFields,
} from './details';
import { workerTypes } from './person';

export const NewEmployee = z
  .object({
    ...personalFields,
    ...contactFields,
    ...familyFields,
    ...workFields,
    joinDate: field.date,
    workerType: z.enum(workerTypes),
    /** The last day of a contract worker's first term. */
    contractEnd: field.optional(field.date),
    positionId: field.id,
    managerId: field.optional(field.id),
    /** The head office unless stated. */
    locationId: field.optional(field.id),
    /** Unless stated, staff must clock and non-employees need not. */
    mustClock: field.optional(z.boolean()),
    baseSalary: field.rupiah,
    ...payFields,
    ...bankFields,
    ptkpStatus: ptkpField,
    ...taxFields,
    ...bpjsFields,
  })
  .check(...identityChecks);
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
    input: NewEmployee.safeExtend({
      /** Invites them to sign in, if they have an e-mail address or a mobile number. */
      invite: z.boolean().default(true),
    }),
    output: shown.created,
  }),
};
