import { fileURLToPath } from 'node:url';
import { CRONTAB } from '#pipeline';
import { systemClock } from '#platform/clock';
import { builtWebApp } from '#platform/http';
import { createLog } from '#platform/log';
import { smtpMailer } from '#platform/mail';
import { exitWithReason, readEnvironment, readSettings } from '#platform/settings';
import { diskStorage } from '#platform/storage';
import { startServer } from './server';

/** Paths are relative to the build, `dist/main.js`. */
const beside = (path: string) => fileURLToPath(new URL(path, import.meta.url));

async function main(): Promise<void> {
  const settings = readSettings(readEnvironment());
  const log = createLog('info');
  const server = await startServer(
    {
      settings,
      log,
      clock: systemClock,
      mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
      sms: null,
      storage: diskStorage(settings.FILES_DIR),
    },
    {
      migrationsFolder: beside('../migrations'),
      workerEntry: (name) => ({ filename: beside(`workers/${name}.js`) }),
      webApp: builtWebApp(beside('../../app/dist/web')),
    },
  );
  await server.jobs.start(CRONTAB);
  log.info({ url: server.url }, 'listening');

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.stop());
  }
}

main().catch(exitWithReason);
