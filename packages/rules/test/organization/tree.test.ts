import fc from 'fast-check';
import { expect, test } from 'vitest';
import { canMoveUnder, inTreeOrder, lineageFinder, toBranches } from '../../src/organization';

const ids = ['a', 'b', 'c', 'd', 'e', 'f'];
const anyMove = fc.tuple(fc.constantFrom(...ids), fc.constantFrom(...ids, null));

test('after any run of allowed moves, every unit is still reached from the top, at the depth of its lineage', () => {
  fc.assert(
    fc.property(fc.array(anyMove, { minLength: 10, maxLength: 40 }), (moves) => {
      let units = ids.map((id) => ({ id, parentId: null }));
      for (const [id, parentId] of moves)
        if (canMoveUnder(units, id, parentId)) units = units.map((unit) => (unit.id === id ? { id, parentId } : unit));
      const outline = inTreeOrder(toBranches(units));
      expect(outline.map(({ id }) => id).sort()).toEqual(ids);
      for (const { id, depth } of outline) expect(lineageFinder(units)(id)).toHaveLength(depth + 1);
    }),
  );
});
