import { expect, test } from 'vitest';
import { asDate, asPeriod, asYear, field } from '../src/core';

const twoDigits = (most: number) => Array.from({ length: most + 1 }, (_, n) => String(n).padStart(2, '0'));
const years = ['0002', '0202', '1899', '1900', '1999', '2000', '2027', '2028', '2099', '2100', '20270'];
const months = years.flatMap((year) => twoDigits(13).map((month) => `${year}-${month}`));
const days = months.flatMap((month) => twoDigits(32).map((day) => `${month}-${day}`));
const odd = [undefined, null, '', 'today', '2027.5', '2027-1-8', ' 2027-01-08', '2027-01-08T00:00'];

test('the checks that need no schema accept exactly what the schemas do', () => {
  const given = [...years, ...months, ...days, ...odd];
  expect(given.map(asDate)).toEqual(given.map((value) => field.date.safeParse(value).data));
  expect(given.map(asPeriod)).toEqual(given.map((value) => field.period.safeParse(value).data));
  expect(given.map(asYear)).toEqual(given.map((value) => field.year.safeParse(Number(value)).data));
});
