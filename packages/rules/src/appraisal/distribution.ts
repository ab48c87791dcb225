import { averageOf, ratings, type Rating } from './score';

/** The nearest whole rating: 3.5 to 4.49 is a 4. */
export const bandOf = (score: number): Rating => Math.round(score) as Rating;

/** How many scores fall in each band, from 1 to 5. Someone with no score counts in neither figure. */
export function distributionOf(scores: readonly (number | null)[]): { bands: number[]; average: number | null } {
  const given = scores.filter((score) => score !== null);
  return {
    bands: ratings.map((rating) => given.filter((score) => bandOf(score) === rating).length),
    average: averageOf(given),
  };
}

/** The bands as they would be if one score were replaced. One that is off the scale changes nothing. */
export function bandsAfterChange(bands: readonly number[], from: number | null, to: number): number[] {
  if (from === null || !ratings.includes(bandOf(to))) return [...bands];
  return bands.map((count, n) => count - Number(ratings[n] === bandOf(from)) + Number(ratings[n] === bandOf(to)));
}
