import { expect, test } from 'vitest';
import { readIdentifier, readNationalId, readNpwp } from '../../src/cells';
import { expectEach } from './outcome';

test('a NIK that Excel cut is refused, and one that it may have cut is held for checking', () => {
  expect(readNationalId('3.17E+15')).toMatchObject({ kind: 'refusal', code: 'digitsCut' });
  expect(readNationalId(3171000101900000)).toMatchObject({ kind: 'question', code: 'lastDigitsUnsure' });
});

test.each([
  ['3171000101900001', ['3171000101900001', " '3171000101900001 ", '3171 0001 0190 0001', 3171000101900001]],
  ['9171000101900010', ['9171000101900010']],
  ['digitsCut', ['3,17E+15']],
  ['lastDigitsUnsure', [3171000101900010, Number('9171000101900003'), '3171000101900000']],
  ['notNik', ['K-0012', 12, '317100010190001']],
])('a NIK gives %s for %j', (expected, cells) => {
  expectEach(cells.map(readNationalId), expected);
});

test.each([
  ['012345678901000', ['01.234.567.8-901.000', '012345678901000']],
  ['0012345678901000', ['0012345678901000']],
  ['912345678901000', [912345678901000]],
  ['npwpZerosLost', [12345678901000, '12345678901000']],
  ['notNpwp', ['01.234.567', 'belum ada']],
])('an NPWP gives %s for %j', (expected, cells) => {
  expectEach(cells.map(readNpwp), expected);
});

test.each([
  ['00123', ['00123', "'00123", '\u202a00123\u202c']],
  ['123', [123, '      123']],
  ['12E3', ['12E3']],
  ['digitsCut', ['1.23457E+12', 1e21]],
  ['notIdentifier', [2019.001, new Date('2019-01-02'), true, '#N/A', '#REF!']],
])('an identifier gives %s for %j', (expected, cells) => {
  expectEach(cells.map(readIdentifier), expected);
});

test('a number that a program wrote with a decimal is the same identifier', () =>
  expectEach(['11.0', '="11"', 11].map(readIdentifier), '11'));
