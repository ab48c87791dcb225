import { AwsClient } from 'aws4fetch';
import type { Storage } from './storage';

interface Bucket {
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const ANSWER_WITHIN_MS = 120_000;

export function s3Storage({ url, ...credentials }: Bucket): Storage {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 3 });

  async function call(method: 'PUT' | 'GET' | 'DELETE', key: string, body?: Uint8Array) {
    const response = await client.fetch(`${url.replace(/\/$/, '')}/${key}`, {
      method,
      body: body as Uint8Array<ArrayBuffer> | undefined,
      signal: AbortSignal.timeout(ANSWER_WITHIN_MS),
    });
    const bytes = new Uint8Array(await response.arrayBuffer());
    const wasAlreadyGone = method === 'DELETE' && response.status === 404;
    if (!response.ok && !wasAlreadyGone) throw new Error(`The S3 bucket answered ${response.status} to a ${method}`);
    return bytes;
  }

  return {
    write: async (key, bytes) => void (await call('PUT', key, bytes)),
    read: (key) => call('GET', key),
    remove: async (key) => void (await call('DELETE', key)),
  };
}
