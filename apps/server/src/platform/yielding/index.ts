import { setImmediate as letOthersRun } from 'node:timers/promises';

/** Another request waits this long for each of its queries. */
const SLICE_MS = 4;

/** Works through a long list on the main thread without holding up other requests. */
export async function forEachYielding<Item>(items: Iterable<Item>, work: (item: Item, index: number) => unknown) {
  let [index, sliceEnd] = [0, performance.now() + SLICE_MS];
  for (const item of items) {
    work(item, index++);
    if (performance.now() < sliceEnd) continue;
    await letOthersRun();
    sliceEnd = performance.now() + SLICE_MS;
  }
}

export async function mapYielding<Item, Result>(items: Iterable<Item>, resultOf: (item: Item) => Result) {
  const results: Result[] = [];
  await forEachYielding(items, (item) => results.push(resultOf(item)));
  return results;
}
