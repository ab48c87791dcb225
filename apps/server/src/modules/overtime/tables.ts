import type { LocalTime, Minutes } from '@cloud-hr/rules/time';
import type { Owned } from '#platform/database';

declare module '#platform/database' {
  interface Tables {
    overtimeRequests: Owned & {
      requestId: string;
      startTime: LocalTime;
      endTime: LocalTime;
      breakMinutes: Minutes;
      minutes: Minutes;
    };
  }
}
