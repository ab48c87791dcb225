import { field } from '@cloud-hr/contract/core';
import { textOf } from '@cloud-hr/rules/cells';
import { groupBy, indexBy } from '@cloud-hr/rules/lists';
import { lineageFinder } from '@cloud-hr/rules/organization';
import { randomUUID } from 'node:crypto';
import type { NewPosition, NewUnit } from '#modules/organization';
import type { Scope } from '#pipeline';
import type { Row } from '../table';
import { job } from './fields';
import { text } from './text';

/** For a company whose sheet has no units. */
const USUAL_UNIT = 'Umum';

type Unit = Pick<NewUnit, 'id' | 'name'>;

const keyOf = (...names: string[]) =>
  textOf(names.join('>'))
    .replace(/\.? ?(>|$) ?/g, '$1')
    .toLowerCase();
const endsWith = (path: string[], tail: string[]) => `>${keyOf(...path)}`.endsWith(`>${keyOf(...tail)}`);

/** Every position, deleted ones too, with the names of its unit and of those above it, from the top. */
export async function readStructure({ db }: Scope) {
  const stored = await db.selectFrom('orgUnits').selectAll().execute();
  const [byId, lineageOf] = [indexBy(stored, ({ id }) => id), lineageFinder(stored)];
  const pathOf = (id: string) =>
    lineageOf(id)
      .map((one) => byId.get(one)?.name ?? '')
      .reverse();
  const positions = (await db.selectFrom('positions').selectAll().execute()).map((position) => ({
    ...position,
    orgUnitName: byId.get(position.orgUnitId)?.name ?? '',
    path: pathOf(position.orgUnitId),
  }));
  return {
    units: stored.filter(({ deletedOn }) => !deletedOn).map((unit) => ({ ...unit, path: pathOf(unit.id) })),
    positions: indexBy(positions, ({ id }) => id),
  };
}

function gradeIn(row: Row): number {
  const [, grade] = /^0?([1-9]\d?)(?!\d)/.exec(textOf(row.cell(job.grade))) ?? [];
  if (!grade && row.has(job.grade)) row.warn(job.grade, text.notGrade);
  return Number(grade ?? 1);
}

/** Finds the position that each row names, and gathers the units and positions that are not there yet. */
export async function planStructure(scope: Scope) {
  const { units, positions } = await readStructure(scope);
  const live = [...positions.values()].filter(({ deletedOn }) => !deletedOn);
  const [unitsNamed, positionsTitled] = [
    groupBy(units, ({ name }) => keyOf(name)),
    groupBy(live, ({ title }) => keyOf(title)),
  ];
  const unitAt: Map<string, Unit> = indexBy(units, ({ path }) => keyOf(...path));
  const positionAt: Map<string, NewPosition> = indexBy(live, ({ orgUnitId, title }) => keyOf(orgUnitId, title));
  const [newUnits, newPositions]: [NewUnit[], NewPosition[]] = [[], []];

  /** A sheet may leave out the upper levels of a unit that exists. */
  function unitOf(row: Row, path: string[]): Unit | null {
    const exact = unitAt.get(keyOf(...path));
    if (exact) return exact;
    const name = row.parse(field.name, path.at(-1), job.unit);
    const [known, another] = (unitsNamed.get(keyOf(name ?? '')) ?? []).filter((unit) => endsWith(unit.path, path));
    if (known) return another ? row.refuse(job.unit, text.severalUnits) : known;
    const parent = path.length > 1 ? unitOf(row, path.slice(0, -1)) : null;
    if (name === null || (path.length > 1 && !parent)) return null;
    const unit = { id: randomUUID(), name, parentId: parent?.id ?? null, parentName: parent?.name ?? null };
    newUnits.push(unit);
    unitAt.set(keyOf(...path), unit);
    return unit;
  }

  function positionOf(row: Row, unit: Unit, title: string): NewPosition {
    const known = positionAt.get(keyOf(unit.id, title));
    if (known) return known;
    const position = { id: randomUUID(), title, grade: gradeIn(row), orgUnitId: unit.id, orgUnitName: unit.name };
    newPositions.push(position);
    positionAt.set(keyOf(unit.id, title), position);
    return position;
  }

  /** What the row leaves blank is taken from the position that the person holds. */
  function positionIn(row: Row, heldId = ''): NewPosition | null {
    const held = positions.get(heldId);
    const title = held ? (row.get(job.position) ?? held.title) : row.need(job.position);
    const path = [job.division, job.unit, job.section].flatMap(
      (level) => row.get(level)?.split('>').map(textOf).filter(Boolean) ?? [],
    );
    if (title === null) return null;
    const staysInUnit = held && (path.length === 0 || endsWith(held.path, path));
    if (staysInUnit && keyOf(title) === keyOf(held.title)) return held;

    const [titled, another] = (!held && path.length === 0 && positionsTitled.get(keyOf(title))) || [];
    if (titled) return another ? row.refuse(job.position, text.severalPositions) : titled;
    const unit = unitOf(row, staysInUnit ? held.path : path.length > 0 ? path : [USUAL_UNIT]);
    return unit && positionOf(row, unit, title);
  }

  return { positions, positionIn, newUnits, newPositions };
}

export type Structure = Awaited<ReturnType<typeof planStructure>>;

export const describePosition = ({ title, orgUnitName }: NewPosition) => `${title}, ${orgUnitName}`;
