import { keysOf, sumBy } from '@cloud-hr/rules/lists';
import type { Rupiah } from '@cloud-hr/rules/money';
import { standardComponents, type ComponentSource, type PayLine, type Payslip } from '@cloud-hr/rules/payroll';
import type { OwnComponent } from '#modules/compensation';
import { payField, totals } from '../pay-columns';
import { asMoney, type Field } from '../table';

/** A column of the other system's payroll, and the lines of ours that answer to it. */
export interface Measure extends Field<Rupiah> {
  componentIds: string[];
  /** For a total. */
  figureOf?(slip: Payslip): Rupiah;
  /** Some sheets write these as negative amounts. */
  isWithheld?: boolean;
  /** It rests on a month's attendance or decisions, of which a company that is moving in has no record here. */
  varies?: boolean;
}

const varyingSources: ComponentSource[] = ['manual', 'attendance', 'overtime'];
const varyingIds = ['thr', 'absence', 'unpaidLeave', 'partPaidLeave'];

const programmeGroups: [name: string, programmes: string[]][] = [
  ['BPJS Kesehatan', ['kesehatan']],
  ['BPJS Ketenagakerjaan', ['jht', 'jp', 'jkk', 'jkm']],
  ['BPJS', ['kesehatan', 'jht', 'jp', 'jkk', 'jkm']],
  ['JHT', ['jht']],
  ['JP', ['jp']],
  ['JKK', ['jkk']],
  ['JKM', ['jkm']],
];

/** A column that does not say whose share it holds is asked about. */
const bpjsMeasures = programmeGroups.flatMap(([name, programmes]): Measure[] => {
  const idsOf = (payer: string) =>
    programmes.map((programme) => programme + payer).filter((id) => id in standardComponents);
  const bare = `${name}|BPJS ${name}|Iuran ${name}`;
  const employer = {
    ...asMoney,
    key: idsOf('Employer').join('+'),
    label: { id: `${name} perusahaan`, en: `${name}, employer` },
    componentIds: idsOf('Employer'),
  };
  if (idsOf('Employee').length === 0) return [{ ...employer, names: bare }];
  const employee = {
    ...asMoney,
    key: idsOf('Employee').join('+'),
    label: { id: `${name} karyawan`, en: `${name}, employee` },
    componentIds: idsOf('Employee'),
    isWithheld: true,
  };
  return [employee, employer].map((measure) => ({ ...measure, perhaps: `${bare}|Potongan ${name}` }));
});

const totalMeasures: Measure[] = [
  { ...totals.gross, componentIds: [], figureOf: ({ gross }) => gross },
  { ...totals.deductions, componentIds: [], figureOf: ({ deductions, pph21 }) => deductions + pph21, isWithheld: true },
  { ...totals.net, componentIds: [], figureOf: ({ net }) => net },
];

export function measuresWith(own: readonly OwnComponent[]): Measure[] {
  const standard = keysOf(standardComponents).map((id) => ({ id, ...standardComponents[id] }));
  const components = [
    ...own.filter(({ archived }) => !archived),
    ...standard.filter(({ source }) => source !== 'bpjs'),
  ];
  const single = components.map((component) => ({
    ...payField(component),
    componentIds: [component.id],
    isWithheld: component.kind === 'deduction',
    varies: varyingSources.includes(component.source) || varyingIds.includes(component.id),
  }));
  return [...single, ...bpjsMeasures, ...totalMeasures];
}

export const linesOf = ({ componentIds }: Measure, { lines }: Payslip): PayLine[] =>
  lines.filter(({ componentId }) => componentIds.includes(componentId));

export const amountOf = (measure: Measure, slip: Payslip): Rupiah =>
  measure.figureOf?.(slip) ?? sumBy(linesOf(measure, slip), ({ amount }) => amount);
