import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  startsSecondAnnualSlip,
  statusStartIn,
  taxStatusIn,
  treatmentIn,
  treatmentsBefore,
  type TaxTreatment,
  type TreatmentHistory,
} from '../../src/taxpayer';
import { periodsBetween } from '../../src/time';

function historyOf(first: TaxTreatment, ...changes: [string, TaxTreatment][]): TreatmentHistory {
  return changes.reduce<TreatmentHistory>(
    (before, [from, taxTreatment]) => ({
      taxTreatment,
      earlierTreatments: treatmentsBefore(from, taxTreatment, before),
    }),
    { taxTreatment: first, earlierTreatments: [] },
  );
}

const employed = (history: TreatmentHistory, endDate = null) => ({ ...history, joinDate: '2024-05-01', endDate });

test('each month has the treatment of the last change that reaches it', () => {
  const months = periodsBetween('2026-01', '2027-03');
  const change = fc.tuple(fc.constantFrom(...months), fc.constantFrom('permanent', 'nonEmployee', 'nonResident'));
  fc.assert(
    fc.property(fc.array(change), (changes) => {
      const history = historyOf('permanent', ...changes);
      expect(months.map((month) => treatmentIn(month, history))).toEqual(
        months.map((month) => changes.findLast(([from]) => from <= month)?.[1] ?? 'permanent'),
      );
    }),
    { seed: 21 },
  );
});

test('a change that is taken back leaves no trace', () => {
  expect(historyOf('permanent', ['2026-07', 'nonEmployee'], ['2026-07', 'permanent'])).toEqual(historyOf('permanent'));
});

test('a spell as permanent starts and ends only in its own year', () => {
  const person = employed(historyOf('nonEmployee', ['2026-03', 'permanent'], ['2026-07', 'nonEmployee']));
  const endsIn = (year: number) => [statusStartIn(year, person), taxStatusIn(`${year}-12`, person).statusEndPeriod];
  expect([2025, 2026, 2027].map(endsIn)).toEqual([
    [undefined, undefined],
    ['2026-03', '2026-06'],
    [undefined, undefined],
  ]);
});

test('a year has room for one annual slip', () => {
  const histories = [
    historyOf('permanent', ['2026-07', 'pensioner']),
    historyOf('permanent', ['2026-07', 'nonEmployee'], ['2026-09', 'permanent']),
    historyOf('permanent', ['2026-07', 'nonEmployee'], ['2027-01', 'permanent']),
    historyOf('permanent', ['2026-01', 'nonEmployee'], ['2026-09', 'permanent']),
  ];
  expect(histories.map(startsSecondAnnualSlip)).toEqual([true, true, false, false]);
});

test.for([
  ['arrives in the year', historyOf('nonResident', ['2026-04', 'permanent']), null, true],
  ['is resident from January', historyOf('nonResident', ['2026-01', 'permanent']), '2026-06-30', undefined],
  ['departs on leaving', historyOf('permanent', ['2026-07', 'nonResident']), '2026-06-30', true],
  ['departs months after leaving', historyOf('permanent', ['2026-10', 'nonResident']), '2026-06-30', undefined],
  ['was a resident casual worker', historyOf('nonPermanentDaily', ['2026-04', 'permanent']), null, undefined],
])('whether residence changes with the annual slip of someone who %s', ([, history, endDate, expected]) => {
  expect(taxStatusIn('2026-06', employed(history, endDate)).changesResidence).toBe(expected);
});
