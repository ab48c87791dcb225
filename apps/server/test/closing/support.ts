import { readSheet } from 'read-excel-file/node';
import writeExcelFile from 'write-excel-file/node';

export async function rowsOf(file: File, sheet?: string) {
  if (file.name.endsWith('.csv'))
    return (await file.text())
      .trimEnd()
      .split('\r\n')
      .map((line) => line.split(','));
  return readSheet(Buffer.from(await file.arrayBuffer()), sheet ?? 1);
}

const sippHeadings = 'NIK ID_PEGAWAI KPJ KODE_TK NAMA_LENGKAP TGL_LAHIR UPAH RAPEL BLTH NPP'.split(' ');

/** Shaped like the workbook that SIPP gives: instructions first, and no cell under RAPEL. Blank rows test the numbering. */
export async function sippTemplate(
  month: string,
  workers: { nik?: string; kpj?: string; name: string; wage: number }[],
) {
  const rows = workers.map(({ nik = null, kpj = null, name, wage }, n) => [
    nik,
    null,
    kpj,
    `TK${n}`,
    name,
    '01-01-1990',
    wage,
    null,
    month,
    '0012',
  ]);
  const sheets = [
    { sheet: 'petunjuk', data: [['Jangan ubah urutan baris']] },
    { sheet: 'data_upah', data: [[], sippHeadings, ...rows.flatMap((row) => [row, []])] },
  ];
  return new File([await writeExcelFile(sheets).toBuffer()], 'template_upah_0012.xlsx');
}
