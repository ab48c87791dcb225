import { test } from 'vitest';
import { readTime } from '../../src/cells';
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
