import { once } from 'node:events';
import { mkdir, rename, symlink, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { startSmtpInbox } from '../apps/server/dev/stand-ins/smtp-inbox';

/** A mail server that can go away, and come back at the same address. */
export async function startMailServer() {
  let inbox = await startSmtpInbox();
  const inboxes = [inbox];
  return {
    url: inbox.url,
    received: () => inboxes.flatMap(({ messages }) => messages),
    stop: () => inbox.stop(),
    async resume() {
      inbox = await startSmtpInbox(Number(new URL(inbox.url).port));
      inboxes.push(inbox);
    },
  };
}

/** A folder behind a link. Pointing the link at a plain file stops even root, whom permissions would not. */
export async function mountDisk(root: string) {
  const [path, next] = [join(root, 'files'), join(root, 'next')];
  await mkdir(join(root, 'sound'));
  await writeFile(join(root, 'broken'), '');
  const pointAt = (target: string) => symlink(target, next).then(() => rename(next, path));
  await pointAt('sound');
  return { path, fail: () => pointAt('broken'), mend: () => pointAt('sound') };
}

/** Keeps the id of each delivery that it gets. */
export async function startWebhookReceiver() {
  const received: string[] = [];
  const http = createServer(async (request, response) => {
    const delivery = (await json(request).catch(() => null)) as { id: string } | null;
    if (delivery) received.push(delivery.id);
    response.end();
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${(http.address() as AddressInfo).port}`, received, stop: () => http.close() };
}
