import { spawn, spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openStorage } from '#platform/storage';
import { findFreePort } from '../../dev/free-port';

const hasS3Server = /--auth-key/.test(spawnSync('rclone', ['serve', 's3', '--help'], { encoding: 'utf8' }).stdout);

async function newFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'cloud-hr-storage-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

/** One more than a page of an S3 listing holds. */
const earlierFiles = Array.from({ length: 1001 }, (_, n) => ({
  name: `${1000 + n}`,
  writtenAt: '2026-11-02T01:00:00.000Z',
}));

async function withEarlierFiles(root) {
  await mkdir(join(root, 'company/ff'), { recursive: true });
  for (const { name, writtenAt } of earlierFiles) {
    await writeFile(join(root, 'company/ff', name), 'x');
    await utimes(join(root, 'company/ff', name), new Date(writtenAt), new Date(writtenAt));
  }
  return root;
}

async function startBucket() {
  const [folder, address] = [await newFolder(), `127.0.0.1:${await findFreePort()}`];
  await withEarlierFiles(join(folder, 'bucket'));
  const rclone = spawn('rclone', ['serve', 's3', folder, '--addr', address, '--auth-key', 'test-key,test-secret'], {
    stdio: 'ignore',
  });
  onTestFinished(() => void rclone.kill());
  await expect.poll(() => fetch(`http://${address}`), { timeout: 60_000 }).toBeDefined();
  return {
    S3_URL: `http://${address}/bucket`,
    S3_REGION: 'us-east-1',
    S3_ACCESS_KEY_ID: 'test-key',
    S3_SECRET_ACCESS_KEY: 'test-secret',
  };
}

async function expectToKeepAndRemove(storage) {
  const [key, bytes] = ['company/0a/file', randomBytes(300_000)];
  await storage.write(key, bytes);
  expect(bytes.equals(await storage.read(key))).toBe(true);
  await storage.remove(key);
  await storage.remove(key);
  await expect(storage.read(key)).rejects.toThrow();
  expect(await storage.list('company/0a')).toEqual([]);
  expect(await storage.list('company/0b')).toEqual([]);
  expect(await storage.list('company/ff')).toEqual(earlierFiles);
}

test('a folder keeps, lists and removes bytes', async () => {
  await expectToKeepAndRemove(openStorage({ FILES_DIR: await withEarlierFiles(await newFolder()) }));
});

test.runIf(hasS3Server)(
  'an S3 bucket does too, and a write that it refuses fails (needs `rclone serve s3`)',
  async () => {
    const bucket = await startBucket();
    await expectToKeepAndRemove(openStorage(bucket));
    await expect(
      openStorage({ ...bucket, S3_SECRET_ACCESS_KEY: 'wrong' }).write('file', randomBytes(9)),
    ).rejects.toThrow('403');
  },
);

test('a server with nowhere to keep files says what to set', () => {
  expect(() => openStorage({})).toThrow('Set FILES_DIR');
  expect(() => openStorage({ S3_URL: 'https://s3.example.com/bucket' })).toThrow('Set S3_ACCESS_KEY_ID');
});
