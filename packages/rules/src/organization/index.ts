import { groupBy, indexBy } from '../lists';

export interface TreeUnit {
  id: string;
  parentId: string | null;
}

/** Gives a unit's own id, then that of each unit above it. */
export function lineageFinder(units: readonly TreeUnit[]): (id: string) => string[] {
  const byId = indexBy(units, ({ id }) => id);
  return (id) => {
    const lineage = new Set([id]);
    // A set visits what is added to it while it is being read.
    for (const member of lineage) lineage.add(byId.get(member)?.parentId ?? id);
    return [...lineage];
  };
}

/** A unit can go anywhere but under itself. A null parent is the top. */
export function canMoveUnder(units: readonly TreeUnit[], id: string, parentId: string | null): boolean {
  return parentId === null || !lineageFinder(units)(parentId).includes(id);
}

export type Branch<Unit> = Unit & { depth: number; children: Branch<Unit>[] };

/** The top units, each holding those under it, in the order given. */
export function toBranches<Unit extends TreeUnit>(units: readonly Unit[]): Branch<Unit>[] {
  const byParent = groupBy(units, ({ parentId }) => parentId);
  const under = (parentId: string | null, depth: number): Branch<Unit>[] =>
    (byParent.get(parentId) ?? []).map((unit) => ({ ...unit, depth, children: under(unit.id, depth + 1) }));
  return under(null, 0);
}

/** Each unit followed by those under it, as an outline lists them. */
export function inTreeOrder<Unit>(
  branches: readonly Branch<Unit>[],
  isOpen: (unit: Unit) => boolean = () => true,
): Branch<Unit>[] {
  return branches.flatMap((branch) => [branch, ...(isOpen(branch) ? inTreeOrder<Unit>(branch.children, isOpen) : [])]);
}
