import type { Clock } from '#platform/clock';
import type { Database } from '#platform/database';
import type { Log } from '#platform/log';
import type { Mailer } from '#platform/mail';
import type { Settings } from '#platform/settings';
import type { SmsSender } from '#platform/sms';
import type { Storage } from '#platform/storage';
import type { Workers } from '#platform/workers';
import type { Allowances } from './allowances';
import type { Module } from './module';

/** The outside world, which an entry point hands in: real in production, stand-ins in development and tests. */
export interface Surroundings {
  settings: Settings;
  clock: Clock;
  log: Log;
  mailer: Mailer;
  /** Null where no gateway is set. */
  sms: SmsSender | null;
  storage: Storage;
}

export interface Services extends Surroundings {
  database: Database;
  workers: Workers;
  allowances: Allowances;
  modules: readonly Module[];
}
