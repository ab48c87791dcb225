import { expect, test } from 'vitest';
import { levelGain, meetsEveryTarget, standingOf, usualPromotionDate } from '../../src/development';

test.each([
  [3, null, 'unassessed'],
  [null, 2, 'noTarget'],
  [3, 4, 'met'],
  [3, 2, 'oneBelow'],
  [3, 1, 'farBelow'],
])('target %s and actual %s stand as %s', (target, actual, standing) => {
  expect(standingOf({ target, actual })).toBe(standing);
});

test('a high level in one competency does not make up for another', () => {
  const criteria = [
    { id: 'safety', target: 3 },
    { id: 'quality', target: 3 },
  ];
  expect(meetsEveryTarget(criteria, { safety: 2, quality: 5 })).toBe(false);
  expect(meetsEveryTarget(criteria, { safety: 3, quality: 3 })).toBe(true);
});

test('levels before and after are averaged over the same people', () => {
  const graduates = [
    [1, 3],
    [2, 2],
    [undefined, 5],
  ].map(([before, after]) => ({ levelsBefore: { safety: before }, levelsAfter: { safety: after } }));
  expect(levelGain('safety', graduates)).toEqual({ people: 2, improved: 1, before: 1.5, after: 2.5 });
});

test('a late decision does not backdate the promotion', () => {
  const trial = { from: '2026-11-01', to: '2026-11-30' };
  expect(usualPromotionDate(trial.to, '2026-11-20')).toBe('2026-12-01');
  expect(usualPromotionDate(trial.to, '2026-12-10')).toBe('2026-12-10');
});
