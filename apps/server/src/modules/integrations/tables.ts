import type { KeyScope } from '@cloud-hr/contract/core';
import type { DeliveryProblem, DeliveryStatus, SentEvent, WebhookEvent } from '@cloud-hr/contract/integrations';
import type { Instant, LocalDate } from '@cloud-hr/rules/time';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Json, Owned, OwnedRecord, RevisedRecord } from '#platform/database';

declare module '#platform/database' {
  interface Tables {
    apiKeys: OwnedRecord & {
      label: string;
      tokenHash: Buffer;
      lastFour: string;
      scopes: KeyScope[];
      createdBy: string;
      createdAt: Instant;
      expiresAt: Instant | null;
      revokedAt: Instant | null;
      lastUsedAt: Instant | null;
    };
    webhooks: RevisedRecord & {
      label: string;
      url: string;
      events: WebhookEvent[];
      active: boolean;
      sealedSecret: Buffer;
      /** The last day whose movements the nightly job has dealt with. */
      toldThrough: LocalDate;
    };
    webhookDeliveries: Owned & {
      id: string;
      sequence: GeneratedAlways<number>;
      webhookId: string;
      event: SentEvent;
      data: Json<object>;
      createdAt: Instant;
      status: Generated<DeliveryStatus>;
      attempts: Generated<number>;
      nextAttemptAt: Instant | null;
      /** This and `problem` are of the last attempt. */
      responseStatus: number | null;
      problem: DeliveryProblem | null;
    };
  }
}
