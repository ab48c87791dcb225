import { RefusalBody } from '@cloud-hr/contract/core';
import { beforeAll, expect, test } from 'vitest';
import { createCompany, setUpServer } from '../support';
import { UNKNOWN_ID } from './schemas';
import { MAX_CPU_SECONDS } from './sweep';
import { send } from './wire';

// Faults of a request as a whole. All operations share the code that meets them, so one of each carrier stands for all.

const server = setUpServer();
let admin;
beforeAll(async () => void ({ admin } = await createCompany(server)));

const get = (path) => ({ method: 'GET', path });
const json = (body, path = '/positions', method = 'POST') => ({ method, path, type: 'application/json', body });
const edit = (body) => json(body, `/positions/${UNKNOWN_ID}`, 'PUT');
const part = (name) => `--b\r\nContent-Disposition: form-data; name="${name}"\r\n\r\nx\r\n`;
const multipart = (body, type = 'multipart/form-data; boundary=b') => ({ method: 'POST', path: '/files', type, body });

const deepList = '['.repeat(200_000) + ']'.repeat(200_000);
const deepObject = `${'{"a":'.repeat(200_000)}1${'}'.repeat(200_000)}`;
const table = { title: 'Daftar', format: 'csv', columns: [{ title: 'Nama', kind: 'text' }] };
const exportOf = (rows, cell) =>
  json(JSON.stringify({ ...table, rows: Array(rows).fill(Array(200).fill(cell)) }), '/table-exports');

test.each(
  Object.entries({
    'JSON that is cut short': json('{"title": "Op'),
    'JSON that is no object': json('"Operator"'),
    'JSON that is null': json('null'),
    'JSON that is not UTF-8': json(Buffer.from([0xff, 0xfe, 0x7b, 0x00])),
    'JSON that sets a prototype': json('{"__proto__": {"title": "Operator"}}'),
    'a list nested 200,000 deep': json(deepList),
    'a field nested 200,000 deep': json(`{"title": ${deepObject}}`),
    'a field nested 200,000 deep, beside a path': edit(`{"title": ${deepList}, "other": ${deepObject}}`),
    'a list beside a path': edit('[1]'),
    'a text beside a path': edit('"Operator"'),
    'a million wrong cells': exportOf(5000, {}),
    'a million numbers out of range': exportOf(5000, 1e99),
    'a body of another type': { ...json('<position/>'), type: 'application/xml' },
    'a path with a broken escape': get('/employees/%E0%A4%A'),
    'a path with NUL': get('/employees/%00'),
    'a query with a broken escape': get('/employees?limit=%E0%A4%A'),
    'a query that gives a number twice': get('/employees?limit=1&limit=2'),
    'a query nested 3,000 deep': get(`/employees?search${'[a]'.repeat(3000)}=x`),
    'a query with a huge index': get('/employees?search[4294967294]=x'),
    'a query with many large indexes': get(`/employees?search${'[9999]'.repeat(2000)}=x`),
    'a query that sets a prototype': get('/employees?__proto__[limit]=1&constructor[prototype][limit]=1&limit=x'),
    'multipart with no boundary': multipart(`${part('file')}--b--`, 'multipart/form-data'),
    'multipart that is cut short': multipart(part('file')),
    'multipart with a broken escape': multipart(`${part('file"; filename*=utf-8\'\'%zz; x="')}--b--`),
    'multipart nested a million deep': multipart(`${part(`file${'[9999]'.repeat(1_000_000)}`)}--b--`),
    'multipart of half a million parts': multipart(`${part('file').repeat(500_000)}--b--`),
  }),
)('%s is refused at once, in the one shape', async (_, message) => {
  const started = process.cpuUsage();
  const { status, refusal } = await send(message, admin.connection);
  expect(process.cpuUsage(started).user / 1e6).toBeLessThan(MAX_CPU_SECONDS);
  expect([400, 413]).toContain(status);
  expect(RefusalBody.parse(refusal).status).toBe(status);
});
