import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from './files';

export const deviceFiles: Files = {
  // A phone's browser offers the camera and the gallery in its own file chooser.
  sources: ['disk'],
  pick: async (_source, types) =>
    (await getDocumentAsync({ type: [...types], base64: false })).assets?.[0]?.file ?? null,
  async save(file) {
    const href = URL.createObjectURL(file);
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    setTimeout(() => URL.revokeObjectURL(href), 60_000);
  },
};
