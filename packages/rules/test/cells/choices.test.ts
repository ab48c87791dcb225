import { expect, test } from 'vitest';
import { meaningOfP, readPtkp, readReligion, readSex, readWorkerType, readYesNo } from '../../src/cells';
import { religionLabels } from '../../src/worker';
import { expectEach, outcome } from './outcome';

test.each([
  ['TK0', ['TK/0', 'TK0', 'tk', 'TK / 0']],
  ['K1', ['K/1', 'K-1', 'k 1']],
  ['jointPtkp', ['K/I/1']],
  ['tooManyDependants', ['K/4', 'TK/5']],
  ['dependantsMissing', ['K', 'Kawin', 'Belum Menikah', 'Single']],
  ['notPtkp', ['K/1/1', 1]],
])('PTKP gives %s for %j', (expected, cells) => {
  expectEach(cells.map(readPtkp), expected);
});

test.each([
  ['permanent', ['Tetap', 'pkwtt', 'Permanent']],
  ['contract', ['KONTRAK', 'PKWT']],
  ['nonEmployee', ['Bukan pegawai', 'Non-employee']],
  ['unclearWorkerType', ['Harian', 'Magang', 'Percobaan', 'Tidak tetap']],
  ['notWorkerType', ['Aktif']],
])('a worker type gives %s for %j', (expected, cells) => {
  expectEach(cells.map(readWorkerType), expected);
});

test.each([
  ['JK', ['L', 'P', 'laki - laki'], ['male', 'female', 'male']],
  ['JK', ['W', 'P', 'Perempuan'], ['female', 'male', 'female']],
  ['JK (L/P)', ['P'], ['female']],
  ['P/W', ['P'], ['male']],
  ['JK', ['P', '1'], ['unclearP', 'notSex']],
  ['JK', ['L', 'W', 'P'], ['male', 'female', 'unclearP']],
])('under %s, the sexes %j are %j', (header, cells, expected) => {
  const pMeans = meaningOfP([header, ...cells]);
  expect(cells.map((cell) => outcome(readSex(cell, pMeans)))).toEqual(expected);
});

test.each([
  ...Object.entries(religionLabels).map(([religion, { id, en }]) => [religion, [id, en]]),
  ['protestan', ['KRISTEN']],
  ['buddha', ['Budha']],
  ['konghucu', ['Kong Hu Cu']],
  ['notReligion', ['Christian', 'K']],
])('a religion gives %s for %j', (expected, cells) => {
  expectEach(cells.map(readReligion), expected);
});

test.each([
  [true, ['Ya', 'y', 'YES', true, 1]],
  [false, ['Tidak', 'N', false, 0]],
  ['notYesNo', ['T', 'x', 2]],
])('yes or no gives %s for %j', (expected, cells) => {
  expectEach(cells.map(readYesNo), expected);
});
