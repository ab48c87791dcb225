import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

const notRegistered = {
  status: 'error',
  message: 'Not a registered recipient',
  details: { error: 'DeviceNotRegistered' },
};

/** Answers as the types of expo-server-sdk describe. A token with `gone` fails at once, and one with `late` in its receipt. */
export async function startExpoMock() {
  const mock = { calls: [], isDown: false };
  const answers = {
    '/--/api/v2/push/send': (messages) =>
      messages.length <= 100 &&
      messages.map(({ to }, n) =>
        to.includes('gone') ? notRegistered : { status: 'ok', id: `${mock.calls.length}-${n}-${to}` },
      ),
    '/--/api/v2/push/getReceipts': ({ ids }) =>
      Object.fromEntries(ids.map((id) => [id, id.includes('late') ? notRegistered : { status: 'ok' }])),
  };
  const http = createServer(async (request, response) => {
    const body = await json(request);
    const data = !mock.isDown && answers[request.url](body);
    if (data) mock.calls.push({ path: request.url, authorization: request.headers.authorization, body });
    response
      .writeHead(data ? 200 : mock.isDown ? 429 : 400)
      .end(JSON.stringify(data ? { data } : { errors: [{ message: 'Refused' }] }));
  }).listen(0, '127.0.0.1');
  await once(http, 'listening');
  return Object.assign(mock, { url: `http://127.0.0.1:${http.address().port}`, stop: () => http.close() });
}
