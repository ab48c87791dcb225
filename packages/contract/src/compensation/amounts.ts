import { z } from 'zod';
import { endsAfterStart, field, operation, pageOf, paging, refusal, saying, shown, sorting } from '../core';
import { Person } from '../employees';
import { Component, shareOfSalary } from './components';

/** All but `people` leave out non-employees, and anyone who has left before the first day. */
export const audiences = ['people', 'unit', 'position', 'recipients', 'everyone'] as const;
export type Audience = (typeof audiences)[number];

/** It holds until the next. `rate` is a share of base salary, and an `amount` of zero is a stop. */
export const DatedPay = z.object({ from: shown.date, amount: shown.rupiah.nullable(), rate: z.int().nullable() });
export type DatedPay = z.infer<typeof DatedPay>;

export const Recipient = z.object({
  employee: Person,
  /** In rupiah today, for a share of base salary too. */
  amount: shown.rupiah.nullable(),
  current: DatedPay.nullable(),
  next: DatedPay.nullable(),
});
export type Recipient = z.infer<typeof Recipient>;

const required = { id: 'Wajib diisi.', en: 'This is required.' };

export const amountRefusals = {
  notRecurring: refusal(
    'compensation.notRecurring',
    {
      id: 'Komponen ini diisi per penggajian atau sudah diarsipkan, jadi tidak punya jumlah tetap.',
      en: 'This component is entered in each run or is archived, so it takes no dated amount.',
    },
    { field: 'componentId' },
  ),
  nobodyChosen: refusal('compensation.nobodyChosen', {
    id: 'Tidak ada karyawan dalam pilihan ini pada tanggal tersebut.',
    en: 'Nobody is in this selection on those dates.',
  }),
};

export const amountOperations = {
  listRecipients: operation({
    route: 'GET /pay-components/{componentId}/amounts',
    summary: { id: 'Jumlah suatu komponen per karyawan', en: "List each current employee's amount of a component" },
    access: 'pay.read',
    input: z.object({
      componentId: field.id,
      search: field.search,
      orgUnitId: field.id.optional(),
      ...sorting(['recipientsFirst', 'fullName', 'amount']),
      ...paging,
    }),
    output: pageOf(Recipient).extend({ sum: shown.rupiah }),
  }),
  listAmounts: operation({
    route: 'GET /employees/{employeeId}/pay-amounts',
    summary: { id: 'Tunjangan dan potongan seorang karyawan', en: "List an employee's allowances and deductions" },
    access: 'employees.read',
    input: z.object({ employeeId: field.id }),
    output: z.array(
      z.object({
        component: Component.pick({ id: true, name: true, kind: true, source: true, archived: true }),
        history: z.array(DatedPay),
      }),
    ),
  }),
  setAmounts: operation({
    route: 'POST /pay-components/{componentId}/amounts',
    summary: { id: 'Tetapkan jumlah komponen', en: "Set a component's amount from a date, for one person or many" },
    access: 'pay.manage',
    input: z
      .object({
        componentId: field.id,
        audience: z.enum(audiences).default('people'),
        employeeIds: z.array(field.id).max(10_000).default([]),
        /** With the units below it. */
        orgUnitId: field.optional(field.id),
        positionId: field.optional(field.id),
        from: field.date,
        /** Afterwards each person is back on what they had. Without it, the amount holds until their next change. */
        to: field.optional(field.date),
        amount: field.optional(field.rupiah),
        rate: field.optional(shareOfSalary),
      })
      .refine(...endsAfterStart)
      .refine(
        ({ amount, rate }) => (amount === null) !== (rate === null),
        saying({ id: 'Isi jumlah atau persentasenya.', en: 'Give either an amount or a percentage.' }, 'amount'),
      )
      .refine((input) => input.audience !== 'people' || input.employeeIds.length > 0, saying(required, 'employeeIds'))
      .refine((input) => input.audience !== 'unit' || input.orgUnitId !== null, saying(required, 'orgUnitId'))
      .refine((input) => input.audience !== 'position' || input.positionId !== null, saying(required, 'positionId')),
    output: z.object({ people: z.int() }),
  }),
  deleteAmount: operation({
    route: 'DELETE /employees/{employeeId}/pay-amounts/{componentId}/{from}',
    summary: { id: 'Hapus perubahan jumlah komponen', en: 'Delete a dated amount, so that the one before it runs on' },
    access: 'pay.manage',
    input: z.object({ employeeId: field.id, componentId: field.id, from: field.date }),
    output: shown.nothing,
  }),
};
