import { addDays, datesIn, weekdayOf } from '@cloud-hr/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { approve, createTeam, reject } from '../requests/support';
import { setUpServer } from '../support';

const server = setUpServer();

const QUOTA = 4;
const holidays = ['2026-12-25', '2027-01-01', '2027-01-05'];

const submission = fc.record({ start: fc.nat(27), length: fc.nat(4), endsInHalf: fc.boolean() });
const decision = fc.record({ act: fc.constantFrom('approve', 'approve', 'reject', 'cancel', 'reverse'), on: fc.nat() });

/** The status that each act needs, and the one it leaves. */
const moves = {
  approve: ['pending', 'approved'],
  reject: ['pending', 'over'],
  cancel: ['pending', 'over'],
  reverse: ['approved', 'over'],
};

function costIn(year, { from, to, endsInHalf }) {
  const workdays = datesIn({ from, to }).filter(
    (date) => date.startsWith(year) && weekdayOf(date) < 6 && !holidays.includes(date),
  );
  return workdays.length - (endsInHalf && workdays.includes(to) ? 0.5 : 0);
}

const daysOf = (model, status, year) =>
  model.filter((leave) => leave.status === status).reduce((days, leave) => days + costIn(year, leave), 0);

function fits(model, leave) {
  const overlaps = model.some(({ status, from, to }) => status !== 'over' && from <= leave.to && leave.from <= to);
  const isAffordable = (year) =>
    daysOf(model, 'pending', year) + daysOf(model, 'approved', year) + costIn(year, leave) <= QUOTA;
  return !overlaps && costIn(2026, leave) + costIn(2027, leave) > 0 && [2026, 2027].every(isAffordable);
}

/** Null for a refusal. Anything else that goes wrong fails the test. */
const attempt = (call) =>
  call.then(
    (result) => result ?? true,
    (error) => ([409, 422].includes(error.body?.status) ? null : Promise.reject(error)),
  );

test(
  'any sequence of submit, approve, reject, cancel and reverse leaves the balance equal to its ledger and never below zero',
  { timeout: 120_000 },
  async () => {
    const { company, admin, manager, askLeave, balance } = await createTeam(server, { days: QUOTA });

    async function play(steps) {
      const employee = await company.hireUser({ managerId: manager.id });
      const acts = {
        approve: (leave) => approve(manager, leave),
        reject: (leave) => reject(manager, leave),
        cancel: ({ id }) => employee.requests.cancel({ id }),
        reverse: ({ id }) => admin.requests.reverse({ id, reason: 'Batal' }),
      };
      const model = [];
      for (const { act, on, start, length, endsInHalf } of steps) {
        if (!act) {
          const from = addDays('2026-12-18', start);
          const leave = { from, to: addDays(from, length), endsInHalf };
          const halfDays = endsInHalf ? [{ date: leave.to, part: 'firstHalf' }] : [];
          const sent = await attempt(askLeave(from, leave.to, { halfDays }, employee));
          expect(sent !== null).toBe(fits(model, leave));
          if (sent) model.push({ ...leave, ...sent });
        } else if (model.length > 0) {
          const [leave, [needed, next]] = [model[on % model.length], moves[act]];
          expect((await attempt(acts[act](leave))) !== null).toBe(leave.status === needed);
          if (leave.status === needed) leave.status = next;
        }
        for (const year of [2026, 2027]) {
          const { entries, remaining, pending, available } = await balance(year, employee.id);
          expect(remaining).toBe(entries.reduce((days, entry) => days + entry.days, 0));
          expect([remaining, pending]).toEqual([
            QUOTA - daysOf(model, 'approved', year),
            daysOf(model, 'pending', year),
          ]);
          expect(available).toBeGreaterThanOrEqual(0);
        }
      }
    }

    await fc.assert(
      fc.asyncProperty(fc.array(fc.oneof(submission, decision), { minLength: 15, maxLength: 25 }), play),
      { seed: 2027, numRuns: 10 },
    );
  },
);
