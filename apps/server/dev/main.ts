import { localDateAt } from '@cloud-hr/rules/time';
import { CRONTAB } from '#pipeline';
import { systemClock } from '#platform/clock';
import { createLog } from '#platform/log';
import { exitWithReason, readSettings } from '#platform/settings';
import { openStorage } from '#platform/storage';
import { startServer } from '../src/server';
import { PASSWORD } from './accounts';
import { createDatabaseIfMissing } from './databases';
import { demoSignIns, seedDemo } from './demo';
import { developmentEnvironment } from './environment';
import { startLiveWebApp } from './live-web-app';
import { startRehearsal } from './rehearsal';
import { sourceLayout } from './source-layout';
import { printingPostman } from './stand-ins/mailbox';

async function seedIfEmpty(): Promise<void> {
  const today = localDateAt(systemClock.now(), 'WIB');
  const rehearsal = await startRehearsal({ today });
  if (!(await rehearsal.services.database.db.selectFrom('users').select('id').limit(1).executeTakeFirst())) {
    console.log('Adding the demo group…');
    await seedDemo(rehearsal, today);
  }
  await rehearsal.stop();
}

async function main(): Promise<void> {
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());
  const settings = readSettings(developmentEnvironment());
  await createDatabaseIfMissing(settings.DATABASE_URL);

  console.log('Bundling the web app; the first time takes a minute or two…');
  const { webApp, bundled } = await startLiveWebApp();
  await Promise.all([seedIfEmpty(), bundled()]);

  const server = await startServer(
    {
      settings,
      clock: systemClock,
      log: createLog('warn'),
      mailer: printingPostman,
      sms: printingPostman,
      storage: openStorage(settings),
    },
    { ...sourceLayout, webApp },
  );
  await server.jobs.start(CRONTAB);

  console.log(`\nCloud HR is at ${settings.APP_URL}. Mail and SMS are printed here.\n`);
  for (const [role, address] of Object.entries(demoSignIns)) console.log(`  ${role.padEnd(14)} ${address}`);
  console.log(`\nThe password of each is ${PASSWORD}\n`);
}

main().catch(exitWithReason);
