export interface Levels {
  target: number | null;
  actual: number | null;
}

export type Standing = 'unassessed' | 'noTarget' | 'met' | 'oneBelow' | 'farBelow';

/** Levels still to gain. Someone who was never assessed has no known gap. */
export function gapOf({ target, actual }: Levels): number {
  return target === null || actual === null ? 0 : Math.max(0, target - actual);
}

export function standingOf(levels: Levels): Standing {
  if (levels.actual === null) return 'unassessed';
  if (levels.target === null) return 'noTarget';
  const gap = gapOf(levels);
  return gap === 0 ? 'met' : gap === 1 ? 'oneBelow' : 'farBelow';
}

/** The programs that build a competency in which there is a gap. */
export function suggestedPrograms<Program extends { competencyIds: readonly string[] }>(
  competency: Levels & { competencyId: string },
  programs: readonly Program[],
): Program[] {
  if (gapOf(competency) === 0) return [];
  return programs.filter(({ competencyIds }) => competencyIds.includes(competency.competencyId));
}
