import type { Instant } from '@cloud-hr/rules/time';

declare module '#platform/database' {
  interface Tables {
    pushDevices: { token: string; sessionId: string };
    pushTickets: { id: string; token: string; sentAt: Instant };
  }
}
