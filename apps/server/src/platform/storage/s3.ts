import { DOMParser, onErrorStopParsing, type Document, type Element } from '@xmldom/xmldom';
import { AwsClient } from 'aws4fetch';
import type { ListedFile, Storage } from './storage';

interface Bucket {
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const ANSWER_WITHIN_MS = 120_000;

const textIn = (parent: Document | Element, tag: string) => parent.getElementsByTagName(tag)[0]?.textContent ?? '';

export function s3Storage({ url, ...credentials }: Bucket): Storage {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 3 });

  async function call(method: 'PUT' | 'GET' | 'DELETE', path: string, body?: Uint8Array) {
    const response = await client.fetch(`${url.replace(/\/$/, '')}/${path}`, {
      method,
      body: body as Uint8Array<ArrayBuffer> | undefined,
      signal: AbortSignal.timeout(ANSWER_WITHIN_MS),
    });
    const bytes = new Uint8Array(await response.arrayBuffer());
    const wasAlreadyGone = method === 'DELETE' && response.status === 404;
    if (!response.ok && !wasAlreadyGone) throw new Error(`The S3 bucket answered ${response.status} to a ${method}`);
    return bytes;
  }

  /** A page holds up to 1,000 keys, and all but the last give the token for the next. */
  async function list(folder: string): Promise<ListedFile[]> {
    const query = new URLSearchParams({ 'list-type': '2', prefix: `${folder}/` });
    const files: ListedFile[] = [];
    do {
      const xml = new TextDecoder().decode(await call('GET', `?${query}`));
      const page = new DOMParser({ onError: onErrorStopParsing }).parseFromString(xml, 'text/xml');
      for (const entry of page.getElementsByTagName('Contents')) {
        const writtenAt = new Date(textIn(entry, 'LastModified')).toISOString();
        files.push({ name: textIn(entry, 'Key').slice(folder.length + 1), writtenAt });
      }
      query.set('continuation-token', textIn(page, 'NextContinuationToken'));
    } while (query.get('continuation-token'));
    return files;
  }

  return {
    list,
    write: async (key, bytes) => void (await call('PUT', key, bytes)),
    read: (key) => call('GET', key),
    remove: async (key) => void (await call('DELETE', key)),
  };
}
