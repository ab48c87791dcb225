import { companies, profileRefusals } from '@cloud-hr/contract/companies';
import { refusals } from '@cloud-hr/contract/core';
import { imageTypes } from '@cloud-hr/contract/files';
import sharp from 'sharp';
import { claimUpload, discardFiles, readFile, storeFile } from '#modules/files';
import { audit, findOne, implement, type Scope } from '#pipeline';
import { findCompany } from './company';

const MAX_PIXELS = 52_000_000;

/** Every payslip embeds it. A PNG with a palette and no transparency goes into a PDF without being decoded. */
async function shrink(upload: File): Promise<File> {
  const bytes = await sharp(await upload.arrayBuffer(), {
    autoOrient: true,
    limitInputPixels: MAX_PIXELS,
    failOn: 'error',
  })
    .resize(480, 240, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .png({ palette: true })
    .toBuffer()
    .catch(() => {
      throw profileRefusals.unreadableLogo();
    });
  return new File([new Uint8Array(bytes)], 'logo.png', { type: 'image/png' });
}

async function replaceLogo(scope: Scope, logoFileId: string | null): Promise<void> {
  const { db, companyId } = scope;
  const before = await findOne(
    db.selectFrom('companies').select(['name', 'logoFileId']).where('id', '=', companyId).forNoKeyUpdate(),
  );
  await db.updateTable('companies').set({ logoFileId }).where('id', '=', companyId).execute();
  if (before.logoFileId) await discardFiles(scope, [before.logoFileId]);
  audit(scope, { subject: before.name });
}

export const logoHandlers = implement(companies, {
  async getLogo(scope) {
    const { logoFileId } = await findCompany(scope);
    if (!logoFileId) throw refusals.notFound();
    return readFile(scope, logoFileId);
  },

  async setLogo(scope, { fileId }) {
    await claimUpload(scope, fileId, imageTypes);
    const logo = await storeFile(scope, await shrink(await readFile(scope, fileId)));
    await replaceLogo(scope, logo.id);
    await discardFiles(scope, [fileId]);
  },

  removeLogo: (scope) => replaceLogo(scope, null),
});
