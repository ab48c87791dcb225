import { expect, test } from 'vitest';
import { banks, findBank } from '../../src/banks';

test('a bank is found by its BIC, and its transfer code keeps its leading zero', () => {
  expect(findBank('CENAIDJA')).toEqual({ name: 'BCA', bic: 'CENAIDJA', code: '014' });
  expect(findBank('BCA')).toBeNull();
});

test('no two banks share a BIC', () => {
  expect(banks.filter((bank) => findBank(bank.bic) !== bank)).toEqual([]);
});
