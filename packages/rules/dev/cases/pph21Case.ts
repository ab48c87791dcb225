import { z } from 'zod';
import { ptkpStatuses, taxMethods, taxTreatments } from '../../src/taxpayer';

export const inputKeys = {
  income: [
    'allowances',
    'amount',
    'benefitInKind',
    'bonus',
    'employerJkk',
    'employerJkm',
    'employerKesehatan',
    'fee',
    'honorarium',
    'overtime',
    'pension',
    'salary',
    'taxAllowance',
    'thr',
    'wage',
  ],
  neverEarned: ['excludedCosts', 'unpaidAbsence'],
  oldAge: ['employeeJht', 'employeeJp', 'employeePension'],
  other: ['zakat', 'days'],
  ignored: ['employeeKesehatan', 'employerJht', 'employerJp', 'employerPension', 'loanInstalment'],
} as const;

const monthNumber = z.int().min(1).max(12);
const figures = z.record(z.string(), z.unknown());

const CaseMonth = z.strictObject({
  period: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
  inputs: z.partialRecord(z.enum(Object.values(inputKeys).flat()), z.int()),
  expected: figures.default({}),
});
export type CaseMonth = z.infer<typeof CaseMonth>;

const prose = z.unknown().optional();

export const Pph21Case = z.strictObject({
  id: prose,
  origin: prose,
  source: prose,
  title: prose,
  note: prose,
  workerKind: z.enum([...taxTreatments, 'severance', 'pensionLumpSum']),
  ptkp: z
    .string()
    .transform((status) => status.replace('/', ''))
    .pipe(z.enum(ptkpStatuses))
    .nullish(),
  year: z.int(),
  joinMonth: monthNumber.nullish(),
  exitMonth: monthNumber.nullish(),
  annualise: z.boolean().default(false),
  method: z.enum(taxMethods).default('gross'),
  taxId: z.enum(['npwp', 'nikOnly', 'none']).default('npwp'),
  dtpMonths: z.array(monthNumber).default([]),
  previousEmployer: z.strictObject({ net: z.int(), tax: z.int() }).nullish(),
  months: z.array(CaseMonth).min(1),
  expectedAnnual: figures.nullish(),
});
export type Pph21Case = z.infer<typeof Pph21Case>;
