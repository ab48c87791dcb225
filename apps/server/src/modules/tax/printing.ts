import { refusals } from '@cloud-hr/contract/core';
import { slipFormNames, slipRefusals, tax, type SlipSet } from '@cloud-hr/contract/tax';
import { idsOf, inBatches } from '@cloud-hr/rules/lists';
import type { Texts } from '@cloud-hr/rules/text';
import { sql } from 'kysely';
import { visibleTo } from '#modules/employees';
import { readFile, storeFile, zipFiles } from '#modules/files';
import { notify } from '#modules/notifications';
import { defineTask, findOne, implement, inCompany, type Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import { renderPdf, renderPdfs } from '#platform/pdf';
import { slipDocument } from './documents/slip';
import { nextVersion, readDueSlips } from './due';
import { latestSlips } from './issued';
import { refusalFor } from './obstacles';
import type { IssuedSlip } from './tables';

const text = {
  ready: { id: 'Bukti potong pajak Anda sudah terbit', en: 'Your tax slip is ready' },
  corrected: { id: 'Bukti potong pajak Anda dibetulkan', en: 'Your tax slip has been corrected' },
  cancelled: { id: 'Bukti potong pajak Anda dibatalkan', en: 'Your tax slip has been cancelled' },
  forYourReturn: (name: string) => ({
    id: `${name}, untuk SPT Tahunan Anda.`,
    en: `${name}, for your annual tax return.`,
  }),
  doNotUse: (name: string) => ({
    id: `${name} tidak berlaku lagi. Jika sudah dipakai di SPT Tahunan, betulkan SPT Anda.`,
    en: `${name} no longer holds. If your annual tax return used it, correct that return.`,
  }),
} satisfies Texts;

const SLIPS_PER_JOB = 400;
/** A job works through so many parts side by side, so that one is stored while the others are drawn. */
const PARTS_PER_JOB = 4;
const SLIPS_AT_ONCE = 20;

const inForce = (scope: Scope, set: SlipSet) => latestSlips(scope, set).where('cancelReason', 'is', null);

const unprinted = ({ db }: Scope, ids: readonly string[]) =>
  db.selectFrom('taxSlips').selectAll().where(isAnyOf('id', ids)).where('fileId', 'is', null);

function announcementOf({ employeeId, year, correction, cancelReason, content }: IssuedSlip) {
  const name = `${slipFormNames[content.form]} ${year}`;
  const wording = cancelReason
    ? { title: text.cancelled, body: text.doNotUse(name) }
    : { title: correction > 0 ? text.corrected : text.ready, body: text.forYourReturn(name) };
  return { to: { employeeId }, link: '/payslips?tab=tax', ...wording };
}

async function keepPrinted(scope: Scope, files: Map<string, File | undefined>): Promise<void> {
  const slips = await unprinted(scope, [...files.keys()])
    .forNoKeyUpdate()
    .execute();
  const fileIds: string[] = [];
  for (const { id } of slips) fileIds.push((await storeFile(scope, files.get(id) as File)).id);
  await sql`
    update tax_slips set file_id = (${fileIds}::uuid[])[array_position(${idsOf(slips)}::uuid[], id)]
    where ${isAnyOf('id', idsOf(slips))}`.execute(scope.db);
  await notify(scope, slips.map(announcementOf));
}

/** Draws outside any transaction. */
export const printSlips = defineTask(
  'tax.printSlips',
  async (services, { companyId, ids }: { companyId: string; ids: string[] }) => {
    async function print(part: readonly IssuedSlip[]) {
      for (const some of inBatches(part, SLIPS_AT_ONCE)) {
        const files = await renderPdfs(services.workers, some.map(slipDocument));
        const byId = new Map(some.map(({ id }, n) => [id, files[n]]));
        await inCompany(services, companyId, (scope) => keepPrinted(scope, byId));
      }
    }
    const slips = await inCompany(services, companyId, (scope) => unprinted(scope, ids).execute());
    await Promise.all(inBatches(slips, SLIPS_PER_JOB / PARTS_PER_JOB).map(print));
  },
  'bulk',
);

export function printLater(scope: Scope, ids: readonly string[]): Promise<void> {
  const { companyId } = scope;
  const jobs = inBatches(ids, SLIPS_PER_JOB).map((batch) => ({ companyId, ids: batch }));
  return printSlips.enqueue(scope, jobs, { lane: `tax-slips:${companyId}` });
}

export const printingHandlers = implement(tax, {
  getProgress: (scope, set) =>
    findOne(
      inForce(scope, set).select(({ fn }) => [
        fn.countAll<number>().as('issued'),
        fn.count<number>('fileId').as('printed'),
      ]),
    ),

  async previewSlip(scope, { employeeId, objectCode, ...set }) {
    const own = await readDueSlips(scope, set, [employeeId]);
    const { slip, obstacle, latest } = own.find((due) => !objectCode || due.objectCode === objectCode) ?? {};
    if (!slip) throw obstacle ? refusalFor(obstacle) : refusals.notFound();
    const next = { ...set, ...nextVersion(latest), content: slip, issuedOn: scope.today, cancelReason: null };
    return renderPdf(scope.services.workers, slipDocument({ ...next, isPreview: true }));
  },

  async downloadSlip(scope, { id }) {
    const slips = scope.db
      .selectFrom('taxSlips')
      .selectAll()
      .where(visibleTo(scope, 'payroll', 'taxSlips.employeeId'));
    const slip = await findOne(slips.where('id', '=', id));
    return slip.fileId ? readFile(scope, slip.fileId) : renderPdf(scope.services.workers, slipDocument(slip));
  },

  async downloadAll(scope, set) {
    const slips = await inForce(scope, set).select('fileId').execute();
    const fileIds = slips.flatMap(({ fileId }) => fileId ?? []);
    if (fileIds.length === 0 || fileIds.length < slips.length) throw slipRefusals.notPrinted();
    const name = set.month ? `Bukti potong ${set.year}-${String(set.month).padStart(2, '0')}` : `1721-A1 ${set.year}`;
    return zipFiles(scope, `${name}.zip`, fileIds);
  },
});
