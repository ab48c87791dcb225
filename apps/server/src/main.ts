import { fileURLToPath } from 'node:url';
import { CRONTAB } from '#pipeline';
import { systemClock } from '#platform/clock';
import { builtWebApp } from '#platform/http';
import { createLog, type Log } from '#platform/log';
import { smtpMailer } from '#platform/mail';
import { inProcesses, stopOnSignal } from '#platform/processes';
import { exitWithReason, readEnvironment, readSettings, type Settings } from '#platform/settings';
import { twilioSms } from '#platform/sms';
import { openStorage } from '#platform/storage';
import { startServer } from './server';

/** Paths are relative to the build, `dist/main.js`. */
const beside = (path: string) => fileURLToPath(new URL(path, import.meta.url));

async function serve(settings: Settings, log: Log): Promise<void> {
  const server = await startServer(
    {
      settings,
      log,
      clock: systemClock,
      mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
      sms: twilioSms(settings, log),
      storage: openStorage(settings),
    },
    {
      migrationsFolder: beside('../migrations'),
      workerEntry: (name) => ({ filename: beside(`workers/${name}.js`) }),
      webApp: builtWebApp(beside('../../app/dist/web')),
    },
  );
  server.metrics.watchProcess();
  await server.jobs.start(CRONTAB);
  log.info({ url: server.url }, 'listening');
  stopOnSignal(server.stop, log);
}

async function main(): Promise<void> {
  const settings = readSettings(readEnvironment());
  const log = createLog('info');
  await inProcesses(settings.PROCESSES, () => serve(settings, log), log);
}

main().catch(exitWithReason);
