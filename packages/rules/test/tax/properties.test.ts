import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ruleOn, shippedLaw } from '../../src/law';
import { sum } from '../../src/lists';
import { explainTax } from '../../src/tax';
import { ptkpStatuses, taxMethods, taxTreatments } from '../../src/taxpayer';
import { addPeriods } from '../../src/time';
import { eachMonth, payOnce, payRuns } from './payroll';

const wages = fc.oneof(fc.integer({ min: 0, max: 30_000_000 }), fc.integer({ min: 0, max: 900_000_000 }));
const wagesToDecember = fc.array(wages, { minLength: 1, maxLength: 12 });
const statuses = fc.constantFrom(...ptkpStatuses);
const methods = fc.constantFrom(...taxMethods);
const anyone = fc.record({
  treatment: fc.constantFrom(...taxTreatments),
  ptkpStatus: statuses,
  method: methods,
  hasTaxId: fc.boolean(),
});

/** Worked out another way: a progressive tax is the greatest of its rates on the whole, each less a constant. */
function annualTax(gross, months, ptkpStatus) {
  const ptkp = 54e6 + 4.5e6 * (Number(ptkpStatus.at(-1)) + (ptkpStatus.startsWith('K') ? 1 : 0));
  const thousands = Math.floor((gross - Math.min(Math.round(gross / 20), 500_000 * months) - ptkp) / 1000);
  return Math.max(
    0,
    50 * thousands,
    150 * thousands - 6e6,
    250 * thousands - 31e6,
    300 * thousands - 56e6,
    350 * thousands - 306e6,
  );
}

function payToDecember(monthlyWages, facts) {
  const joinPeriod = addPeriods('2027-01', -monthlyWages.length);
  const runs = monthlyWages.map((gross, n) => ({ period: addPeriods(joinPeriod, n), gross }));
  return payRuns(runs, { joinPeriod, ...facts }).total;
}

test("a year's withholding equals the annual tax", () => {
  fc.assert(
    fc.property(wagesToDecember, statuses, methods, (monthlyWages, ptkpStatus, method) => {
      const { gross, tax } = payToDecember(monthlyWages, { ptkpStatus, method });
      expect(tax).toBe(annualTax(gross, monthlyWages.length, ptkpStatus));
    }),
  );
});

test("a month's gross-up is the smallest allowance that equals its tax", () => {
  const rates = ruleOn(shippedLaw, 'terA', '2026-03-01').value.map(({ rate }) => rate);
  fc.assert(
    fc.property(wages, (pay) => {
      // Whatever its band, an answer lies within a rupiah of pay x rate / (1 - rate).
      const candidates = rates
        .map((rate) => Math.round((pay * rate) / (10_000 - rate)))
        .flatMap((near) => [near - 1, near, near + 1]);
      const answers = candidates.filter((allowance) => payOnce(pay + allowance).tax.amount === allowance);
      expect(payOnce(pay, { method: 'grossUp' }).grossUpAllowance.amount).toBe(Math.min(...answers));
    }),
  );
});

test("a year's gross-up is the smallest allowance that equals the annual tax", () => {
  const modestWages = fc.array(fc.integer({ min: 0, max: 20_000_000 }), { minLength: 4, maxLength: 12 });
  fc.assert(
    fc.property(modestWages, (monthlyWages) => {
      // Annual tax is always a multiple of 50, so every possible answer is tried.
      let smallest = 0;
      while (annualTax(sum(monthlyWages) + smallest, monthlyWages.length, 'TK0') !== smallest) smallest += 50;
      expect(payToDecember(monthlyWages, { method: 'grossUp' }).grossUpAllowance).toBe(smallest);
    }),
  );
});

test.each(['2026-11', '2026-12'])('splitting %s over several runs changes nothing', (period) => {
  fc.assert(
    fc.property(
      anyone,
      wages,
      fc.array(wages, { minLength: 2, maxLength: 4 }),
      fc.boolean(),
      (facts, usual, parts, borneByGovernment) => {
        const before = eachMonth('2026-01', addPeriods(period, -1), { gross: usual, borneByGovernment });
        const runs = parts.map((gross) => ({ period, gross, daysWorked: 5, borneByGovernment }));
        const single = { period, gross: sum(parts), daysWorked: 5 * parts.length, borneByGovernment };
        expect(payRuns([...before, ...runs], facts).total).toEqual(payRuns([...before, single], facts).total);
      },
    ),
  );
});

test('every amount is explained the same after its working is stored as JSON', () => {
  fc.assert(
    fc.property(anyone, wages, (facts, gross) => {
      const { paid } = payRuns(
        eachMonth('2026-11', '2026-12', { gross, daysWorked: 20, borneByGovernment: true }),
        facts,
      );
      for (const { working } of paid.flatMap((run) => [run.tax, run.grossUpAllowance, run.dtp]).filter(Boolean)) {
        const steps = explainTax(JSON.parse(JSON.stringify(working)));
        expect(steps).toEqual(explainTax(working));
        expect(JSON.stringify(steps)).not.toMatch(/^\[\]$|undefined|NaN/);
      }
    }),
  );
});
