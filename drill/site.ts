import { periodsBetween } from '@cloud-hr/rules/time';
import { createClient } from '../apps/server/dev/client';
import { withConnection } from '../apps/server/src/platform/database';
import { signEveryoneIn } from '../bench/clocking';
import { setStage, type Stage } from '../bench/stage';
import { mountDisk, startMailServer, startWebhookReceiver } from './outside';
import { anySide, startPair, type Side } from './pair';

/** Enough people for a calculation to be a background job. Some of them sign in, and some of those have a loan. */
export const [EMPLOYEES, USERS, LOANS] = [600, 20, 10];

async function setUpCompany(stage: Stage) {
  const { attendance, loans } = stage.admin;
  const clockers = await signEveryoneIn({ ...stage, employeeIds: stage.employeeIds.slice(0, USERS) });
  await attendance.updateSettings({ ...(await attendance.getSettings({})), faceCheckRequired: false });
  const loan = { purpose: 'Pinjaman', principal: 6_000_000, installment: 250_000, firstPeriod: '2026-01' };
  for (const employeeId of stage.employeeIds.slice(0, LOANS))
    await loans.create({ ...loan, employeeId, grantedOn: '2026-01-01' });
  return clockers;
}

/** A company on a throwaway database, its two servers, and the mail server and webhook receiver that they talk to. */
export async function openSite(atEnd: (close: () => unknown) => void) {
  const [stage, mail, webhooks] = [await setStage(EMPLOYEES), await startMailServer(), await startWebhookReceiver()];
  [stage.strike, mail.stop, webhooks.stop].forEach(atEnd);
  const clockers = await setUpCompany(stage);
  await stage.server.stop();

  const disk = await mountDisk(stage.environment.FILES_DIR);
  const environment = {
    ...stage.environment,
    FILES_DIR: disk.path,
    SMTP_URL: mail.url,
    WEBHOOK_PRIVATE_NETWORKS: '127.0.0.1/32',
  };
  const pair = await startPair(environment);
  atEnd(pair.stop);
  const clientAt = (serverUrl: string, token = stage.admin.connection.token) =>
    createClient({ serverUrl, token, companyId: stage.companyId });
  const { integrations } = clientAt(pair.urlOf('left'));
  await integrations.createWebhook({ label: 'ERP', url: webhooks.url, events: ['clock.recorded', 'payroll.locked'] });

  return {
    environment,
    pair,
    disk,
    mail,
    webhooks,
    clockers,
    clientAt,
    today: stage.today,
    admin: (side: Side = anySide()) => clientAt(pair.urlOf(side)),
    /** Reads the database itself, past both servers. */
    ask: <Row>(query: string, values: unknown[] = [], url = environment.DATABASE_URL) =>
      withConnection(url, async (client) => {
        await client.query("set app.all_companies = 'on'");
        return (await client.query(query, values)).rows as Row[];
      }),
    unpaidMonths: periodsBetween('2026-01', '2026-12'),
    /** What the servers have said is done. */
    acknowledged: { clockIds: [] as string[], lockedRunIds: [] as string[] },
  };
}

export type Site = Awaited<ReturnType<typeof openSite>>;

/** A scene throws if a promise is broken, and otherwise gives what it counted. */
export type Scene = (site: Site, kills: number) => Promise<Record<string, number>>;
