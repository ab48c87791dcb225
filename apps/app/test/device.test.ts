import AsyncStorage from '@react-native-async-storage/async-storage';
import { writeCache, writeSession } from '../src/data/storage';
import { readLocalFile } from '../src/services/files/readLocalFile';

test("a picked file owns a name that Expo's FormData and fetch leave as it is", async () => {
  const request = { response: new Blob(['%PDF']), open: jest.fn(), send: () => request.onload() };
  globalThis.XMLHttpRequest = jest.fn(() => request);
  const file = await readLocalFile('file:///cache/1.pdf', 'Surat dokter #2 (asli).pdf', 'application/pdf');
  expect(Object.getOwnPropertyDescriptor(file, 'name').value).toBe('Surat_dokter_2_(asli).pdf');
  expect(encodeURIComponent(file.name)).toBe(file.name);
});

test('saved reads too large for Android to read back never replace the last copy', async () => {
  await writeSession({ account: { id: 'siti', sessionExpiresAt: '2099-01-01T00:00:00.000Z', memberships: [] } });
  await writeCache('cache:siti', 'small');
  await expect(writeCache('cache:siti', 'x'.repeat(2_000_000))).rejects.toThrow(RangeError);
  expect(await AsyncStorage.getItem('cache:siti')).toBe('small');
});
