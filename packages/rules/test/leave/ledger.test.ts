import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  checkBalance,
  daysUsableOn,
  entriesDue,
  entryToReach,
  leaveBalance,
  replacedByLongRest,
  reversalOf,
  standardLeaveTypes,
  takenEntry,
  withEntries,
} from '../../src/leave';
import { addDays } from '../../src/time';
import { account, chargesOf, entry, span, upToDate } from './office';

const { annual, longRest } = standardLeaveTypes;
const fiveUntilMarch = { ...annual.quota, carryOver: { maxDays: 5, usableThroughMonth: 3 } };
const take = (before, asked) => withEntries(before, chargesOf(asked).map(takenEntry));

describe('the balance', () => {
  test('leave across New Year takes 3 and 12 days down to 1 and 10', () => {
    const before = upToDate(account({ entries: [entry('taken', '2026-07-06', -9)] }), '2026-12-15', 2027);
    const after = take(before, span('2026-12-30', '2027-01-06'));
    expect([2026, 2027].map((year) => leaveBalance(after, year).remaining)).toEqual([1, 10]);
  });

  test('three approved days leave 9, and reversing them gives 12 back', () => {
    const approved = take(upToDate(account(), '2026-11-02'), span('2026-11-18', '2026-11-20'));
    expect(leaveBalance(approved, 2026)).toEqual({ quota: 12, used: 3, remaining: 9, pending: 0, available: 9 });
    const reversed = withEntries(approved, [reversalOf(approved.entries.at(-1))]);
    expect(leaveBalance(reversed, 2026)).toMatchObject({ quota: 12, used: 0, remaining: 12 });
  });

  test('a company that moves in mid-year opens at the days left, with nothing for earlier years', () => {
    const fresh = upToDate(account(), '2026-08-01');
    expect(fresh.entries).toEqual([entry('granted', '2026-01-01', 12)]);
    expect(entryToReach(fresh, 7, { kind: 'opening', date: '2026-08-01' }).days).toBe(-5);
  });
});

describe('the first year, for someone who joins on 20 July 2026', () => {
  const joiner = (firstYear) => account({ serviceFrom: '2026-07-20', quota: { ...annual.quota, firstYear } });
  const grants = (firstYear) =>
    entriesDue(joiner(firstYear), '2026-07-20', 2028).map(({ date, days }) => `${date} ${days}`);

  test('the law gives 12 days after 12 months (UU 27/2026 Pasal 118(5))', () => {
    expect(grants('afterTwelveMonths')).toEqual(['2027-07-20 12', '2028-01-01 12']);
  });

  test('a company may give a share of the year, or all of it, at once', () => {
    expect(grants('prorated')).toEqual(['2026-07-20 6', '2027-01-01 12', '2028-01-01 12']);
    expect(grants('immediate')).toEqual(['2026-07-20 12', '2027-01-01 12', '2028-01-01 12']);
  });

  test('an opening balance of zero does not cancel the grant to come', () => {
    const waiting = upToDate(joiner('afterTwelveMonths'), '2027-01-08');
    expect(entryToReach(waiting, 0, { kind: 'opening', date: '2027-01-08' }).days).toBe(0);
  });

  test('the grant cannot be used before its day', () => {
    const waiting = upToDate(joiner('afterTwelveMonths'), '2027-01-08');
    expect(['2027-07-19', '2027-07-20'].map((date) => daysUsableOn(waiting, date))).toEqual([0, 12]);
  });
});

describe('carrying up to 5 days until the end of March', () => {
  const eightLeft = account({ quota: fiveUntilMarch, entries: [entry('taken', '2026-07-06', -4)] });
  const january = upToDate(eightLeft, '2027-01-01');

  test('5 of 8 days move once the year is over', () => {
    expect(leaveBalance(upToDate(eightLeft, '2026-12-31', 2027), 2027).remaining).toBe(12);
    expect(leaveBalance(january, 2027).remaining).toBe(17);
  });

  test('carried days are spent first, and the rest lapse on 1 April', () => {
    const february = take(january, span('2027-02-01', '2027-02-02'));
    expect(entriesDue(february, '2027-03-31')).toEqual([]);
    expect(entriesDue(february, '2027-04-01')).toEqual([entry('expired', '2027-03-31', -3)]);
  });

  test('a request for March that is still undecided keeps its days', () => {
    const undecided = { ...january, pending: chargesOf(span('2027-03-30', '2027-03-31')) };
    expect(entriesDue(undecided, '2027-04-01')).toEqual([entry('expired', '2027-03-31', -3)]);
  });

  test('they cannot be booked ahead for a day after they lapse', () => {
    expect(['2027-03-31', '2027-04-01'].map((date) => daysUsableOn(january, date))).toEqual([17, 12]);
  });
});

describe('long rest (UU 27/2026 Pasal 118(2)-(4))', () => {
  test.each([
    { serviceFrom: '2024-02-01', dates: [] },
    { serviceFrom: '2022-06-01', dates: ['2027-06-01'] },
    { serviceFrom: '2010-03-01', dates: ['2026-10-28'] },
    { serviceFrom: '2017-06-01', dates: ['2026-10-28', '2027-06-01'] },
  ])('service from $serviceFrom earns 30 days on $dates', ({ serviceFrom, dates }) => {
    const due = entriesDue(account({ quota: longRest.quota, serviceFrom }), '2027-01-08');
    expect(due).toEqual(dates.map((date) => entry('granted', date, 30)));
  });

  test('its 30 days are not doubled by crossing New Year', () => {
    const earned = upToDate(account({ quota: longRest.quota }), '2026-11-02', 2027);
    expect(checkBalance(earned, chargesOf(span('2026-12-12', '2027-01-10'), longRest))).toBeNull();
    expect(checkBalance(earned, chargesOf(span('2026-12-12', '2027-01-11'), longRest)).code).toBe('overQuota');
  });

  test("it replaces what is left of that year's annual leave, once", () => {
    const tenLeft = take(upToDate(account(), '2027-01-08'), span('2027-02-01', '2027-02-02'));
    const replaced = replacedByLongRest(tenLeft, '2027-07-01');
    expect(replaced).toEqual([entry('replacedByLongRest', '2027-07-01', -10)]);
    expect(replacedByLongRest(withEntries(tenLeft, replaced), '2027-09-01')).toEqual([]);
  });
});

describe('any run of requests, decisions and reversals as time passes', () => {
  const acts = {
    submit: (state, charge) =>
      checkBalance(state, [charge]) ? state : { ...state, pending: [...state.pending, charge] },
    reject: (state) => ({ ...state, pending: state.pending.slice(1) }),
    approve(state) {
      const taken = state.pending.slice(0, 1).map(takenEntry);
      return { ...withEntries(state, taken), pending: state.pending.slice(1), approved: [...state.approved, ...taken] };
    },
    reverse: (state) => ({
      ...withEntries(state, state.approved.slice(0, 1).map(reversalOf)),
      approved: state.approved.slice(1),
    }),
  };
  const cutiBersama = ['2026-02-16', '2026-03-18', '2026-05-15', '2026-05-28'];
  const step = fc.record({
    act: fc.constantFrom('submit', 'submit', 'approve', 'reject', 'reverse'),
    wait: fc.nat(60),
    ahead: fc.integer({ min: -30, max: 200 }),
    halves: fc.integer({ min: 1, max: 24 }),
  });

  test('leaves no year below zero and no entry due twice', () => {
    fc.assert(
      fc.property(fc.nat(700), fc.array(step, { minLength: 20, maxLength: 40 }), (joined, steps) => {
        let today = '2026-11-02';
        let state = account({ quota: fiveUntilMarch, serviceFrom: addDays(today, -joined), cutiBersama, approved: [] });
        for (const { act, wait, ahead, halves } of steps) {
          today = addDays(today, wait);
          state = upToDate(state, today, 2030);
          expect(entriesDue(state, today, 2030)).toEqual([]);
          state = acts[act](state, { date: addDays(today, ahead), days: halves / 2 });
          const overdrawn = [2026, 2027, 2028, 2029].filter((year) => leaveBalance(state, year).available < 0);
          expect(overdrawn).toEqual([]);
        }
      }),
    );
  });
});
