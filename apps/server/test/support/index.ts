import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import type { RehearsalOptions } from '../../dev/rehearsal';
import { startTestServer, TODAY, type TestServer } from './server';

export * from './company';
export * from './files';
export * from './server';

/** A server for the tests of one file. Each test starts with its clock back on the first day. */
export function setUpServer(options: Partial<RehearsalOptions> = {}) {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  beforeEach(() => server.clock.set(options.today ?? TODAY));
  afterAll(() => server.stop?.());
  return server;
}

export async function expectRefusal(call: Promise<unknown>, code: string, facts = {}) {
  await expect(call).rejects.toMatchObject({ body: { code, facts } });
}

/** The English message under each field that a call was refused for. */
export async function problemsOf(call: Promise<unknown>) {
  const problems = await call.then(
    () => [],
    (error) => error.body.problems,
  );
  return Object.fromEntries(problems.map(({ field, message }) => [field, message.en]));
}
