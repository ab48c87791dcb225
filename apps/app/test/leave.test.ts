import { figuresOf } from '../src/features/leave/figuresOf';

test("a past year's figures account for every day of the grant", () => {
  const entries = [
    { kind: 'granted', days: 12 },
    { kind: 'taken', days: -4 },
    { kind: 'carriedOut', days: -6 },
  ];
  const lostAtYearEnd = { days: 2, lastDay: '2026-12-31' };
  const balance = { quota: 6, used: 4, pending: 0, available: 2, entries, lostAtYearEnd };
  expect(figuresOf(balance, '2027-01-04')).toEqual({
    quota: 12,
    used: 4,
    carriedOut: 6,
    expired: 2,
    paidOut: null,
    pending: 0,
    available: 0,
  });
});
