import {
  nameOfRun,
  payslipLabels,
  runLabels,
  titleOfYearToDate,
  totalLabels,
  type Payslip,
  type PayslipLine,
} from '@cloud-hr/contract/payroll';
import { sumBy } from '@cloud-hr/rules/lists';
import { formatRupiah } from '@cloud-hr/rules/money';
import { runKindLabels, slipSectionLabels, type SlipSection } from '@cloud-hr/rules/payroll';
import { joinWordings, say, type Language, type Texts, type Wording } from '@cloud-hr/rules/text';
import { formatDate, formatPeriod } from '@cloud-hr/rules/time';
import type { Content, TableCell } from 'pdfmake/interfaces';
import type { Letterhead } from '#modules/companies';
import { pdfColors, type PdfDocument } from '#platform/pdf';

const text = {
  name: { id: 'Nama', en: 'Name' },
  number: { id: 'Nomor karyawan', en: 'Employee number' },
  position: { id: 'Jabatan', en: 'Position' },
  unit: { id: 'Unit', en: 'Unit' },
  total: { id: 'Jumlah', en: 'Total' },
  withheld: { id: 'Potongan dan pajak', en: 'Deductions and tax' },
  workings: { id: 'Cara menghitungnya', en: 'How it was worked out' },
  preview: { id: 'PRATINJAU, BELUM DIKUNCI', en: 'PREVIEW, NOT LOCKED' },
  confidential: { id: 'Pribadi dan rahasia', en: 'Private and confidential' },
} satisfies Texts;

type Say = (wording: Wording) => string;

function heading(slip: Payslip, { name, address, logo }: Letterhead, t: Say): Content {
  return {
    columnGap: 12,
    columns: [
      ...(logo ? [{ width: 'auto', stack: [{ image: logo, fit: [96, 40] as [number, number] }] }] : []),
      {
        stack: [
          { text: name, bold: true, fontSize: 12 },
          { text: address ?? '', style: 'muted' },
        ],
      },
      {
        width: 190,
        alignment: 'right',
        stack: [
          { text: t(payslipLabels.payslip), style: 'title' },
          t(nameOfRun(slip)),
          { text: slip.preview ? t(text.preview) : '', bold: true },
        ],
      },
    ],
  };
}

function facts(rows: readonly { label: Wording; value: Wording }[], t: Say): Content {
  const body = rows.map(({ label, value }) => [{ text: t(label), color: pdfColors.muted }, t(value)]);
  return { layout: 'noBorders', table: { widths: [82, '*'], body } };
}

function amounts(title: Wording, rows: readonly { name: Wording; amount: number; bold?: boolean }[], t: Say): Content {
  const body = rows.map(({ name, amount, bold }): TableCell[] => [
    { text: t(name), bold },
    { text: formatRupiah(amount), style: 'amount', bold, noWrap: true },
  ]);
  return [
    { text: t(title), style: 'heading' },
    { layout: 'ruled', table: { widths: ['*', 'auto'], body } },
  ];
}

function totalled(title: Wording, lines: readonly PayslipLine[], t: Say): Content {
  return amounts(title, [...lines, { name: text.total, amount: sumBy(lines, ({ amount }) => amount), bold: true }], t);
}

function netPay({ net }: Payslip, t: Say): Content {
  const cell = { bold: true, fontSize: 13, fillColor: pdfColors.wash, margin: [10, 8] as [number, number] };
  const row: TableCell[] = [
    { ...cell, text: t(totalLabels.net) },
    { ...cell, text: formatRupiah(net), style: 'amount', color: pdfColors.accent },
  ];
  return { margin: [0, 14, 0, 0], layout: 'noBorders', table: { widths: ['*', '*'], body: [row] } };
}

function workings(lines: readonly PayslipLine[], t: Say): Content {
  const body = lines.map(({ name, steps, source }): TableCell[] => [
    t(name),
    steps.map(t).join('\n'),
    { text: source ?? '', color: pdfColors.muted },
  ]);
  if (body.length === 0) return [];
  return [
    { text: t(text.workings), style: 'heading' },
    { layout: 'ruled', fontSize: 7.5, table: { widths: [120, '*', 120], dontBreakRows: true, body } },
  ];
}

export function payslipDocument(slip: Payslip, letterhead: Letterhead, language: Language): PdfDocument {
  const t: Say = (wording) => say(wording, language);
  const { employee, yearToDate } = slip;
  const linesIn = (...sections: SlipSection[]) => slip.lines.filter(({ section }) => sections.includes(section));
  const sideBySide = (...columns: Content[]): Content => ({ columnGap: 24, columns });
  const who = [
    { label: text.name, value: employee.fullName },
    { label: text.number, value: employee.number },
    { label: text.position, value: employee.positionTitle },
    { label: text.unit, value: employee.orgUnitName },
  ];
  const how = [{ label: runLabels.payDate, value: formatDate(slip.payDate) }, ...slip.particulars];
  const year = [
    { name: totalLabels.taxableGross, amount: yearToDate.taxableGross },
    { name: payslipLabels.oldAgeContributions, amount: yearToDate.oldAgeContributions },
    { name: totalLabels.pph21, amount: yearToDate.pph21 },
  ];
  const benefits = linesIn('benefit');
  const kind = slip.kind !== 'regular' && runKindLabels[slip.kind];
  return {
    title: t(joinWordings([payslipLabels.payslip, kind, formatPeriod(slip.period), employee.fullName], ' ')),
    footer: t(joinWordings([letterhead.name, text.confidential])),
    content: [
      heading(slip, letterhead, t),
      { margin: [0, 18, 0, 0], stack: [sideBySide(facts(who, t), facts(how, t))] },
      sideBySide(
        totalled(slipSectionLabels.earning, linesIn('earning'), t),
        totalled(text.withheld, linesIn('deduction', 'tax'), t),
      ),
      netPay(slip, t),
      sideBySide(
        amounts(titleOfYearToDate(slip), year, t),
        benefits.length > 0 ? totalled(slipSectionLabels.benefit, benefits, t) : '',
      ),
      workings(linesIn('earning', 'deduction', 'tax'), t),
    ],
  };
}
