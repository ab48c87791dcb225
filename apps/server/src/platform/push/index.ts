import { z } from 'zod';
import type { Settings } from '../settings';

// Expo's HTTP API. Its own SDK needs Node 22, and takes no address as an option. These limits are the SDK's.
export const MESSAGES_PER_CALL = 100;
export const RECEIPTS_PER_CALL = 300;

const TIMEOUT_MS = 15_000;

export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

/** A ticket says whether Expo took a message, and a receipt, later, whether Apple or Google did. */
const Report = z.object({
  status: z.enum(['ok', 'error']),
  /** On a ticket, the id of the receipt to come. */
  id: z.string().optional(),
  details: z.object({ error: z.string().optional() }).nullish(),
});
export type PushReport = z.infer<typeof Report>;

/** Null unless the service's address is set. A failed call throws, for the job to be tried again. */
export function pushService({ PUSH_URL, PUSH_ACCESS_TOKEN }: Settings) {
  if (!PUSH_URL) return null;

  async function call<Data>(path: string, body: object, shape: z.ZodType<Data>): Promise<Data> {
    const response = await fetch(new URL(`/--/api/v2/push/${path}`, PUSH_URL), {
      method: 'POST',
      headers: {
        accept: 'application/json',
        'content-type': 'application/json',
        ...(PUSH_ACCESS_TOKEN && { authorization: `Bearer ${PUSH_ACCESS_TOKEN}` }),
      },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const reply = await response.text();
    if (!response.ok) throw new Error(`The push service answered ${response.status}: ${reply.slice(0, 200)}`);
    return z.object({ data: shape }).parse(JSON.parse(reply)).data;
  }

  return {
    /** One ticket for each message, in order. */
    send: (messages: readonly PushMessage[]) =>
      call(
        'send',
        messages.map((message) => ({ ...message, sound: 'default', channelId: 'default' })),
        z.array(Report).length(messages.length),
      ),
    /** By id. One that is not ready, or is more than a day old, is left out. */
    receipts: (ids: readonly string[]) => call('getReceipts', { ids }, z.record(z.string(), Report)),
  };
}
