import { movements } from '@cloud-hr/contract/movements';
import { applyMovements } from '#modules/employees';
import { audit, defineModule, findOne } from '#pipeline';

export const movementsModule = defineModule(movements, {
  async record(scope, movement) {
    const recorded = await findOne(
      scope.db
        .insertInto('movements')
        .values({ ...movement, recordedAt: scope.now })
        .returning('id'),
    );
    await applyMovements(scope, [movement.employeeId]);
    audit(scope, { employeeId: movement.employeeId });
    return recorded;
  },
});
