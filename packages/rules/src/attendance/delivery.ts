import { minutesBetween, MINUTES_PER_DAY, type Instant, type Minutes } from '../time';

/** At once; from the queue after being made with no network; or from the queue after the server said it was busy. */
export type ClockSending = 'online' | 'offline' | 'afterBusy';

/** How and when a clock reached the server. */
export interface ClockDelivery {
  sent: ClockSending;
  deviceTime: Instant;
  receivedAt: Instant;
}

export type DeliveryProblem = { code: 'offlineDisabled' | 'tooOld' };

// A phone that sets its own time is rarely out by more.
const HONEST_DRIFT: Minutes = 2;

/** A busy server is not the employee's doing, so that resend passes even where offline clocking is off. */
export function checkDelivery(
  { sent, deviceTime, receivedAt }: ClockDelivery,
  company: { offlineClockEnabled: boolean },
): DeliveryProblem | null {
  if (sent === 'online') return null;
  if (sent === 'offline' && !company.offlineClockEnabled) return { code: 'offlineDisabled' };
  return minutesBetween(deviceTime, receivedAt) < MINUTES_PER_DAY ? null : { code: 'tooOld' };
}

/** The time that counts: the server's, unless the clock waited in the queue. It is never in the future. */
export function clockTime({ sent, deviceTime, receivedAt }: ClockDelivery): Instant {
  return sent === 'online' || deviceTime > receivedAt ? receivedAt : deviceTime;
}

export function isFromTheFuture({ sent, deviceTime, receivedAt }: ClockDelivery): boolean {
  return sent !== 'online' && minutesBetween(receivedAt, deviceTime) > HONEST_DRIFT;
}
