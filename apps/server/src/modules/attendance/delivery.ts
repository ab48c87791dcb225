import type { NewClock } from '@cloud-hr/contract/attendance';
import type { ClockDelivery } from '@cloud-hr/rules/attendance';
import type { Instant } from '@cloud-hr/rules/time';
import { timingSafeEqual } from 'node:crypto';
import type { Scope } from '#pipeline';
import { hashToken, hashWithSecret } from '#platform/secrets';

/** Proof that this clock reached a busy server at that time. Without it, "the server was busy" could backdate any. */
function ticketFor({ services, actor }: Scope, { id }: NewClock, firstTried: Instant): string {
  const signature = hashWithSecret(services.settings.APP_SECRET, `clock ${actor.employeeId} ${id} ${firstTried}`);
  return `${firstTried}~${signature.toString('base64url')}`;
}

export function deliveryOf(scope: Scope, clock: NewClock): ClockDelivery {
  const { deviceTime, offlineQueued, resendTicket } = clock;
  const receivedAt = scope.now;
  if (!resendTicket) return { sent: offlineQueued ? 'offline' : 'online', deviceTime, receivedAt };
  const [firstTried = ''] = resendTicket.split('~');
  const isOurs = timingSafeEqual(hashToken(resendTicket), hashToken(ticketFor(scope, clock, firstTried)));
  return isOurs
    ? { sent: 'afterBusy', deviceTime: firstTried, receivedAt }
    : { sent: 'offline', deviceTime, receivedAt };
}

/** An offline clock needs none, as it already carries its own time. */
export function resendTicketFor(scope: Scope, clock: NewClock, { sent }: ClockDelivery): string | undefined {
  if (sent === 'offline') return undefined;
  return sent === 'online' ? ticketFor(scope, clock, scope.now) : clock.resendTicket;
}
