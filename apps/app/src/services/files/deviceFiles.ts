import { getDocumentAsync } from 'expo-document-picker';
import { File as StoredFile, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { toDataUri, type Files } from './files';
import { readLocalFile } from './readLocalFile';

async function pickPhoto(source: 'camera' | 'gallery'): Promise<File | 'denied' | null> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  const [photo] = (await (source === 'camera' ? launchCameraAsync() : launchImageLibraryAsync())).assets ?? [];
  if (!photo) return null;
  // An iPhone keeps HEIC, which the server cannot read.
  const image = await ImageManipulator.manipulate(photo.uri).renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7 });
  return readLocalFile(uri, 'foto.jpg', 'image/jpeg');
}

async function pickDocument(types: readonly string[]): Promise<File | null> {
  const [picked] = (await getDocumentAsync({ type: [...types] })).assets ?? [];
  return picked ? readLocalFile(picked.uri, picked.name, picked.mimeType ?? '') : null;
}

async function toCache(file: File): Promise<string> {
  const stored = new StoredFile(Paths.cache, file.name.replace(/[^\w .-]/g, '_'));
  const dataUri = await toDataUri(file);
  stored.write(dataUri.slice(dataUri.indexOf(',') + 1), { encoding: 'base64' });
  return stored.uri;
}

/** iOS reports a print sheet that the user closed as an error. */
function unlessCancelled(error: { code?: string }): void {
  if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
}

export const deviceFiles: Files = {
  sources: ['camera', 'gallery', 'disk'],
  pick: (source, types) => (source === 'disk' ? pickDocument(types) : pickPhoto(source)),
  save: async (file) => shareAsync(await toCache(file), { mimeType: file.type }),
  print: async (file) => printAsync({ uri: await toCache(file) }).catch(unlessCancelled),
};
