import { slipFormNames } from '@cloud-hr/contract/tax';
import { formatRate } from '@cloud-hr/rules/money';
import { taxObjectLabels } from '@cloud-hr/rules/tax';
import type { Phrase } from '@cloud-hr/rules/text';
import { formatPeriod } from '@cloud-hr/rules/time';
import type { Content } from 'pdfmake/interfaces';
import type { PdfDocument } from '#platform/pdf';
import type { IssuedSlip, MonthlySlip, SlipContent } from '../tables';
import { annualLines, bracketed } from './annual-lines';
import { recipient, signatory } from './parties';
import { factList, oneLine, section, wideFacts, type Fact } from './parts';
import { text } from './text';

interface PrintedSlip extends Pick<
  IssuedSlip,
  'content' | 'year' | 'number' | 'correction' | 'cancelReason' | 'issuedOn'
> {
  isPreview?: boolean;
}

type Say = (phrase: Phrase) => string;

const titles = {
  BPA1: [
    'BUKTI PEMOTONGAN PAJAK PENGHASILAN PASAL 21',
    'Bagi pegawai tetap atau pensiunan yang menerima uang terkait pensiun secara berkala',
  ],
  BP21: [
    'BUKTI PEMOTONGAN PAJAK PENGHASILAN PASAL 21',
    'Selain pegawai tetap dan pensiunan, serta yang bersifat final',
  ],
  BP26: ['ARTICLE 26 INCOME TAX WITHHOLDING SLIP', 'Bukti pemotongan PPh Pasal 26 bagi wajib pajak luar negeri'],
} as const;

const coverageNames = {
  FullYear: 'Setahun penuh',
  PartialYear: 'Kurang dari setahun',
  Annualized: 'Kurang dari setahun yang penghasilannya disetahunkan',
};

const occasions = { final: 'Akhir tahun atau berhenti bekerja', notFinal: 'Pindah ke perusahaan lain dalam grup' };

function stampOf({ isPreview, cancelReason }: PrintedSlip, t: Say): string | undefined {
  if (isPreview) return t(text.preview);
  return cancelReason ? t(text.cancelled) : undefined;
}

const statusOf = (slip: PrintedSlip, t: Say) =>
  stampOf(slip, t) ?? (slip.correction > 0 ? t(text.corrected(slip.correction)) : 'NORMAL');

function heading(slip: PrintedSlip, t: Say): Content {
  const { content, number, cancelReason } = slip;
  const { form, from, to } = content;
  const [title, subtitle] = titles[form];
  return [
    {
      margin: [0, 0, 0, 6],
      columns: [
        {
          stack: [
            { ...oneLine(title), bold: true, fontSize: 11 },
            { ...oneLine(subtitle), style: 'muted' },
          ],
        },
        { ...oneLine(slipFormNames[form]), style: 'title', alignment: 'right', width: 140 },
      ],
    },
    factList([
      [t(text.number), number ?? t(text.fromCoretax)],
      [t(text.period), [...new Set([from, to])].map((period) => t(formatPeriod(period))).join(' s.d. ')],
      [t(text.nature), form !== 'BPA1' && content.finalTax ? 'FINAL' : 'TIDAK FINAL'],
      [t(text.status), statusOf(slip, t)],
    ]),
    cancelReason ? wideFacts([[t(text.cancelReason), cancelReason]]) : [],
  ];
}

function monthlyLine({ totals, deemed, rate }: MonthlySlip, t: Say): Content {
  const figures = [bracketed(totals.gross), t(formatRate(deemed)), t(formatRate(rate)), bracketed(totals.tax)];
  const body = [
    [text.gross, text.deemed, text.rate, text.tax].map((label) => ({
      ...oneLine(t(label)),
      style: ['muted', 'amount'],
    })),
    figures.map((figure) => ({ text: figure, style: 'amount', bold: true, fontSize: 11 })),
  ];
  return { layout: 'ruled', margin: [0, 6], table: { widths: ['*', '*', '*', '*'], body } };
}

function facilityOf({ hasDtp, nonResident }: SlipContent, t: Say): string {
  if (nonResident?.hasTreatyRate) return `Tax treaty, by certificate of domicile ${nonResident.domicileReceipt ?? ''}`;
  return t(hasDtp ? text.dtp : text.noFacility);
}

function income(content: SlipContent, t: Say): Content {
  const { objectCode } = content;
  const object: Fact = [t(text.object), `${objectCode} ${t(taxObjectLabels[objectCode])}`];
  const facility: Fact = [t(text.facility), facilityOf(content, t)];
  if (content.form !== 'BPA1') return [wideFacts([object, facility]), monthlyLine(content, t)];
  return [
    factList([
      object,
      ['Jenis pemotongan', coverageNames[content.coverage]],
      facility,
      ['Dibuat karena', occasions[content.variant]],
    ]),
    annualLines(content.totals),
  ];
}

function editionOf({ isPreview, cancelReason, correction }: PrintedSlip): string {
  if (isPreview) return ' pratinjau';
  if (cancelReason) return ' pembatalan';
  return correction > 0 ? ` pembetulan ${correction}` : '';
}

function fileNameOf(slip: PrintedSlip): string {
  const { form, from, objectCode, taxpayer } = slip.content;
  const what = form === 'BPA1' ? `1721-A1 ${slip.year}` : `${form} ${from} ${objectCode}`;
  return `${what} ${taxpayer.number} ${taxpayer.name.slice(0, 60)}${editionOf(slip)}`.replace(/[\\/:*?"<>|]/g, '_');
}

export function slipDocument(slip: PrintedSlip): PdfDocument {
  const { content, issuedOn } = slip;
  const t: Say = (phrase) => (content.form === 'BP26' ? phrase.en : phrase.id);
  return {
    title: fileNameOf(slip),
    footer: t(text.copy),
    stamp: stampOf(slip, t),
    content: [
      {
        fontSize: 8,
        stack: [
          heading(slip, t),
          section(t(text.recipient)),
          recipient(content),
          section(t(text.income)),
          income(content, t),
          section(t(text.withholder)),
          signatory(content.withholder, issuedOn, t),
        ],
      },
    ],
  };
}
