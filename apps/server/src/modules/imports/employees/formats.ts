import { INDONESIA, sexLabels, type BpjsEnrolment, type Sex } from '@cloud-hr/contract/employees';
import { banks } from '@cloud-hr/rules/banks';
import {
  accept,
  keyOf,
  meaningOfP,
  readDecimal,
  readIdentifier,
  readSex,
  textOf,
  type Cell,
} from '@cloud-hr/rules/cells';
import { formatRate } from '@cloud-hr/rules/money';
import { bpjsProgrammes } from '@cloud-hr/rules/worker';
import { asChoice, asText, nameKey, reject, type Format, type Reading } from '../table';
import { text } from './text';

/** Tries a reader that knows further spellings, and the questions that they raise. */
export function orElse<Value>(format: Format<Value>, readOther: (cell: Cell) => Reading<Value>): Format<Value> {
  return {
    ...format,
    reader(dates, column) {
      const read = format.reader(dates, column);
      return (cell) => {
        const reading = read(cell);
        return reading.ok ? reading : readOther(cell);
      };
    },
  };
}

export const asSex: Format<Sex> = {
  ...asChoice(sexLabels),
  reader(_dates, column) {
    const pMeans = meaningOfP(column());
    return (cell) => readSex(cell, pMeans);
  },
};

const fullBankNames: Record<string, string> = {
  BCA: 'Central Asia',
  BNI: 'Negara Indonesia',
  BRI: 'Rakyat Indonesia',
  BSI: 'Syariah Indonesia',
  BTN: 'Tabungan Negara',
  'CIMB Niaga': 'CIMB',
  'OCBC NISP': 'OCBC',
};

function spellingsOfBank(name: string): string {
  const bare = name.replace(/^Bank | ?Bank$/, '');
  const stems = [bare, bare.replace(/ Indonesia$/, ''), fullBankNames[name] ?? bare];
  return stems.flatMap((stem) => [stem, `Bank ${stem}`]).join('|');
}

export const asBank = asChoice<string>(
  Object.fromEntries(banks.map(({ bic, name }) => [bic, name])),
  Object.fromEntries(banks.map(({ bic, name }) => [bic, spellingsOfBank(name)])),
);

/** Every Indonesian mobile number starts with 08. */
export const lostItsZero = (cell: Cell) => /^8\d{8,11}$/.test(textOf(cell));

export const asPhone: Format<string> = {
  ...asText,
  reader: () => (cell) => (lostItsZero(cell) ? accept(`0${textOf(cell)}`) : readIdentifier(cell)),
};

export const asNationality: Format<string> = {
  ...asText,
  reader: () => (cell) => {
    const key = keyOf(cell);
    if (['wni', 'indonesia', 'indonesian', 'id', 'ina'].includes(key)) return accept(INDONESIA);
    return /^(?!wna)[a-z]{3}$/.test(key) ? accept(key.toUpperCase()) : reject(text.notNationality);
  },
};

/** Excel holds a cell that shows `10%` as 0.1. */
export const asRate: Format<number> = {
  kind: 'text',
  reader: () => (cell) => {
    const percent = readDecimal(typeof cell === 'number' && cell < 1 ? cell * 100 : textOf(cell).replace(/ ?%$/, ''));
    return percent.ok ? accept(Math.round(percent.value * 100)) : percent;
  },
  show: formatRate,
};

export const asEnrolment: Format<BpjsEnrolment> = {
  kind: 'text',
  reader: () => (cell) => {
    if (['tidak', 'tidakikut', 'none', 'no'].includes(keyOf(cell))) return accept({});
    const words = new Set(
      textOf(cell)
        .split(/[^a-z]+/i)
        .map(nameKey)
        .filter((word) => !['', 'bpjs', 'dan', 'and'].includes(word)),
    );
    const joined = bpjsProgrammes.filter((programme) => words.has(programme));
    if (joined.length === 0 || joined.length < words.size) return reject(text.notProgrammes);
    return accept(Object.fromEntries(joined.map((programme) => [programme, { from: null, to: null }])));
  },
  show: (enrolment) =>
    bpjsProgrammes
      .filter((programme) => enrolment[programme])
      .map((programme) => (programme === 'kesehatan' ? 'Kesehatan' : programme.toUpperCase()))
      .join(', ') || text.noProgramme,
};
