import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import sharp from 'sharp';
import type { Clocker } from '../bench/clocking';
import { anySide } from './pair';
import type { Site } from './site';
import { replyOf, until } from './waiting';

const AT_ONCE = 6;

const picture = await sharp({ create: { width: 480, height: 640, channels: 3, background: 'tan' } })
  .jpeg()
  .toBuffer();
export const selfie = new File([new Uint8Array(picture)], 'selfie.jpg', { type: 'image/jpeg' });

/** People clock in and out on both servers while `work` lasts. As the app does, each resends until answered. */
export async function whileClocking(site: Site, work: () => Promise<unknown>, restMs = 0) {
  /** When each try that went unanswered had begun. */
  const failedTries: number[] = [];
  let isOver = false;

  async function clockOnce(clocker: Clocker): Promise<void> {
    const [id, kind] = [randomUUID(), clocker.isIn ? 'out' : 'in'] as const;
    const clock = { id, kind, deviceTime: new Date().toISOString(), lat: -6.2, lng: 106.8, selfie };
    const record = await until('a clock was answered', async () => {
      const began = performance.now();
      const reply = await replyOf(site.clientAt(site.pair.urlOf(anySide()), clocker.token).attendance.clock(clock));
      if (!reply) failedTries.push(began);
      return reply;
    });
    assert.equal(record.id, id);
    site.acknowledged.clockIds.push(id);
    clocker.isIn = !clocker.isIn;
  }

  async function lane(): Promise<void> {
    while (!isOver) {
      const clocker = site.clockers.shift() as Clocker;
      await clockOnce(clocker);
      site.clockers.push(clocker);
      await pause(restMs);
    }
  }

  await Promise.all([...Array.from({ length: AT_ONCE }, lane), work().finally(() => (isOver = true))]);
  return failedTries;
}
