import { organization, positionLabels, unitLabels } from '@cloud-hr/contract/organization';
import { audit, changesBetween, writeAudit, type Scope } from '#pipeline';
import { insertMany } from '#platform/database';
import { lockTree } from './tree';

export interface NewUnit {
  id: string;
  name: string;
  parentId: string | null;
  parentName: string | null;
}

export interface NewPosition {
  id: string;
  title: string;
  grade: number;
  orgUnitId: string;
  orgUnitName: string;
}

/** Adds any number of units, parents first, and positions. Each is audited as if by its own form. */
export async function extendTree(scope: Scope, units: readonly NewUnit[], positions: readonly NewPosition[]) {
  const { db, today } = scope;
  await lockTree(scope);
  await insertMany(
    db,
    'orgUnits',
    units.map(({ id, name, parentId }) => ({ id, name, parentId, createdOn: today })),
  );
  await insertMany(
    db,
    'positions',
    positions.map(({ orgUnitName, ...position }) => ({ ...position, createdOn: today })),
  );

  for (const unit of units) audit(scope, { subject: unit.name, changes: changesBetween(null, unit, unitLabels) });
  if (units.length > 0) await writeAudit(scope, organization.createUnit.name);
  for (const position of positions)
    audit(scope, { subject: position.title, changes: changesBetween(null, position, positionLabels) });
  if (positions.length > 0) await writeAudit(scope, organization.createPosition.name);
}
