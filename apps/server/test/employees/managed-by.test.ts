import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { inCompany } from '#pipeline';
import { createCompany, setUpServer } from '../support';

const server = setUpServer();

const [PEOPLE, UNITS] = [9, 4];
const someone = fc.option(fc.nat(PEOPLE - 1));
const exactly = (length: number, one) => fc.array(one, { minLength: length, maxLength: length });

/** Reporting lines may run in a circle here, and a head may sit in any unit. A unit's parent comes before it. */
const charts = fc.record({
  people: exactly(PEOPLE, fc.record({ manager: someone, unit: fc.nat(UNITS - 1) })),
  units: exactly(UNITS, fc.record({ head: someone, parent: fc.nat(UNITS) })).map((units) =>
    units.map(({ head, parent }, n) => ({ head, parent: parent < n ? parent : null })),
  ),
});

function peopleUnder(boss: number, { people, units }): number[] {
  const isHeaded = (unit) => unit !== null && (units[unit].head === boss || isHeaded(units[unit].parent));
  const isUnder = (n, steps: number) =>
    n !== null &&
    steps > 0 &&
    (people[n].manager === boss || isHeaded(people[n].unit) || isUnder(people[n].manager, steps - 1));
  return [...people.keys()].filter((n) => n !== boss && isUnder(n, PEOPLE));
}

test("a manager's people are their reports, those in the units they head, and all below these, each once", async () => {
  const { id, admin, hire } = await createCompany(server);
  const [ids, unitIds, positionIds] = [[], [], []];
  for (let n = 0; n < PEOPLE; n++) ids.push(await hire());
  for (let n = 0; n < UNITS; n++) {
    unitIds.push((await admin.organization.createUnit({ name: `Unit ${n}` })).id);
    positionIds.push((await admin.organization.createPosition({ title: 'Staf', grade: 1, orgUnitId: unitIds[n] })).id);
  }

  const holds = (chart) =>
    inCompany(server.services, id, async ({ db, today }) => {
      for (const [n, { head, parent }] of chart.units.entries()) {
        const place = { headEmployeeId: ids[head] ?? null, parentId: unitIds[parent] ?? null };
        await db.updateTable('orgUnits').set(place).where('id', '=', unitIds[n]).execute();
      }
      for (const [n, { manager, unit }] of chart.people.entries()) {
        const job = { managerId: ids[manager] ?? null, positionId: positionIds[unit] };
        await db.updateTable('employeeTerms').set(job).where('employeeId', '=', ids[n]).execute();
      }
      for (const [boss, bossId] of ids.entries()) {
        const { rows } = await sql`select managed_by(${bossId}, ${today}) as id`.execute(db);
        expect(rows.map((row) => ids.indexOf(row.id)).sort()).toEqual(peopleUnder(boss, chart));
      }
    });
  await fc.assert(fc.asyncProperty(charts, holds), { seed: 2601, numRuns: 40 });
});
