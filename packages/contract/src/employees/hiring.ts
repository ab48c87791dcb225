import { ptkpStatuses } from '@cloud-hr/rules/taxpayer';
import { z } from 'zod';
import { byId, field, noInput, operation, refusal, shown } from '../core';
import {
  bankFields,
  bpjsFields,
  contactFields,
  familyFields,
  identityChecks,
  payFields,
  personalFields,
  taxFields,
  workFields,
} from './details';
import { Person, workerTypes } from './person';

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
    ptkpStatus: z.enum(ptkpStatuses),
    ...taxFields,
    ...bpjsFields,
  })
  .check(...identityChecks);
export type NewEmployee = z.infer<typeof NewEmployee>;

const beforeJoining = { id: 'Tanggal ini mendahului tanggal masuk.', en: 'This comes before the join date.' };

export const hiringRefusals = {
  numberTaken: refusal(
    'employees.numberTaken',
    { id: 'Nomor karyawan ini sudah dipakai.', en: 'Another employee has this number.' },
    { status: 409, field: 'number' },
  ),
  pinTaken: refusal(
    'employees.pinTaken',
    { id: 'PIN ini sudah dipakai karyawan lain.', en: 'Another employee has this PIN.' },
    { status: 409, field: 'machinePin' },
  ),
  contractBeforeJoining: refusal('employees.contractBeforeJoining', beforeJoining, { field: 'contractEnd' }),
  probationBeforeJoining: refusal('employees.probationBeforeJoining', beforeJoining, { field: 'probationEnd' }),
  serviceAfterJoining: refusal(
    'employees.serviceAfterJoining',
    {
      id: 'Masa kerja dimulai paling lambat pada tanggal masuk.',
      en: 'Service starts on the join date at the latest.',
    },
    { field: 'serviceDate' },
  ),
  unknownBank: refusal(
    'employees.unknownBank',
    { id: 'Pilih bank dari daftar.', en: 'Choose a bank from the list.' },
    { field: 'bankBic' },
  ),
  reportingLoop: refusal(
    'employees.reportingLoop',
    ({ name }: { name: string }) => ({
      id: `${name} akan menjadi atasan dirinya sendiri, langsung atau lewat orang lain.`,
      en: `${name} would end up reporting to themselves, directly or through others.`,
    }),
    { field: 'toManagerId' },
  ),
  hasRecords: refusal(
    'employees.hasRecords',
    {
      id: 'Karyawan ini sudah punya slip gaji, absensi, pengajuan, atau bawahan, jadi datanya harus disimpan. Catat pemberhentiannya.',
      en: 'This employee already has payslips, clocks, requests or reports, so the record must stay. End the employment instead.',
    },
    { status: 409 },
  ),
  isLinked: refusal(
    'employees.isLinked',
    {
      id: 'Data ini bersambung dengan masa kerja lain, jadi tidak dapat dihapus. Perpindahan yang belum berlaku dibatalkan dari perusahaan asal.',
      en: 'This record is linked to another employment, so it cannot be deleted. A coming transfer is withdrawn from the company being left.',
    },
    { status: 409 },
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
  suggestNumber: operation({
    route: 'GET /next-employee-number',
    summary: { id: 'Nomor karyawan berikutnya', en: 'Suggest the next employee number' },
    access: 'employees.manage',
    input: noInput,
    output: z.object({ number: z.string() }),
  }),
  /** A POST, so that the NIK stays out of addresses and logs. */
  findByNik: operation({
    route: 'POST /nik-searches',
    summary: { id: 'Cari pemilik NIK', en: 'Find the employees, past or present, who have a NIK' },
    access: 'pay.read',
    audited: false,
    input: z.object({ nik: field.nik }),
    output: z.array(Person.extend({ endDate: shown.date.nullable() })),
  }),
  delete: operation({
    route: 'DELETE /employees/{id}',
    summary: { id: 'Hapus karyawan yang salah input', en: 'Delete an employee entered by mistake' },
    access: 'employees.manage',
    input: byId,
    output: shown.nothing,
  }),
};
