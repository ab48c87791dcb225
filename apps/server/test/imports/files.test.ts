import { importKinds } from '@cloud-hr/contract/imports';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { randomBytes } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { inCompany } from '#pipeline';
import { progressOf } from '../../src/modules/imports/progress';
import { expectRefusal, setUpServer } from '../support';
import { changesIn, createSampleCompany, preview, problemsIn, sample, upload, workbook } from './support';

const server = setUpServer();
let admin, inviteUser, runId;

beforeAll(async () => {
  ({ admin, inviteUser } = await createSampleCompany(server));
  runId = (await admin.payroll.createRun({ period: '2026-11' })).id;
});

const clean = sample('loans.csv');
const grid = clean
  .trim()
  .split('\n')
  .map((line) => line.split(','));
const withSemicolons = clean.replaceAll(',', ';');

async function loansIn(file) {
  const seen = await preview(admin, 'loans', file);
  return [seen.isReady, problemsIn(seen), changesIn(seen).filter((line) => !line.startsWith('skipped'))];
}

async function withSheetXml(file: File, change: (xml: string) => string) {
  const parts = unzipSync(new Uint8Array(await file.arrayBuffer()));
  return zipSync({
    ...parts,
    'xl/worksheets/sheet1.xml': strToU8(change(strFromU8(parts['xl/worksheets/sheet1.xml']))),
  });
}

test.each(
  Object.entries({
    'a BOM, semicolons and CRLF': () => `\ufeff${withSemicolons.replaceAll('\n', '\r\n')}`,
    "Excel's Unicode Text": () =>
      Buffer.from(`\ufeff${clean.replaceAll(',', '\t').replaceAll('\n', '\r\n')}`, 'utf16le'),
    'big-endian UTF-16': () => Buffer.from(`\ufeff${clean}`, 'utf16le').swap16(),
    'tabs and a header in capitals': () =>
      clean.replace(/.*/, (header) => header.toUpperCase().replaceAll(' ', '_')).replaceAll(',', '\t'),
    'titles, blank rows, a total and signatures': () =>
      `PT Maju Jaya, Tbk\nTanggal;2 November 2026\n\n${withSemicolons.replace('\n002', '\n;;;\n002')};JUMLAH;;;15500000\n\nDibuat oleh;;Mengetahui\nRatna;;Dimas`,
    'rupiah as people write it': () =>
      withSemicolons.replace(/\d{6,}/g, (n) => `Rp ${Number(n).toLocaleString('id')},-`),
    'Indonesian month names': () =>
      clean.replace('/03/', ' Maret ').replace('/07/20', '-Jul-').replace('/10/', ' Okt '),
    'typed cells, behind a sheet of instructions': () => {
      const typed = (text) =>
        /^\d+$/.test(text) ? Number(text) : text.includes('/') ? new Date(text.split('/').reverse().join('-')) : text;
      return workbook({
        Instruksi: [
          ['Kolom', 'Keterangan'],
          ['NIP', 'Wajib diisi'],
        ],
        Pinjaman: grid.map((row) => row.map(typed)),
      });
    },
  }),
)("a file with %s gives the clean file's result", async (_, make) => {
  expect(await loansIn(await make())).toEqual(await loansIn(clean));
});

test.each([
  ['Windows-1252', Buffer.from('NIP,Nama\n001,José', 'latin1'), 'imports.notUtf8'],
  ['UTF-16 with no byte order mark', Buffer.from(clean, 'utf16le'), 'imports.notUtf8'],
  ['UTF-16 cut inside a letter', Buffer.from(`\ufeff${clean}`, 'utf16le').subarray(0, -3), 'imports.notUtf8'],
  ['an old .xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'imports.oldFormat'],
  ['a web page named .xls', '<html><table><tr><td>NIP', 'imports.oldFormat'],
  ['an archive that is no workbook', zipSync({ 'a.xml': strToU8('<a/>') }), 'imports.notASheet'],
  ['an unclosed quotation mark', clean.replace('Kasbon', '"Kasbon'), 'imports.strayQuote'],
  ['nothing', '\n\n', 'imports.empty'],
  ['too many rows', `NIP,Sisa\n${'1,1\n'.repeat(50_001)}`, 'imports.tooManyRows'],
  ['too many columns', 'a,'.repeat(300), 'imports.tooLarge'],
])('%s is refused with its cause', (_, content, code) => expectRefusal(preview(admin, 'loans', content), code));

test('rows keep their numbers through a long file with gaps, and a stray quotation mark is placed', async () => {
  const long = `NIP,Sisa,Cicilan\n${'001,5000,1000\n\n'.repeat(4000)}`;
  const { problems } = await preview(admin, 'loans', `${long}001,banyak,1000`);
  expect(problems).toMatchObject([{ examples: [{ row: 8002, value: 'banyak' }] }]);
  await expectRefusal(preview(admin, 'loans', `${long}001,"5000,1000`), 'imports.strayQuote', { row: 8002 });
});

test('a workbook is refused by the unpacked size that it states', async () => {
  const bytes = Buffer.from(zipSync({ 'xl/sharedStrings.xml': randomBytes(300_000) }));
  bytes.writeUInt32LE(201 * 2 ** 20, bytes.indexOf('PK\x01\x02') + 24);
  await expectRefusal(preview(admin, 'loans', bytes), 'imports.tooLarge', { megabytes: 200 });
});

test('a formula is read by its stored value, and never as a blank when it failed or has none', async () => {
  const withBalance = async (cell) =>
    withSheetXml(await workbook({ Data: grid }), (xml) => xml.replace(/<c r="G2".*?<\/c>/, cell));
  expect(await loansIn(await withBalance('<c r="G2"><f>E2-7*F2</f><v>5000000</v></c>'))).toEqual(await loansIn(clean));
  const [, problems] = await loansIn(await withBalance('<c r="G2" t="e"><f>NA()</f><v>#N/A</v></c>'));
  expect(problems).toEqual([expect.stringMatching(/^error \[G · Sisa] 2: The formula in this cell failed/)]);
  await expectRefusal(loansIn(await withBalance('<c r="G2"><f>E2</f><v/></c>')), 'imports.uncalculated');
});

test('a comma that moves the columns of a row is noticed', async () => {
  const [, problems] = await loansIn(clean.replace('Santoso', 'Santoso, S.E.'));
  expect(problems).toEqual([expect.stringMatching(/^error \[] 2: This row has more columns/)]);
});

test('month-first dates are announced, and two orders in one file refused', async () => {
  const monthFirst = clean.replace(/(\d\d)\/(\d\d)/g, '$2/$1');
  expect(await loansIn(monthFirst)).toEqual([
    true,
    [expect.stringContaining('month/day/year')],
    (await loansIn(clean))[2],
  ]);
  expect((await loansIn(clean.replace('15/03', '03/15')))[1]).toEqual([
    expect.stringMatching(/D · Tgl Pinjam] 2: Day and month/),
  ]);
});

test.each(importKinds)('the %s template is read with every column known and its example skipped', async (kind) => {
  for (const language of ['id', 'en']) {
    const seen = await preview(admin, kind, await admin.imports.downloadTemplate({ kind, runId, language }), { runId });
    expect(seen.columns.filter(({ field, doubt }) => !field || doubt)).toEqual([]);
    expect(seen.counts).toMatchObject({ added: 0, changed: 0, skipped: 1 });
  }
});

test('an upload, and the progress of its open transaction, are for its uploader alone', async () => {
  const request = await upload(admin, 'pay', sample('pay.csv'));
  const other = await inviteUser(['hrAdmin', 'payrollAdmin']);
  await expectRefusal(other.imports.preview(request), 'notFound');
  await inCompany(server.services, admin.connection.companyId, async (scope) => {
    await progressOf(scope, request.fileId, 'saving')(1, 4);
    expect(await admin.imports.getProgress(request)).toEqual({ stage: 'saving', percent: 25 });
    await expectRefusal(other.imports.getProgress(request), 'notFound');
  });
  expect(await admin.imports.getProgress(request)).toEqual({ stage: 'reading', percent: 0 });
});

test.each([
  ['hrAdmin', ['employees', 'pay', 'leave', 'roster', 'scans']],
  ['payrollAdmin', ['pay', 'inputs', 'loans', 'opening', 'parallel']],
])('a %s imports only what their forms let them enter', async (role, expected) => {
  const user = await inviteUser([role]);
  const request = await upload(user, 'pay', clean, { runId });
  const allowed = await Promise.all(
    importKinds.map((kind) =>
      user.imports.preview({ ...request, kind }).then(
        () => kind,
        ({ code }) => code,
      ),
    ),
  );
  expect(allowed.filter((kind) => kind !== 'forbidden')).toEqual(expected);
});
