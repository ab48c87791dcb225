import { sexLabels } from '@cloud-hr/contract/employees';
import { slipFormNames } from '@cloud-hr/contract/tax';
import { formatRate } from '@cloud-hr/rules/money';
import { taxObjectLabels } from '@cloud-hr/rules/tax';
import { formatPtkp } from '@cloud-hr/rules/taxpayer';
import { formatDate, formatPeriod } from '@cloud-hr/rules/time';
import type { Content } from 'pdfmake/interfaces';
import type { PdfDocument } from '#platform/pdf';
import type { IssuedSlip, MonthlySlip, SlipContent } from '../tables';
import { annualLines, bracketed } from './annual-lines';
import { factList, numbered, section, type Fact } from './parts';

// The slips are the tax office's forms, so they are in Indonesian for every reader.

const coverageNames = {
  FullYear: 'Setahun penuh',
  PartialYear: 'Kurang dari setahun',
  Annualized: 'Kurang dari setahun yang penghasilannya disetahunkan',
};

const occasions = { final: 'Akhir tahun atau berhenti bekerja', notFinal: 'Pindah ke perusahaan lain dalam grup' };

function heading({ content, number, version }: IssuedSlip): Content {
  const { form, from, to } = content;
  const title = `BUKTI PEMOTONGAN PAJAK PENGHASILAN PASAL ${form === 'BP26' ? 26 : 21}`;
  const subtitles = {
    BPA1: 'Bagi pegawai tetap atau pensiunan yang menerima uang terkait pensiun secara berkala',
    BP21: 'Selain pegawai tetap dan pensiunan, serta yang bersifat final',
    BP26: 'Bagi wajib pajak luar negeri',
  };
  const facts: Fact[] = [
    ['Nomor', number ?? 'Diberikan oleh Coretax'],
    ['Masa penghasilan', [...new Set([from, to])].map((period) => formatPeriod(period).id).join(' s.d. ')],
    ['Sifat', form !== 'BPA1' && content.finalTax ? 'FINAL' : 'TIDAK FINAL'],
    ['Status', version === 0 ? 'NORMAL' : `PEMBETULAN KE-${version}`],
  ];
  return [
    {
      margin: [0, 0, 0, 8],
      columns: [
        {
          stack: [
            { text: title, bold: true, fontSize: 11 },
            { text: subtitles[form], style: 'muted' },
          ],
        },
        { text: slipFormNames[form], style: 'title', alignment: 'right', width: 140 },
      ],
    },
    factList(facts),
  ];
}

function recipient({ taxpayer, ptkpStatus }: SlipContent): Content {
  return numbered([
    ['NIK/NPWP', taxpayer.tin],
    ['Nama', taxpayer.name],
    ['Alamat', taxpayer.address],
    ['Jenis kelamin', taxpayer.sex && sexLabels[taxpayer.sex].id],
    ['Status PTKP', formatPtkp(ptkpStatus)],
    ['Jabatan', taxpayer.position],
    ['Pegawai asing', taxpayer.nationality === 'IDN' ? 'Tidak' : 'Ya'],
    ['Nomor paspor', taxpayer.passportNumber],
    ['Kode negara', taxpayer.nationality],
    ['Pemberi kerja lain', null],
  ]);
}

function monthlyLine({ totals, deemed, rate }: MonthlySlip): Content {
  const headings = [
    'Penghasilan bruto (Rp)',
    'Dasar pengenaan pajak',
    'Tarif (lapisan tertinggi)',
    'PPh dipotong (Rp)',
  ];
  const figures = [bracketed(totals.gross), formatRate(deemed).id, formatRate(rate).id, bracketed(totals.tax)];
  const body = [
    headings.map((text) => ({ text, style: ['muted', 'amount'] })),
    figures.map((text) => ({ text, style: 'amount', bold: true, fontSize: 11 })),
  ];
  return { layout: 'ruled', margin: [0, 6], table: { widths: ['*', '*', '*', '*'], body } };
}

function income(content: SlipContent): Content {
  const { objectCode, hasDtp } = content;
  const object: Fact = ['Objek pajak', `${objectCode} ${taxObjectLabels[objectCode].id}`];
  const facility: Fact = ['Fasilitas', hasDtp ? 'PPh ditanggung pemerintah (DTP)' : 'Tanpa fasilitas'];
  if (content.form !== 'BPA1') return [factList([object, facility]), monthlyLine(content)];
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

function fileNameOf({ content, year, version }: IssuedSlip): string {
  const { form, from, objectCode, taxpayer } = content;
  const what = form === 'BPA1' ? `1721-A1 ${year}` : `${form} ${from} ${objectCode}`;
  const name = `${what} ${taxpayer.number} ${taxpayer.name.slice(0, 60)}${version ? ` pembetulan ${version}` : ''}`;
  return name.replace(/[\\/:*?"<>|]/g, '_');
}

export function slipDocument(slip: IssuedSlip): PdfDocument {
  const { content, issuedOn } = slip;
  const { withholder } = content;
  return {
    title: fileNameOf(slip),
    footer: 'Salinan untuk informasi. Bukti pemotongan yang sah dibuat dan ditandatangani di Coretax DJP.',
    content: [
      {
        fontSize: 8,
        stack: [
          heading(slip),
          section('A. IDENTITAS PENERIMA PENGHASILAN'),
          recipient(content),
          section('B. RINCIAN PENGHASILAN DAN PENGHITUNGAN PAJAK'),
          income(content),
          section('C. IDENTITAS PEMOTONG'),
          numbered([
            ['NPWP', withholder.npwp],
            ['NITKU', withholder.nitku],
            ['Nama', withholder.name],
            ['Tanggal', formatDate(issuedOn).id],
            ['Penanda tangan', withholder.signerName],
          ]),
        ],
      },
    ],
  };
}
