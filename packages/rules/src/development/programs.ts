import { averageOf } from '../appraisal';
import { addDays, type LocalDate } from '../time';

/** A class has a date. A program that people join at any time counts days from each one's start. */
export function activityDueDate(
  { dueDate, dueAfterDays }: { dueDate: LocalDate | null; dueAfterDays: number | null },
  startedOn: LocalDate,
): LocalDate | null {
  return dueDate ?? (dueAfterDays === null ? null : addDays(startedOn, dueAfterDays));
}

type LevelsById = Readonly<Record<string, number | undefined>>;

/** Average levels before and after a program, over the same people: those who have both. */
export function levelGain(
  competencyId: string,
  graduates: readonly { levelsBefore: LevelsById; levelsAfter: LevelsById }[],
) {
  const pairs = graduates.flatMap(({ levelsBefore, levelsAfter }) => {
    const [before, after] = [levelsBefore[competencyId], levelsAfter[competencyId]];
    return before === undefined || after === undefined ? [] : [{ before, after }];
  });
  return {
    people: pairs.length,
    improved: pairs.filter(({ before, after }) => after > before).length,
    before: averageOf(pairs.map(({ before }) => before)),
    after: averageOf(pairs.map(({ after }) => after)),
  };
}
