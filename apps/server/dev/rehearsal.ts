import type { LocalDate } from '@cloud-hr/rules/time';
import { enqueueDailyJobs, type Surroundings } from '#pipeline';
import type { WebApp } from '#platform/http';
import { createLog } from '#platform/log';
import { readSettings, type Environment } from '#platform/settings';
import { openStorage } from '#platform/storage';
import { startServer } from '../src/server';
import { accountsAt } from './accounts';
import { developmentEnvironment } from './environment';
import { sourceLayout } from './source-layout';
import { createManualClock } from './stand-ins/clock';
import { createMailbox } from './stand-ins/mailbox';

export interface RehearsalOptions {
  today: LocalDate;
  environment?: Environment;
  surroundings?: Partial<Surroundings>;
  webApp?: WebApp;
}

/** The real server on a free port, with time, mail and jobs in the caller's hands. Tests and demo data use it. */
export async function startRehearsal({ today, environment, surroundings, webApp }: RehearsalOptions) {
  // Sessions outlast any jump of the clock.
  const own = { HOST: '127.0.0.1', PORT: '0', SESSION_DAYS: '3650', REGISTRATION: 'open', PUSH_URL: undefined };
  // On a clock that stands still, every call falls in one minute.
  const unlimited = { USER_CALLS_PER_MINUTE: '1000000' };
  const settings = readSettings({ ...developmentEnvironment(), ...own, ...unlimited, ...environment });
  const clock = createManualClock(today);
  const mailbox = createMailbox();
  const storage = openStorage(settings);
  const server = await startServer(
    { settings, clock, log: createLog('error'), mailer: mailbox, sms: mailbox, storage, ...surroundings },
    { ...sourceLayout, webApp },
  );
  settings.APP_URL = server.url;

  /** What an address has received, once the waiting jobs have run. */
  async function messagesTo(address: string) {
    await server.jobs.drain();
    return mailbox.sentTo(address);
  }

  return {
    ...server,
    ...accountsAt(server.url, messagesTo),
    clock,
    messagesTo,
    async runDailyJobs() {
      await enqueueDailyJobs(server.services);
      await server.jobs.drain();
    },
  };
}

export type Rehearsal = Awaited<ReturnType<typeof startRehearsal>>;
