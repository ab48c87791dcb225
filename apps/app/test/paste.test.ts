import { readPaste } from '../src/features/payroll/inputs/readPaste';

const rows = ['0007', '0012', '0030'].map((number) => ({
  employeeId: `e${number}`,
  number,
  fullName: number,
  entered: {},
  calculated: {},
}));
const sheet = { rows, everyone: rows, columns: [{ id: 'overtime' }, { id: 'bonus' }] };

function paste(clipboard: string, row = 0, column = 0) {
  const pasted = readPaste(clipboard, sheet, { row, column });
  if (pasted === 'tooBig') return pasted;
  return [
    ...pasted.edits.map(({ employeeId, componentId, amount }) => `${employeeId} ${componentId} ${amount}`),
    ...pasted.unknown,
  ];
}

test('a block from Excel is laid from the focused cell, in either style of number', () => {
  expect(paste('Rp1.250.000\t\r\n500,000\tlima\r\n', 1)).toEqual([
    'e0012 overtime 1250000',
    'e0012 bonus null',
    'e0030 overtime 500000',
    'e0030 bonus undefined',
  ]);
});

test('rows that open with employee numbers find their person, and strangers are named', () => {
  expect(paste('30\tAni\t100000\n99\tBudi\t5\n0007\tCitra\t200000', 2, 1)).toEqual([
    'e0030 bonus 100000',
    'e0007 bonus 200000',
    '99',
  ]);
});

test('a block that would run past the edge is not pasted at all', () => {
  expect(paste('1000\n2000', 2)).toBe('tooBig');
  expect(paste('1000\t2000', 0, 1)).toBe('tooBig');
});
