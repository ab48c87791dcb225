import { slipFormNames, slipRefusals, tax } from '@cloud-hr/contract/tax';
import { inBatches } from '@cloud-hr/rules/lists';
import { Zip, ZipPassThrough } from 'fflate';
import { visibleTo } from '#modules/employees';
import { readFile, readFiles, storeFile } from '#modules/files';
import { notify } from '#modules/notifications';
import { defineTask, findOne, implement, inCompany, type Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import { renderPdf } from '#platform/pdf';
import { slipDocument } from './documents/slip';
import { latestSlips } from './due';
import type { IssuedSlip } from './tables';

export const SLIPS_PER_JOB = 50;

const unprinted = ({ db }: Scope, ids: readonly string[]) =>
  db.selectFrom('taxSlips').selectAll().where(isAnyOf('id', ids)).where('fileId', 'is', null);

function announcementOf({ employeeId, year, version, content }: IssuedSlip) {
  const name = `${slipFormNames[content.form]} ${year}`;
  return {
    to: { employeeId },
    title: version
      ? { id: 'Bukti potong pajak Anda dibetulkan', en: 'Your tax slip has been corrected' }
      : { id: 'Bukti potong pajak Anda sudah terbit', en: 'Your tax slip is ready' },
    body: { id: `${name}, untuk SPT Tahunan Anda.`, en: `${name}, for your annual tax return.` },
    link: '/payslips',
  };
}

async function keepPrinted(scope: Scope, files: Map<string, File>): Promise<void> {
  const slips = await unprinted(scope, [...files.keys()])
    .forNoKeyUpdate()
    .execute();
  for (const slip of slips) {
    const { id: fileId } = await storeFile(scope, files.get(slip.id) as File);
    await scope.db.updateTable('taxSlips').set({ fileId }).where('id', '=', slip.id).execute();
  }
  await notify(scope, slips.map(announcementOf));
}

/** Draws two at a time and outside any transaction, so a request for a payslip never waits behind many. */
export const printSlips = defineTask(
  'tax.printSlips',
  async (services, { companyId, ids }: { companyId: string; ids: string[] }) => {
    const files = new Map<string, File>();
    const draw = async (slip: IssuedSlip) => files.set(slip.id, await renderPdf(services.workers, slipDocument(slip)));
    const slips = await inCompany(services, companyId, (scope) => unprinted(scope, ids).execute());
    for (const pair of inBatches(slips, 2)) await Promise.all(pair.map(draw));
    await inCompany(services, companyId, (scope) => keepPrinted(scope, files));
  },
  'bulk',
);

/** PDFs are compressed already, so they are only stored. */
async function zipOf(name: string, files: AsyncIterable<File>): Promise<File> {
  const chunks: Uint8Array<ArrayBuffer>[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk as Uint8Array<ArrayBuffer>);
  });
  for await (const file of files) {
    const entry = new ZipPassThrough(file.name);
    zip.add(entry);
    entry.push(new Uint8Array(await file.arrayBuffer()), true);
  }
  zip.end();
  return new File([Buffer.concat(chunks)], name, { type: 'application/zip' });
}

export const printingHandlers = implement(tax, {
  getProgress: (scope, set) =>
    findOne(
      latestSlips(scope, set).select(({ fn }) => [
        fn.countAll<number>().as('issued'),
        fn.count<number>('fileId').as('printed'),
      ]),
    ),

  async downloadSlip(scope, { id }) {
    const slips = scope.db
      .selectFrom('taxSlips')
      .selectAll()
      .where(visibleTo(scope, 'payroll', 'taxSlips.employeeId'));
    const slip = await findOne(slips.where('id', '=', id));
    return slip.fileId ? readFile(scope, slip.fileId) : renderPdf(scope.services.workers, slipDocument(slip));
  },

  async downloadAll(scope, set) {
    const slips = await latestSlips(scope, set).select('fileId').execute();
    const fileIds = slips.flatMap(({ fileId }) => fileId ?? []);
    if (fileIds.length === 0 || fileIds.length < slips.length) throw slipRefusals.notPrinted();
    const name = set.month ? `Bukti potong ${set.year}-${String(set.month).padStart(2, '0')}` : `1721-A1 ${set.year}`;
    return zipOf(`${name}.zip`, readFiles(scope, fileIds));
  },
});
