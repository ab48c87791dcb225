import { expect } from 'vitest';

/** The value that was read, or the code of the problem. */
export const outcome = (reading) => (reading.ok ? reading.value : reading.code);

export function expectEach(readings, expected) {
  expect(readings.map(outcome)).toEqual(readings.map(() => expected));
}
