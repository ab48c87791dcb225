import type { SessionCarrier } from '@cloud-hr/contract/auth';

/** Where the server is, and where this device keeps its session. */
export interface ServerLink {
  url(): string;
  sessionIn: SessionCarrier;
  readToken(): Promise<string | null>;
  keepToken(token: string | null): Promise<void>;
}
