import { sumBy } from '../lists';
import { exact, roundHalfUp } from '../money';
import type { Phrase } from '../text';
import { TOTAL_WEIGHT, weightUnits } from './weights';

export const ratings = [1, 2, 3, 4, 5] as const;
export type Rating = (typeof ratings)[number];

export const SCORE_PLACES = 2;

interface Question {
  id: string;
  weight: number;
}

/** A rating for each question's id. */
type Answers = Readonly<Record<string, number | undefined>>;

const scoreOf = (hundredths: number, divisor: number) => roundHalfUp(exact(hundredths).dividedBy(divisor)) / 100;

/** The numbers, counted from 1, of the questions that have no rating. */
export function unansweredNumbers(questions: readonly { id: string }[], answers: Answers): number[] {
  return questions.flatMap(({ id }, n) => (answers[id] === undefined ? [n + 1] : []));
}

/** Σ(rating × weight) / 100, rounded once, half up. A missing rating gives no score; it is never a zero. */
export function autoScore(questions: readonly Question[], answers: Answers): number | null {
  let weighted = 0;
  for (const { id, weight } of questions) {
    const rating = answers[id];
    if (rating === undefined) return null;
    weighted += rating * weightUnits(weight);
  }
  return scoreOf(weighted * 100, weightUnits(TOTAL_WEIGHT));
}

/** To two places, of figures that have at most two. */
export function averageOf(scores: readonly number[]): number | null {
  const hundredths = sumBy(scores, (score) => Math.round(score * 100));
  return scores.length > 0 ? scoreOf(hundredths, scores.length) : null;
}

/** `4,4` and `4,0`, so that a score is not mistaken for a rating. */
export function formatScore(score: number): Phrase {
  const en = score.toFixed(SCORE_PLACES).replace(/0$/, '');
  return { id: en.replace('.', ','), en };
}
