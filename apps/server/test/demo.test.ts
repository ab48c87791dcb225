import { expect, test } from 'vitest';
import { PASSWORD } from '../dev/accounts';
import { demoSignIns, seedDemo } from '../dev/demo';
import { startTestServer } from './support';

test.for(['2027-04-01', '2028-02-01'])(
  'the demo seeds on %s, when shipped tables have lapsed',
  { timeout: 300_000 },
  async (today, { onTestFinished }) => {
    const server = await startTestServer({ today });
    onTestFinished(server.stop);
    const { factory, shops } = await seedDemo(server, today);
    const lists = [await factory.admin.employees.list(), await shops.admin.employees.list()];
    expect(lists[0].total + lists[1].total).toBeGreaterThanOrEqual(40);
    for (const address of Object.values(demoSignIns)) {
      await expect(server.signedOut.auth.signIn({ address, password: PASSWORD })).resolves.toHaveProperty('token');
    }
  },
);
