import { organization } from '@cloud-hr/contract/organization';
import { audit, findOne, implement } from '#pipeline';

export const unitHandlers = implement(organization, {
  listUnits: ({ db }) => db.selectFrom('orgUnits').selectAll().orderBy('name').execute(),

  createUnit(scope, unit) {
    audit(scope, { subject: unit.name });
    return findOne(scope.db.insertInto('orgUnits').values(unit).returning('id'));
  },
});
