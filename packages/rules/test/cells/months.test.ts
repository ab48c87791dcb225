import { test } from 'vitest';
import { readMonth } from '../../src/cells';
import { expectEach } from './outcome';

const read = (cell) => readMonth(cell, { order: 'dayFirst', today: '2026-11-02' });

test('a month is read with its year however the two are written', () => {
  const cells = ['Nov-26', 'Nopember 2026', '11/2026', '2026-11', 202611, '30/11/2026', new Date('2026-11-01')];
  expectEach(cells.map(read), { month: 11, year: 2026 });
});

test('a month alone has no year', () =>
  expectEach([8, '08', '8.0', 'Agt', 'AUGUST'].map(read), { month: 8, year: null }));

test('a range of months, a thirteenth and a bare year are refused', () =>
  expectEach(['01-07', 'Jan-Jul', 'Jan-Jul 2026', 13, 2026].map(read), 'notMonth'));
