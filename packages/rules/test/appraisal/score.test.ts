import fc from 'fast-check';
import { expect, test } from 'vitest';
import { autoScore, bandsAfterChange, distributionOf, evenWeights, totalWeight } from '../../src/appraisal';

const scoreOf = (weights, ratings) =>
  autoScore(
    weights.map((weight, id) => ({ id: String(id), weight })),
    { ...ratings },
  );

test.each([
  { weights: [60, 40], ratings: [4, 5], score: 4.4, working: '(240 + 200) / 100' },
  { weights: [33.33, 33.33, 33.34], ratings: [4, 4, 5], score: 4.33, working: '433.34 / 100' },
  { weights: [99.5, 0.5], ratings: [1, 2], score: 1.01, working: '1.005, which as a float rounds down' },
])('weights $weights and ratings $ratings score $score: $working', ({ weights, ratings, score }) => {
  expect(scoreOf(weights, ratings)).toBe(score);
});

test('a missing rating gives no score, and a missing score is in no average', () => {
  expect(scoreOf([60, 40], [4])).toBeNull();
  expect(distributionOf([4.4, null, 4.5, 3.49])).toEqual({ bands: [0, 0, 1, 1, 1], average: 4.13 });
});

test('a score being typed moves between bands only while it is on the scale', () => {
  expect(bandsAfterChange([0, 0, 1, 1, 0], 4.4, 4.5)).toEqual([0, 0, 1, 0, 1]);
  expect(bandsAfterChange([0, 0, 1, 1, 0], 4.4, 45)).toEqual([0, 0, 1, 1, 0]);
});

test('any split of 100 to four places totals 100, and one rating throughout is the score', () => {
  const cuts = fc.uniqueArray(fc.integer({ min: 1, max: 999_999 }), { maxLength: 49 });
  fc.assert(
    fc.property(cuts, fc.integer({ min: 1, max: 5 }), (inner, rating) => {
      const edges = [0, ...inner.sort((a, b) => a - b), 1_000_000];
      const weights = edges.slice(1).map((edge, n) => (edge - edges[n]) / 10_000);
      expect(totalWeight(weights)).toBe(100);
      expect(
        scoreOf(
          weights,
          weights.map(() => rating),
        ),
      ).toBe(rating);
    }),
  );
});

test('even shares total 100 for any number of questions', () => {
  expect(evenWeights(3)).toEqual([33.34, 33.33, 33.33]);
  for (let count = 1; count <= 50; count++) expect(totalWeight(evenWeights(count))).toBe(100);
});
