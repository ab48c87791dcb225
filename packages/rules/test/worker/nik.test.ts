import { expect, test } from 'vitest';
import { readNik } from '../../src/worker';

test("a woman's NIK adds 40 to her day of birth (PP 40/2019 Pasal 31)", () => {
  expect(readNik('3171997112850002')).toEqual({ sex: 'female', birthDay: 31, birthMonth: 12, birthYearLastTwo: 85 });
  expect(readNik('3171993112850002')).toMatchObject({ sex: 'male', birthDay: 31 });
});

test.each(['317199311285000', '3.17E+15', '317199311285000X'])('%s is not a NIK', (text) => {
  expect(readNik(text)).toBeNull();
});
