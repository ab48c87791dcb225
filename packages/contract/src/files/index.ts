import { z } from 'zod';
import { area, field, operation, refusal, shown } from '../core';

export const MAX_UPLOAD_MEGABYTES = 10;
export const imageTypes = ['image/jpeg', 'image/png'];
export const uploadTypes = [...imageTypes, 'application/pdf'];

export const StoredFile = z.object({ id: shown.id, name: z.string(), type: z.string(), size: z.int() });
export type StoredFile = z.infer<typeof StoredFile>;

const typeNames = (types: string[]) => types.map((type) => type.split('/')[1]?.toUpperCase()).join(', ');

export const fileRefusals = {
  wrongType: refusal(
    'files.wrongType',
    ({ accepted }: { accepted: string[] }) => ({
      id: `Isi berkas ini bukan jenis yang diterima (${typeNames(accepted)}).`,
      en: `The content of this file is not an accepted type (${typeNames(accepted)}).`,
    }),
    { status: 415 },
  ),
  notAsClaimed: refusal(
    'files.notAsClaimed',
    ({ actual }: { actual: string }) => ({
      id: `Isi berkas ini ${typeNames([actual])}, tidak sesuai dengan namanya. Perbaiki akhiran namanya.`,
      en: `This file holds a ${typeNames([actual])}, which is not what its name says. Correct the name's ending.`,
    }),
    { status: 415 },
  ),
};

export const files = area('files', {
  /** Pass the id to the operation that keeps the file, within a day. That area also serves it back. */
  upload: operation({
    route: 'POST /files',
    summary: { id: 'Unggah berkas', en: 'Upload a JPEG, PNG or PDF to attach to a record' },
    access: 'company.read',
    audited: false,
    input: z.object({ file: field.file(MAX_UPLOAD_MEGABYTES) }),
    output: StoredFile,
  }),
});
