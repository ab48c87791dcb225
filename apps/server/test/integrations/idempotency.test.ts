import { expect, test } from 'vitest';
import { createCompany, pdfFile, setUpServer } from '../support';
import { createKeyHolder } from '../support/keys';

const server = setUpServer();

/** Posts with one and the same idempotency key. */
async function posterFor({ admin }) {
  const { connection } = await createKeyHolder(admin, ['employees.manage', 'company.read']);
  return async (path: string, body: object) => {
    const isJson = !(body instanceof FormData);
    const reply = await fetch(`${server.url}/api/v1${path}`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${connection.token}`,
        'idempotency-key': 'order-1',
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    return { ...(await reply.json()), isReplay: reply.headers.has('idempotent-replayed') };
  };
}

test('a call sent five times at once happens once, and each gets its reply', async () => {
  const company = await createCompany(server);
  const [post, employee] = [await posterFor(company), company.newEmployee()];
  const replies = await Promise.all([1, 2, 3, 4, 5].map(() => post('/employees', employee)));
  const { items } = await company.admin.employees.list();
  expect(items).toHaveLength(1);
  expect(replies.map(({ id }) => id)).toEqual(Array(5).fill(items[0].id));
  expect(replies.filter(({ isReplay }) => isReplay)).toHaveLength(4);
});

test('a key is refused for a different call, but only from the same caller and for a day', async () => {
  const company = await createCompany(server);
  const [post, postAsAnother] = [await posterFor(company), await posterFor(company)];
  await post('/employees', company.newEmployee());
  expect(await post('/employees', company.newEmployee())).toMatchObject({ code: 'idempotencyKeyReused', status: 422 });
  expect(await postAsAnother('/employees', company.newEmployee())).toHaveProperty('id');
  server.clock.set('2026-11-03');
  expect(await post('/employees', company.newEmployee())).toHaveProperty('id');
});

test('a refused call leaves its key free for the corrected one', async () => {
  const company = await createCompany(server);
  const post = await posterFor(company);
  expect(await post('/employees', company.newEmployee({ positionId: crypto.randomUUID() }))).toHaveProperty(
    'status',
    404,
  );
  expect(await post('/employees', company.newEmployee())).toHaveProperty('id');
});

test('uploads are told apart by their content', async () => {
  const post = await posterFor(await createCompany(server));
  const upload = (ending: string) => {
    const form = new FormData();
    form.set('file', new File([pdfFile(), ending], 'surat.pdf', { type: 'application/pdf' }));
    return post('/files', form);
  };
  const { id } = await upload('a');
  expect(await upload('a')).toMatchObject({ id, isReplay: true });
  expect(await upload('b')).toHaveProperty('code', 'idempotencyKeyReused');
});
