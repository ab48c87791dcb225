import { contract } from '@cloud-hr/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { createCompany, setUpServer, TODAY } from '../support';
import { casesByArea, inputFor, rehearse } from './rehearse';
import { createWorld } from './world';

const server = setUpServer();

const ANY_ID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/;

function verdictOf({ status, reply }) {
  if (status === 200) return 'allowed';
  return [401, 403, 404].includes(status) ? 'turned away' : reply;
}

describe.each(Object.entries(contract))('%s', (area, operations) => {
  let world, outsider, cases;

  beforeAll(async () => {
    server.clock.set(TODAY);
    world = await createWorld(server);
    outsider = (await createCompany(server, { name: 'PT Lain' })).admin;
    cases = (await casesByArea[area]?.(world)) ?? {};
  });

  test('every operation states who may call it', () => {
    expect(Object.keys(cases).sort()).toEqual(Object.keys(operations).sort());
  });

  test.each(Object.entries(operations))('%s admits those stated and no others', async (name, operation) => {
    const { allowed, sees } = cases[name];
    const [actual, expected, seeing] = [{}, {}, []];
    for (const [role, caller] of Object.entries(world.callers)) {
      const outcome = await rehearse(server, operation, await inputFor(cases[name], caller), caller.connection);
      actual[role] = verdictOf(outcome);
      expected[role] = allowed.includes(role) ? 'allowed' : 'turned away';
      if (outcome.reply.includes(world.employee.id)) seeing.push(role);
    }
    expect(actual).toEqual(expected);
    if (sees) expect(seeing.sort()).toEqual([...sees].sort());
  });

  const ofCompanies = Object.entries(operations).filter(([, { access }]) => !['public', 'account'].includes(access));

  test.each(ofCompanies)("%s gives another company's admin nothing", async (name, operation) => {
    const input = await inputFor(cases[name], world.callers[cases[name].allowed[0]]);
    const inOurs = await rehearse(server, operation, input, outsider.inCompany(world.company.id).connection);
    expect(inOurs.status).toBe(403);

    const inTheirs = await rehearse(server, operation, input, outsider.connection);
    const namesOurRecords = ANY_ID.test(JSON.stringify(input) ?? '');
    const isFilteredList = operation.route.startsWith('GET') && !operation.route.includes('{');
    if (namesOurRecords && !isFilteredList) expect(verdictOf(inTheirs)).toBe('turned away');
    for (const id of [world.company.id, world.company.unitId, world.employee.id])
      expect(inTheirs.reply).not.toContain(id);
  });
});
