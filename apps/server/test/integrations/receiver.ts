import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** A webhook receiver on a free local port, for one test. Set `status` to change its answer. */
export async function startReceiver() {
  const http = createServer(async (request, response) => {
    const body = await text(request);
    receiver.received.push({ headers: request.headers, body, ...JSON.parse(body || '{}') });
    response.writeHead(receiver.status, { location: '/elsewhere' }).end();
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void http.close());
  const receiver = { url: `http://localhost:${http.address().port}/hooks`, status: 204, received: [], connections: 0 };
  http.on('connection', () => receiver.connections++);
  return receiver;
}
