import { test } from 'vitest';
import { readDuration, readTime } from '../../src/cells';
import { expectEach } from './outcome';

test.each([
  [
    '07:38',
    ['07:38', '7:38', '07:38:52', '07.38', '7:38 AM', 458 / 1440, '0,318055556', new Date('1899-12-30T07:38Z')],
  ],
  ['08:00', [0.333333333, new Date('1899-12-30T07:59:59.999Z')]],
  ['00:00', [0, '00.00', '12:00 AM']],
  ['12:05', ['12:05 pm']],
  ['17:06', ['5:06:00 PM']],
  ['timeOrNumber', [7.3, 8, '0.25']],
  ['notTime', ['24:00', '07:60', '17:06 AM', '07:4117:06', 738, -0.5, new Date(NaN)]],
])('a time gives %s for %j', (expected, cells) => {
  expectEach(cells.map(readTime), expected);
});

test.each([
  [465, ['7.75 jam', '7,75', '7.75', 7.75, '7:45', '07:45:00', '7 Jam 45 Menit', '7h 45m', '465 menit']],
  [480, [8, '8', '8.00', '8 hours']],
  [1530, ['25:30', new Date('1899-12-31T01:30Z')]],
  ['timeOrNumber', ['7.30', '07.45']],
  ['notDuration', [-1, '7:75', '2 hari', '7 jam 45', new Date('2026-11-02'), new Date(NaN)]],
])('a duration gives %s for %j', (expected, cells) => {
  expectEach(cells.map(readDuration), expected);
});
