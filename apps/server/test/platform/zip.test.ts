import { unzipSync } from 'fflate';
import { buffer } from 'node:stream/consumers';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { zipped } from '#platform/archives';

function slips(count: number, failure?: Error) {
  const made = { count: 0 };
  async function* entries() {
    while (made.count < count) yield { path: `${made.count++}.pdf`, content: new Uint8Array(5000), compress: false };
    if (failure) throw failure;
  }
  return { made, bytes: zipped(entries()) };
}

test('a ZIP is made no faster than it is read, and is whole in the end', async () => {
  const { made, bytes } = slips(500);
  const { value: start } = await bytes.next();
  for (let turn = 0; turn < 2000; turn++) await letOthersRun();
  expect(made.count).toBeLessThan(50);
  expect(Object.keys(unzipSync(Buffer.concat([start, await buffer(bytes)])))).toHaveLength(500);
});

test('a file that cannot be read fails the whole ZIP', async () => {
  await expect(buffer(slips(3, new Error('storage is away')).bytes)).rejects.toThrow('storage is away');
});
