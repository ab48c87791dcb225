import { contract } from '@cloud-hr/contract';
import { isRead, keyScopes, permissionsOf, scopeFor } from '@cloud-hr/contract/core';
import { beforeAll, describe, expect, test } from 'vitest';
import { setUpServer, TODAY } from '../support';
import { createForeignCompany, recordFinder } from './foreign';
import { keyMaker, withUploadsLent } from './keys';
import { casesByArea, inputFor, isRolledBack, rehearse } from './rehearse';
import { sweep } from './sweep';
import { admins, createWorld } from './world';

const ANY_NIK = /31719901019\d{5}/;

const isRefusal = ({ status }) => status >= 400 && status < 500;

const isFilteredList = (operation) => isRead(operation) && !operation.route.includes('{');

function verdictOf({ status, reply }) {
  if (status === 200) return 'allowed';
  return [401, 403, 404].includes(status) ? 'turned away' : reply;
}

function checkArea(server, area: string, operations) {
  let world, cases, foreign, keyWith, recordsAmong;

  beforeAll(async () => {
    server.clock.set(TODAY);
    foreign = await createForeignCompany(server, area);
    server.clock.set(TODAY);
    world = await createWorld(server);
    keyWith = keyMaker(world.company);
    recordsAmong = recordFinder(server, world.company.id);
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

  const ofCompanies = Object.entries(operations).filter(([, operation]) => isRolledBack(operation));

  const usualInput = (name) => inputFor(cases[name], world.callers[cases[name].allowed[0]]);

  test.each(ofCompanies)('%s admits a key by its scope', async (name, operation) => {
    const { allowed, key } = cases[name];
    const scope = scopeFor(operation.access);
    const input = await usualInput(name);
    const callWith = async (scopes) => rehearse(server, operation, input, (await keyWith(scopes)).connection);
    expect(await callWith(keyScopes.filter((other) => other !== scope))).toMatchObject({
      status: 403,
      refusal: { facts: { scope } },
    });
    if (!scope) return;

    const alone = await callWith([scope]);
    expect(alone.status, alone.reply).toBeLessThan(500);
    expect(alone.refusal?.facts.scope).not.toBe(scope);
    if (permissionsOf(['manager']).includes(scope)) expect(alone.reply).not.toMatch(ANY_NIK);

    const ample = await keyWith(Array.isArray(key) ? [scope, ...key.map(scopeFor)] : keyScopes);
    const ownInput = await inputFor(cases[name], ample);
    const call = () => rehearse(server, operation, ownInput, ample.connection);
    const isForKeys = key ?? admins.some((admin) => allowed.includes(admin));
    if (isForKeys) expect(verdictOf(await withUploadsLent(server, world.company.id, ample, call))).toBe('allowed');
    else expect(await call()).toSatisfy(isRefusal);
  });

  test.each(ofCompanies)("%s gives another company's admin and key nothing", async (name, operation) => {
    const input = await usualInput(name);
    for (const stranger of [foreign.admin, foreign.key]) {
      const inOurs = await rehearse(server, operation, input, stranger.inCompany(world.company.id).connection);
      expect(inOurs.status).toBe(403);

      const inTheirs = await rehearse(server, operation, input, stranger.connection);
      const namesOurRecords = (await recordsAmong(input)).length > 0;
      if (namesOurRecords && !isFilteredList(operation)) expect(verdictOf(inTheirs)).toBe('turned away');
      for (const id of [world.company.id, world.company.unitId, world.employee.id])
        expect(inTheirs.reply).not.toContain(id);
    }
  });

  test.each(ofCompanies)("%s refuses another company's id in a valid input", async (name, operation) => {
    const [role] = cases[name].allowed;
    for (const { path, id, input } of await foreign.mixInto(await usualInput(name), operation, role)) {
      const outcome = await rehearse(server, operation, input, world.callers[role].connection);
      if (isFilteredList(operation) && outcome.status === 200) expect(outcome.reply, path).not.toContain(id);
      else expect(isRefusal(outcome), `${path}: ${outcome.status} ${outcome.reply}`).toBe(true);
    }
  });

  test.each(Object.entries(operations))('%s answers malformed and extreme input clearly', async (_, operation) => {
    expect(await sweep(world, cases, operation)).toEqual([]);
  });
}

const PARTS = 4;

/** Checks every fourth area, so that four files share them and can run side by side. */
export function checkOperations(part: 1 | 2 | 3 | 4) {
  const server = setUpServer();
  const areas = Object.entries(contract).filter((_, n) => n % PARTS === part - 1);
  describe.each(areas)('%s', (area, operations) => checkArea(server, area, operations));
}
