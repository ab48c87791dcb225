import type { Language } from '@cloud-hr/rules/text';
import type { Instant } from '@cloud-hr/rules/time';
import type { Generated } from 'kysely';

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
    sessions: { id: Generated<string>; userId: string; tokenHash: Buffer; createdAt: Instant; expiresAt: Instant };
    signInCodes: { address: string; codeHash: Buffer; expiresAt: Instant };
  }
}
