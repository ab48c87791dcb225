import type { ClockRecord } from '@cloud-hr/rules/attendance';
import type { Wording } from '@cloud-hr/rules/text';
import type { TimeZone } from '@cloud-hr/rules/time';
import type { Fix } from '../location/locator';

/** A clock that the server has not accepted yet. `at` is the device's time. */
export interface KeptClock extends ClockRecord {
  id: string;
  userId: string;
  companyId: string;
  employeeId: string;
  zone: TimeZone;
  fix: Fix;
  resendTicket?: string;
  /** It is not sent again, and stays until its owner has seen why. */
  refusal?: { code: string; message: Wording };
}

/** Outlasts closing the app and signing out. */
export interface ClockStore {
  list(userId: string): Promise<KeptClock[]>;
  add(clock: KeptClock, selfieUri: string): Promise<void>;
  update(clock: KeptClock): Promise<void>;
  /** Null if the device has lost it. */
  readSelfie(clock: KeptClock): Promise<File | null>;
  remove(clock: KeptClock): Promise<void>;
}
