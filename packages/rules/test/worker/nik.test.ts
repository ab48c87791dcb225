import { expect, test } from 'vitest';
import { nikWarnings, readNik } from '../../src/worker';

test("a woman's NIK adds 40 to her day of birth (PP 40/2019 Pasal 31)", () => {
  expect(readNik('3171997112850002')).toEqual({ sex: 'female', birthDay: 31, birthMonth: 12, birthYearLastTwo: 85 });
  expect(readNik('3171993112850002')).toMatchObject({ sex: 'male', birthDay: 31 });
});

test.each(['317199311285000', '3.17E+15', '317199311285000X'])('%s is not a NIK', (text) => {
  expect(readNik(text)).toBeNull();
});

test.each([
  [{ nik: '3171996902000001', birthDate: '2000-02-29', sex: 'female' }, []],
  [{ nik: '3171992902010001' }, [/not a date of birth/]],
  [{ nik: '3171990113900001' }, [/not a date of birth/]],
  [{ nik: '3171990304900001', birthDate: '1990-03-04' }, [/date of birth differs/]],
  [{ nik: '3171990304900001', sex: 'female' }, [/sex differs/]],
  [{ nik: null, sex: 'female' }, []],
] as const)('%o warns of %s', (person, expected) => {
  expect(nikWarnings(person).map(({ en }) => en)).toEqual(expected.map((words) => expect.stringMatching(words)));
});
