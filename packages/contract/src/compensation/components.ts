import {
  componentKinds,
  naturaLimitLabels,
  ownComponentSources,
  taxLineLabels,
  taxLinesByKind,
  wageClasses,
  wageClassesFor,
} from '@cloud-hr/rules/compensation';
import { keysOf } from '@cloud-hr/rules/lists';
import { HUNDRED_PERCENT } from '@cloud-hr/rules/money';
import { plural, type Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { field, noInput, operation, refusal, saying, shown } from '../core';

const kind = z.enum(componentKinds);
const source = z.enum(ownComponentSources);
const wageClass = z.enum(wageClasses);
const taxLine = z.enum(keysOf(taxLineLabels)).nullable();
const naturaLimit = z.enum(keysOf(naturaLimitLabels)).nullable();

/** In basis points: 250 is 2.5%. */
export const shareOfSalary = z.int().min(1).max(HUNDRED_PERCENT);

export const Component = z.object({
  id: shown.id,
  name: z.string(),
  kind,
  source,
  wageClass,
  taxable: z.boolean(),
  taxLine,
  nonCash: z.boolean(),
  naturaLimit,
  capped: z.boolean(),
  amount: shown.rupiah.nullable(),
  rate: z.int().nullable(),
  archived: z.boolean(),
  /** How many people have it now or from a later date. */
  recipients: z.int(),
  revision: z.int(),
});
export type Component = z.infer<typeof Component>;

export const componentLabels = {
  name: { id: 'Nama di slip gaji', en: 'Name on the payslip' },
  kind: { id: 'Jenis', en: 'Kind' },
  source: { id: 'Cara menghitung', en: 'How it is counted' },
  wageClass: { id: 'Kelompok upah', en: 'Wage class' },
  taxLine: { id: 'Perlakuan pajak', en: 'Tax treatment' },
  nonCash: { id: 'Tidak dibayar tunai', en: 'Not paid in cash' },
  naturaLimit: { id: 'Batas bebas pajak', en: 'Tax-free limit' },
  capped: { id: 'Termasuk dalam batas potongan upah', en: 'Counts toward the ceiling on deductions' },
  amount: { id: 'Jumlah lazim', en: 'Usual amount' },
  rate: { id: 'Persentase lazim dari gaji pokok', en: 'Usual percentage of base salary' },
  archived: { id: 'Diarsipkan', en: 'Archived' },
} satisfies Texts;

/** Whatever is left out takes the usual value for the kind and source. */
const ComponentDetails = z
  .object({
    name: field.text(60),
    kind,
    source,
    wageClass: wageClass.optional(),
    /** Read only when `taxLine` is left out. */
    taxable: z.boolean().optional(),
    taxLine: taxLine.optional(),
    nonCash: z.boolean().optional(),
    naturaLimit: naturaLimit.optional(),
    capped: z.boolean().optional(),
    /** `amount` or `rate` fills in the form that gives the component to someone. Alone they pay nobody. */
    amount: field.optional(field.rupiah),
    rate: field.optional(shareOfSalary),
  })
  .refine(
    (component) => !component.taxLine || taxLinesByKind[component.kind].includes(component.taxLine),
    saying(
      { id: 'Tidak berlaku untuk jenis komponen ini.', en: 'This does not apply to this kind of component.' },
      'taxLine',
    ),
  )
  .refine(
    (component) => !component.wageClass || wageClassesFor(component).includes(component.wageClass),
    saying(
      {
        id: 'Hanya penghasilan tetap per bulan yang dapat menjadi upah.',
        en: 'Only a fixed monthly earning can be wage.',
      },
      'wageClass',
    ),
  );

export const componentRefusals = {
  nameTaken: refusal(
    'compensation.nameTaken',
    { id: 'Sudah ada komponen dengan nama itu.', en: 'A component with that name already exists.' },
    { status: 409, field: 'name' },
  ),
  natureFixed: refusal('compensation.natureFixed', {
    id: 'Jenis dan cara menghitung tidak dapat diubah. Arsipkan komponen ini dan buat yang baru.',
    en: 'The kind and the way of counting cannot change. Archive this component and add another.',
  }),
  stillPaid: refusal(
    'compensation.stillPaid',
    ({ recipients }: { recipients: number }) => ({
      id: `Komponen ini masih berlaku untuk ${recipients} orang. Hentikan dahulu sebelum mengarsipkannya.`,
      en: `This component still applies to ${plural(recipients, 'person', 'people')}. Stop it before archiving it.`,
    }),
    { status: 409 },
  ),
};

export const componentOperations = {
  listComponents: operation({
    route: 'GET /pay-components',
    summary: { id: 'Daftar komponen gaji', en: "List the company's own pay components" },
    access: 'pay.read',
    input: noInput,
    output: z.array(Component),
  }),
  createComponent: operation({
    route: 'POST /pay-components',
    summary: { id: 'Tambah komponen gaji', en: 'Add a pay component' },
    access: 'payroll.manage',
    input: ComponentDetails,
    output: shown.created,
  }),
  updateComponent: operation({
    route: 'PUT /pay-components/{id}',
    summary: { id: 'Ubah komponen gaji', en: 'Edit a pay component' },
    access: 'payroll.manage',
    input: ComponentDetails.safeExtend({ id: field.id, revision: field.revision }),
    output: shown.nothing,
  }),
  archiveComponent: operation({
    route: 'PUT /pay-components/{id}/archived',
    summary: { id: 'Arsipkan atau pulihkan komponen gaji', en: 'Archive or restore a pay component' },
    access: 'payroll.manage',
    input: z.object({ id: field.id, archived: z.boolean() }),
    output: shown.nothing,
  }),
  addStandardComponents: operation({
    route: 'POST /pay-components/standard-set',
    summary: { id: 'Pakai set komponen standar Indonesia', en: 'Add the Indonesian standard set of components' },
    access: 'payroll.manage',
    input: noInput,
    output: shown.nothing,
  }),
};
