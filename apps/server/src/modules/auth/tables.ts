import type { Language } from '@cloud-hr/rules/text';
import type { Instant } from '@cloud-hr/rules/time';
import type { Generated } from 'kysely';
import type { Owned } from '#platform/database';

declare module '#platform/database' {
  interface Tables {
    users: {
      id: Generated<string>;
      /** An e-mail address or a mobile number. */
      address: string;
      name: string;
      language: Generated<Language>;
      passwordHash: string | null;
      createdAt: Instant;
    };
    sessions: {
      id: Generated<string>;
      userId: string;
      tokenHash: Buffer;
      device: string | null;
      ip: string | null;
      createdAt: Instant;
      /** When the app was last opened. */
      lastSeenAt: Instant | null;
      expiresAt: Instant;
    };
    authenticators: { userId: string; sealedSecret: Buffer; confirmedAt: Instant | null; lastStep: Generated<number> };
    recoveryCodes: { userId: string; codeHash: Buffer };
    signInPolicies: Owned & { adminsNeedTwoStep: boolean };
    signInCodes: { address: string; codeHash: Buffer; expiresAt: Instant };
  }
}
