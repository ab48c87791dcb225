import { expect, test } from 'vitest';
import { bpjsContribution, bpjsDueDate, explainBpjs } from '../../src/bpjs';
import { shippedLaw } from '../../src/law';

function contribution(programme, facts) {
  const usual = { period: '2027-01', minimumWage: 3_000_000, riskClass: 'veryLow', extraHealthMembers: 0 };
  return bpjsContribution(programme, { ...usual, ...facts }, shippedLaw);
}

test.each([
  ['health stops at Rp12.000.000 (Perpres 82/2018 Pasal 32)', 'kesehatan', { wage: 20_000_000 }, [480_000, 120_000]],
  ['health starts at the minimum wage', 'kesehatan', { wage: 5_800_000, minimumWage: 6_136_941 }, [245_478, 61_369]],
  [
    'each extra member costs 1% (Pasal 36)',
    'kesehatan',
    { wage: 5_000_000, extraHealthMembers: 2 },
    [200_000, 150_000],
  ],
  ['JHT has no cap (PP 46/2015 Pasal 16)', 'jht', { wage: 20_000_000 }, [740_000, 400_000]],
  ['JHT has no floor', 'jht', { wage: 1_000_000 }, [37_000, 20_000]],
  ['February keeps the old JP cap of Rp10.547.400', 'jp', { wage: 20_000_000, period: '2026-02' }, [210_948, 105_474]],
  ['March takes the new JP cap of Rp11.086.300', 'jp', { wage: 20_000_000, period: '2026-03' }, [221_726, 110_863]],
  ['JKK is 0.24% at the lowest risk (PP 44/2015 Pasal 16)', 'jkk', { wage: 5_000_000 }, [12_000, 0]],
  ['JKK is 1.74% at the highest risk', 'jkk', { wage: 5_000_000, riskClass: 'veryHigh' }, [87_000, 0]],
  ['JKM is 0.3% (PP 44/2015 Pasal 18)', 'jkm', { wage: 5_000_000 }, [15_000, 0]],
])('%s', (_title, programme, facts, expected) => {
  const { employer, employee } = contribution(programme, facts);
  expect([employer.amount, employee.amount]).toEqual(expected);
});

test('a capped contribution says that the cap was used', () => {
  const steps = explainBpjs(contribution('kesehatan', { wage: 20_000_000 }).employee.working);
  expect(steps.map((step) => step.en)).toEqual([
    '1% × Rp12.000.000',
    'The wage of Rp20.000.000 is over the cap, so the cap is used.',
  ]);
});

test('health is due on the 10th of the same month, and the rest on the 15th of the next', () => {
  expect(bpjsDueDate('kesehatan', '2026-12', shippedLaw)).toBe('2026-12-10');
  expect(bpjsDueDate('jht', '2026-12', shippedLaw)).toBe('2027-01-15');
});
