import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dateOrderFinder, dateTimeReader, readDate } from '../../src/cells';
import { outcome } from './outcome';

const today = '2027-01-08';
const readDateTime = (cell, context) => dateTimeReader(context)(cell);

function readFile(cells, read = readDate) {
  const { weigh, order } = dateOrderFinder();
  cells.forEach(weigh);
  return cells.map((cell) => outcome(read(cell, { order: order(), today })));
}

test.each([
  ['2026-11-02', ['2026-11-02', '2026/11/2', '02/11/2026', '02/11/26', '02-11-2026', '2/11/2026', '2.11.2026']],
  ['2026-11-02', ['02-Nov-26', '2 November 2026', '2 NOPEMBER 2026', 'Nov 2, 2026', 'Senin, 2 November 2026']],
  ['2026-11-02', [46328, '46328', 46328.75, new Date('2026-11-02'), new Date('2026-11-01T23:59:59.999Z')]],
  ['2026-11-02', ['2026-11-02 00:00:00', '02/11/2026 07.38', '2026-11-02T07:38:12']],
  ['2026-08-17', ['17 Agu 2026', '17-Agt-26', '17 Ags. 2026', '17 Aug 2026']],
  ['notDate', ['29/02/2027', '31/04/2026', '00/00/0000', '13/13/2026', '02/11/206', '02/11/2926', 'November 2026']],
  ['notDate', [1990, 0, 20261102, '021126', 'besok', true, new Date(NaN), new Date('1899-12-30T07:38Z')]],
  ['notDate', ['2026-11-01T17:00:00Z']],
])('a date gives %s for %j', (expected, cells) => {
  expect(readFile(cells)).toEqual(cells.map(() => expected));
});

test('births and joins are read day first', () => {
  const cells = ['25/03/1990', '07/08/68', '03/04/2023', '01/02/2021'];
  expect(readFile(cells)).toEqual(['1990-03-25', '1968-08-07', '2023-04-03', '2021-02-01']);
});

test('a date that can only be month first decides for the file, named months aside', () => {
  expect(readFile(['03/25/1990', '03/04/2023', '03-Apr-23'])).toEqual(['1990-03-25', '2023-03-04', '2023-04-03']);
});

test('a file that mixes both orders has its month-first dates refused', () => {
  expect(readFile(['25/03/1990', '03/25/1990'])).toEqual(['1990-03-25', 'otherDateOrder']);
});

test('a two-digit year is at most ten years ahead', () => {
  expect(readFile(['31/12/37', '01/01/38', '29/02/00'])).toEqual(['2037-12-31', '1938-01-01', '2000-02-29']);
});

test("a machine's scan has both a date and a time", () => {
  const scans = ['2026-11-02 07:38:12', '2/11/2026 7:38 AM', 46328.318055, new Date('2026-11-02T07:38:12Z')];
  expect(readFile(scans, readDateTime)).toEqual(scans.map(() => ({ date: '2026-11-02', time: '07:38' })));
  expect(readFile(['2026-11-02', '2026-11-02 25:00'], readDateTime)).toEqual(['notDateTime', 'notDateTime']);
});

const days = fc
  .date({ min: new Date('1938-01-01'), max: new Date('2037-12-31'), noInvalidDate: true })
  .map((moment) => moment.toISOString().slice(0, 10));
const formats = fc.record({
  day: fc.constantFrom('numeric', '2-digit'),
  month: fc.constantFrom('numeric', '2-digit', 'short', 'long'),
  year: fc.constantFrom('numeric', '2-digit'),
});
const write = (day, locale, format) => new Date(day).toLocaleDateString(locale, { ...format, timeZone: 'UTC' });

test('dates read back from any day-first way of writing them', () => {
  fc.assert(
    fc.property(fc.array(days), fc.constantFrom('id-ID', 'en-GB'), formats, (dates, locale, format) => {
      expect(readFile(dates.map((day) => write(day, locale, format)))).toEqual(dates);
    }),
  );
});

test('American dates read back when one of them is past the 12th', () => {
  fc.assert(
    fc.property(fc.array(days), formats, (others, format) => {
      const dates = [...others, '2026-11-13'];
      expect(readFile(dates.map((day) => write(day, 'en-US', format)))).toEqual(dates);
    }),
  );
});

test('a date reads back from its serial, 1 January 1970 being 25,569', () => {
  fc.assert(
    fc.property(days, (day) => {
      expect(readFile([25_569 + Date.parse(day) / 86_400_000, new Date(day)])).toEqual([day, day]);
    }),
  );
});
