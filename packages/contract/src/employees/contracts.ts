import { z } from 'zod';
import { byId, field, operation, refusal, saying, shown } from '../core';

/** One term of a fixed-term contract (PKWT): the first, or an extension. */
export const ContractTerm = z.object({
  id: shown.id,
  employeeId: shown.id,
  startDate: shown.date,
  endDate: shown.date,
  reference: z.string().nullable(),
  /** Where it goes beyond the law of its first day. */
  warnings: z.array(shown.phrase),
  /** It has been neither extended nor followed by another worker type. */
  hasNoSequel: z.boolean(),
  revision: z.int(),
});
export type ContractTerm = z.infer<typeof ContractTerm>;

const TermDates = z
  .object({ startDate: field.date, endDate: field.date })
  .refine(
    ({ startDate, endDate }) => startDate <= endDate,
    saying({ id: 'Akhir kontrak mendahului awalnya.', en: 'The contract ends before it starts.' }, 'endDate'),
  );

const TermDetails = TermDates.safeExtend({ reference: field.optional(field.text(60)) });

export const contractRefusals = {
  overlap: refusal(
    'employees.contractsOverlap',
    {
      id: 'Masa ini bertumpuk dengan kontrak lain karyawan ini.',
      en: "This overlaps another of the employee's terms.",
    },
    { status: 409, field: 'startDate' },
  ),
  notOnContract: refusal(
    'employees.notOnContract',
    {
      id: 'Pada tanggal ini karyawan tidak bekerja dengan status kontrak (PKWT).',
      en: 'The employee is not working on a fixed-term contract on this day.',
    },
    { field: 'startDate' },
  ),
};

export const contractOperations = {
  listContracts: operation({
    route: 'GET /employees/{employeeId}/contracts',
    summary: { id: 'Daftar kontrak', en: "List the terms of an employee's fixed-term contract" },
    access: 'employees.read',
    input: z.object({ employeeId: field.id }),
    output: z.array(ContractTerm),
  }),
  checkContract: operation({
    route: 'GET /contract-warnings',
    summary: { id: 'Periksa jangka waktu PKWT', en: 'Test a term against the legal limits, counting earlier terms' },
    access: 'employees.manage',
    input: TermDates.safeExtend({ employeeId: field.id.optional() }),
    output: z.array(shown.phrase),
  }),
  addContract: operation({
    route: 'POST /employees/{employeeId}/contracts',
    summary: { id: 'Tambah atau perpanjang kontrak', en: 'Add a contract term' },
    access: 'employees.manage',
    input: TermDetails.safeExtend({ employeeId: field.id }),
    output: shown.created,
  }),
  updateContract: operation({
    route: 'PUT /contracts/{id}',
    summary: { id: 'Ubah kontrak', en: 'Edit a contract term' },
    access: 'employees.manage',
    input: TermDetails.safeExtend({ id: field.id, revision: field.revision }),
    output: shown.nothing,
  }),
  deleteContract: operation({
    route: 'DELETE /contracts/{id}',
    summary: { id: 'Hapus kontrak', en: 'Delete a contract term' },
    access: 'employees.manage',
    input: byId,
    output: shown.nothing,
  }),
};
