import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { builtWebApp } from '#platform/http';
import { createCompany, pdfFile, setUpServer, startTestServer } from '../support';

const METRICS_TOKEN = 'a token for the metrics';
const SCRIPT = '/_expo/static/entry-0a1b.js';

const build = mkdtempSync(join(tmpdir(), 'cloud-hr-web-'));
mkdirSync(join(build, '_expo/static'), { recursive: true });
writeFileSync(join(build, 'index.html'), '<title>Cloud HR</title>');
writeFileSync(join(build, SCRIPT), 'start()');
writeFileSync(join(build, `${SCRIPT}.gz`), gzipSync('start()'));
afterAll(() => rmSync(build, { recursive: true }));

const server = setUpServer({
  environment: { METRICS_TOKEN, APP_URL: 'https://hr.example.com' },
  webApp: builtWebApp(build),
});

async function get(path: string, headers = {}) {
  const reply = await fetch(server.url + path, { headers });
  return { ...Object.fromEntries(reply.headers), status: reply.status, text: await reply.text() };
}

test('any page is the app, checked afresh each time and held to its own scripts', async () => {
  expect(await get('/employees', { accept: 'text/html' })).toMatchObject({
    text: '<title>Cloud HR</title>',
    'cache-control': 'no-cache',
    'content-security-policy': expect.stringContaining("default-src 'self';"),
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
  });
});

test("a script comes compressed and is kept for a year, but an older release's is simply missing", async () => {
  expect(await get(SCRIPT)).toMatchObject({
    text: 'start()',
    'content-encoding': 'gzip',
    'cache-control': 'public, max-age=31536000, immutable',
  });
  expect(await get('/_expo/static/entry-old.js')).toMatchObject({ status: 404, 'cache-control': 'no-cache' });
});

test('an unknown operation gets the one error shape, and no reply is stored', async () => {
  expect(await get('/api/v1/nothing', { accept: 'text/html' })).toMatchObject({
    status: 404,
    text: expect.stringContaining('"code":"notFound"'),
    'cache-control': 'no-store',
  });
});

test('metrics count calls and jobs, for the holder of the token alone', async () => {
  await get('/api/v1/employees');
  expect(await get('/metrics')).toMatchObject({ status: 401 });
  const { text } = await get('/metrics', { authorization: `Bearer ${METRICS_TOKEN}` });
  expect(text).toContain('cloud_hr_request_seconds_count{operation="employees.list",status="401"} 1');
  expect(text).toContain('cloud_hr_jobs{state="failed"} 0');
});

test('a stop lets the request that has begun finish, and closes a connection that was never used', async () => {
  let stopped;
  const storage = { write: async () => void (stopped = stopping.stop()) };
  const stopping = await startTestServer({ surroundings: { storage } });
  const unusedClosed = once(connect(Number(new URL(stopping.url).port), '127.0.0.1'), 'close');
  const { admin } = await createCompany(stopping);
  await expect(admin.files.upload({ file: pdfFile() })).resolves.toHaveProperty('id');
  await Promise.all([stopped, unusedClosed]);
});
