import { expect, test } from 'vitest';
import { formatDateRange } from '../../src/time';

test.each([
  ['2026-08-17', '2026-08-17', '17 Agu 2026'],
  ['2026-08-17', '2026-08-21', '17–21 Agu 2026'],
  ['2026-11-30', '2026-12-01', '30 Nov – 1 Des 2026'],
  ['2026-12-30', '2027-01-04', '30 Des 2026 – 4 Jan 2027'],
])('%s to %s says each part once: %s', (from, to, said) => {
  expect(formatDateRange({ from, to }).id).toBe(said);
});
