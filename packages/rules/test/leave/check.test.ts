import { expect, test } from 'vitest';
import { checkLeave, standardLeaveTypes } from '../../src/leave';
import { account, calendar, chargesOf, entry, halfDay, span, upToDate } from './office';

function ask(leaveTypeId, asked, applicant = {}) {
  const usual = { ...upToDate(account(), '2026-11-02', 2027), sex: null, calendar, booked: [] };
  return checkLeave({ span: asked, leaveTypeId, policy: standardLeaveTypes[leaveTypeId] }, { ...usual, ...applicant });
}

const having = (asked, leaveTypeId = 'annual') => ({ booked: [{ ...asked, requestId: 'first', leaveTypeId }] });
const withDaysLeft = (days) => ({
  entries: [entry('granted', '2026-01-01', 12), entry('taken', '2026-07-06', days - 12)],
});

test('with two days left, two are accepted and three refused', () => {
  expect(ask('annual', span('2026-11-16', '2026-11-17'), withDaysLeft(2))).toBeNull();
  expect(ask('annual', span('2026-11-16', '2026-11-18'), withDaysLeft(2))).toMatchObject({
    requested: 3,
    remaining: 2,
  });
});

test('pending days are held until their request is rejected', () => {
  const second = span('2026-11-23', '2026-11-24');
  const pending = chargesOf(span('2026-11-16', '2026-11-17'));
  expect(ask('annual', second, { ...withDaysLeft(3), pending })).toEqual({
    code: 'overQuota',
    year: 2026,
    requested: 2,
    remaining: 3,
    pending: 2,
    available: 1,
  });
  expect(ask('annual', second, withDaysLeft(3))).toBeNull();
});

test("next year's days cannot pay for this year's part of a request", () => {
  const entries = [...withDaysLeft(1).entries, entry('granted', '2027-01-01', 12)];
  expect(ask('annual', span('2026-12-30', '2027-01-06'), { entries })).toMatchObject({ code: 'overQuota', year: 2026 });
});

test('a day already on leave refuses a half day and unpaid leave, naming the request', () => {
  const friday = having(span('2027-01-08'));
  const overlap = { code: 'overlap', requestId: 'first', from: '2027-01-08', to: '2027-01-08' };
  expect(ask('annual', halfDay('2027-01-08'), friday)).toEqual(overlap);
  expect(ask('unpaid', span('2027-01-07', '2027-01-11'), friday)).toEqual(overlap);
  expect(ask('unpaid', span('2027-01-07'), friday)).toBeNull();
});

test('the other half of a day is free, and the same half is not', () => {
  const morningOff = having(halfDay('2027-01-08', 'firstHalf'));
  expect(ask('unpaid', halfDay('2027-01-08', 'secondHalf'), morningOff)).toBeNull();
  expect(ask('unpaid', halfDay('2027-01-08', 'firstHalf'), morningOff).code).toBe('overlap');
});

test.each([
  ['endBeforeStart', 'annual', span('2027-01-08', '2027-01-07')],
  ['noWorkingDay', 'annual', span('2027-01-01', '2027-01-03')],
  ['halfDayNotAllowed', 'ownWedding', halfDay('2027-01-08')],
  ['notEligible', 'menstrual', span('2027-01-08')],
])('a request that makes no sense is refused with %s', (code, type, asked) => {
  expect(ask(type, asked, { sex: 'male' })).toEqual({ code });
});

test('someone in their first year is told when annual leave begins', () => {
  const joiner = upToDate(account({ serviceFrom: '2026-07-20' }), '2027-01-08');
  expect(ask('annual', span('2027-07-19'), joiner)).toEqual({ code: 'notYetEntitled', entitledFrom: '2027-07-20' });
  expect(ask('annual', span('2027-07-20'), joiner)).toBeNull();
});

test.each([
  { type: 'menstrual', longest: 2, pasal: '120' },
  { type: 'wifeGivesBirth', longest: 5, pasal: '124' },
  { type: 'wifeMiscarries', longest: 5, pasal: '149(4)e' },
  { type: 'ownWedding', longest: 3, pasal: '149(4)' },
  { type: 'childWedding', longest: 2, pasal: '149(4)' },
  { type: 'childRite', longest: 2, pasal: '149(4)' },
  { type: 'familyDeath', longest: 2, pasal: '149(4)' },
  { type: 'householdDeath', longest: 1, pasal: '149(4)' },
])('$type lasts at most $longest working days (UU 27/2026 Pasal $pasal)', ({ type, longest }) => {
  const workdays = ['2026-11-05', '2026-11-06', '2026-11-09', '2026-11-10', '2026-11-11', '2026-11-12'];
  const askFor = (days) => ask(type, span(workdays[0], workdays[days - 1]));
  expect(askFor(longest)).toBeNull();
  expect(askFor(longest + 1)).toEqual({ code: 'tooManyDays', requested: longest + 1, longest });
});

test('maternity leave stretches to six months (UU 27/2026 Pasal 121)', () => {
  expect(ask('maternity', span('2027-02-15', '2027-08-14'), { sex: 'female' })).toBeNull();
  expect(ask('maternity', span('2027-02-15', '2027-08-15'))).toEqual({ code: 'endsTooLate', lastDay: '2027-08-14' });
});

test('sickness and miscarriage last as long as the doctor says (UU 27/2026 Pasal 149(3), 121(4))', () => {
  expect(ask('sickness', span('2026-11-02', '2027-12-01'))).toBeNull();
  expect(ask('miscarriage', span('2027-02-01', '2027-04-30'))).toBeNull();
});

test('obligatory worship is given once (PP 36/2021 Pasal 43)', () => {
  const [lastYear, thisYear] = [span('2026-05-04', '2026-06-12'), span('2027-04-26', '2027-06-04')];
  expect(ask('worship', thisYear, having(lastYear, 'unpaid'))).toBeNull();
  expect(ask('worship', thisYear, having(lastYear, 'worship'))).toMatchObject({ code: 'alreadyTaken' });
});
