import { createStore, del, get, set, values } from 'idb-keyval';
import type { ClockStore, KeptClock } from './clockStore';

/** Bytes rather than a Blob, which Safari cannot always store. */
interface Entry {
  clock: KeptClock;
  selfie: ArrayBuffer;
}

const store = createStore('cloud-hr', 'clocks');

export const deviceClockStore: ClockStore = {
  list: async (userId) =>
    (await values<Entry>(store)).map(({ clock }) => clock).filter((clock) => clock.userId === userId),
  async add(clock, selfieUri) {
    await set(clock.id, { clock, selfie: await (await fetch(selfieUri)).arrayBuffer() }, store);
  },
  async update(clock) {
    const entry = await get<Entry>(clock.id, store);
    if (entry) await set(clock.id, { ...entry, clock }, store);
  },
  async readSelfie({ id }) {
    const entry = await get<Entry>(id, store);
    return entry ? new File([entry.selfie], 'selfie.jpg', { type: 'image/jpeg' }) : null;
  },
  remove: ({ id }) => del(id, store),
};
