import { allOperations } from '@cloud-hr/contract';
import { callServer } from '@cloud-hr/contract/client';
import { readdirSync, readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { withConnection } from '#platform/database';
import { createThrowawayStore } from '../dev/databases';
import { startRehearsal } from '../dev/rehearsal';

const folder = new URL('releases/', import.meta.url);

/** Fields that are worked out differently now, as the changelog says. */
const changedOnPurpose = ['usableFrom'];

/** A later release may explain or warn of more. */
const mayGrow = ['steps', 'notices'];

/** The product's own sentences may be reworded, as long as their figures stay. */
function withSameFigures(phrase) {
  const figures = phrase.en.match(/\d[\d.,]*\d|\d/g) ?? [];
  const inOrder = figures.map((figure) => figure.replaceAll('.', '\\.')).join('.*');
  return { id: expect.any(String), en: expect.stringMatching(new RegExp(inOrder, 's')) };
}

const reworded = /^(Final \(year end|Not final \(|Taxable gross this month:|Less already withheld this month)/;

function readRelease(name) {
  const text = brotliDecompressSync(readFileSync(new URL(name, folder)));
  return JSON.parse(text, (key, value) => {
    if (changedOnPurpose.includes(key)) return undefined;
    if (mayGrow.includes(key) && Array.isArray(value)) return expect.arrayContaining(value);
    return reworded.test(value?.en) ? withSameFigures(value) : value;
  });
}

test.for(readdirSync(folder))(
  'the database in %s upgrades, and reads as it did in that release',
  { timeout: 300_000 },
  async (name, { onTestFinished }) => {
    const { today, connection, sql, calls } = readRelease(name);
    const store = await createThrowawayStore();
    onTestFinished(store.remove);
    await withConnection(store.environment.DATABASE_URL, (client) => client.query(sql));
    const server = await startRehearsal({ today, environment: store.environment });
    onTestFinished(server.stop);

    expect(calls.length).toBeGreaterThan(100);
    for (const { operation, input, reply } of calls) {
      const op = allOperations.find((one) => one.name === operation);
      const now = await callServer(op, input, { ...connection, serverUrl: server.url });
      expect.soft(now, `${operation} ${JSON.stringify(input)}`).toMatchObject(reply);
    }
  },
);
