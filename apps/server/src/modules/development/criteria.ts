import { developmentRefusals, type Criterion } from '@cloud-hr/contract/development';
import type { Scope } from '#pipeline';
import { levelsOf } from './levels';

interface Subject {
  employeeId: string;
  /** The acting position. Without one, the employee is held against their own present targets. */
  positionId: string | null;
}

export function criteriaFor(scope: Scope, { employeeId, positionId }: Subject): Promise<Criterion[]> {
  const columns = ['id', 'name', 'levelDescriptions', 'target', 'actual'] as const;
  if (positionId === null) {
    return levelsOf(scope, [employeeId])
      .select(columns)
      .where('target', 'is not', null)
      .$narrowType<{ target: number }>()
      .orderBy('name')
      .execute();
  }
  return scope.db
    .selectFrom('positionTargets')
    .innerJoin('competencies', 'competencies.id', 'positionTargets.competencyId')
    .leftJoin('employeeCompetencies as held', (join) =>
      join.onRef('held.competencyId', '=', 'competencies.id').on('employeeId', '=', employeeId),
    )
    .select(columns)
    .where('positionId', '=', positionId)
    .where('archived', '=', false)
    .orderBy('name')
    .execute();
}

export async function requireCriteria(scope: Scope, subject: Subject): Promise<Criterion[]> {
  const criteria = await criteriaFor(scope, subject);
  if (criteria.length === 0) throw developmentRefusals.noTargets();
  return criteria;
}
