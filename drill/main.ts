import { parseArgs } from 'node:util';
import { exitWithReason, StartupError } from '../apps/server/src/platform/settings';
import { calculation } from './scenes/calculation';
import { clocking } from './scenes/clocking';
import { importing } from './scenes/importing';
import { locking } from './scenes/locking';
import { databaseOutage, diskOutage, mailOutage } from './scenes/outages';
import { reckoning } from './scenes/reckoning';
import { restore } from './scenes/restore';
import { openSite, type Scene, type Site } from './site';

const withKills = Object.entries({
  'SIGKILL during an import': importing,
  'SIGKILL during a calculation': calculation,
  'SIGKILL during a lock': locking,
  'SIGKILL during a stream of clock-ins': clocking,
});

const afterwards = Object.entries({
  'Database connections dropped': databaseOutage,
  'File writes failing': diskOutage,
  'SMTP away': mailOutage,
  'The reckoning': reckoning,
  'Backup and restore': restore,
});

async function play(site: Site, [title, scene]: [string, Scene], kills = 0): Promise<void> {
  console.log(title);
  for (const [what, count] of Object.entries(await scene(site, kills)))
    console.log(`${`${count}`.padStart(8)}  ${what}`);
}

async function main(): Promise<void> {
  const kills = Number(parseArgs({ options: { kills: { type: 'string', default: '50' } } }).values.kills);
  if (!Number.isInteger(kills) || kills < 0) throw new StartupError('--kills takes a whole number.');

  const closers: (() => unknown)[] = [];
  try {
    const site = await openSite((close) => closers.unshift(close));
    for (const [n, scene] of withKills.entries()) await play(site, scene, Math.floor((kills + n) / withKills.length));
    for (const scene of afterwards) await play(site, scene);
    console.log(`Passed, with ${kills} kills in mid-work, in ${Math.round(process.uptime())} s.`);
  } finally {
    for (const close of closers) await close();
  }
}

main().catch(exitWithReason);
