import type { Instant } from '@cloud-hr/rules/time';
import { createHmac, randomBytes } from 'node:crypto';
import http from 'node:http';
import https from 'node:https';
import { guardedLookup, mayReachHost, PrivateDestination } from './destinations';

const SECRET_PREFIX = 'whsec_';
const ANSWER_WITHIN_MS = 10_000;

export const newSigningSecret = (): string => SECRET_PREFIX + randomBytes(32).toString('base64');

interface Message {
  id: string;
  url: string;
  secret: string;
  body: string;
  sentAt: Instant;
}

export type Answer = { status: number } | { problem: 'privateAddress' | 'timedOut' | 'unreachable' };

/** As the Standard Webhooks specification says, so that a receiver can check it with a ready library. */
function signedHeaders({ id, secret, body, sentAt }: Message) {
  const timestamp = Math.floor(Date.parse(sentAt) / 1000);
  const key = Buffer.from(secret.slice(SECRET_PREFIX.length), 'base64');
  return {
    'content-type': 'application/json',
    'user-agent': 'Cloud-HR-Webhooks',
    'webhook-id': id,
    'webhook-timestamp': timestamp,
    'webhook-signature': `v1,${createHmac('sha256', key).update(`${id}.${timestamp}.${body}`).digest('base64')}`,
  };
}

/** Follows no redirect, and reads nothing of the answer but its status. */
export async function sendWebhook(message: Message, openNetworks: readonly string[]): Promise<Answer> {
  if (!mayReachHost(message.url, openNetworks)) return { problem: 'privateAddress' };
  const url = new URL(message.url);
  const signal = AbortSignal.timeout(ANSWER_WITHIN_MS);
  const request = (url.protocol === 'https:' ? https : http).request(url, {
    method: 'POST',
    headers: signedHeaders(message),
    // A connection from a shared pool would not have passed through the guard.
    agent: false,
    lookup: guardedLookup(openNetworks),
    signal,
  });
  return new Promise((resolve) => {
    request.on('response', (response) => {
      resolve({ status: response.statusCode ?? 0 });
      response.destroy();
    });
    request.on('error', (error) => error instanceof PrivateDestination && resolve({ problem: 'privateAddress' }));
    request.on('close', () => resolve({ problem: signal.aborted ? 'timedOut' : 'unreachable' }));
    request.end(message.body);
  });
}
