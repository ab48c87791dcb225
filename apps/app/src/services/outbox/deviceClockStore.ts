import AsyncStorage from '@react-native-async-storage/async-storage';
import { File as StoredFile, Paths } from 'expo-file-system';
import { readLocalFile } from '../files/readLocalFile';
import type { ClockStore, KeptClock } from './clockStore';

const prefixOf = (userId: string) => `clock:${userId}:`;
const keyOf = ({ userId, id }: KeptClock) => prefixOf(userId) + id;
const update = (clock: KeptClock) => AsyncStorage.setItem(keyOf(clock), JSON.stringify(clock));

// Among the documents, as a phone that is short of room empties the cache.
const selfieOf = ({ id }: KeptClock) => new StoredFile(Paths.document, `selfie-${id}.jpg`);

export const deviceClockStore: ClockStore = {
  update,
  async list(userId) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(userId)));
    return (await AsyncStorage.multiGet(keys)).flatMap(([, kept]) => (kept ? (JSON.parse(kept) as KeptClock) : []));
  },
  async add(clock, selfieUri) {
    await new StoredFile(selfieUri).move(selfieOf(clock));
    await update(clock);
  },
  async readSelfie(clock) {
    const { exists, uri } = selfieOf(clock);
    return exists ? readLocalFile(uri, 'selfie.jpg', 'image/jpeg') : null;
  },
  async remove(clock) {
    await AsyncStorage.removeItem(keyOf(clock));
    const selfie = selfieOf(clock);
    if (selfie.exists) selfie.delete();
  },
};
