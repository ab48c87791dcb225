import { keysOf } from '../lists';
import type { Religion, Sex, WorkerType } from '../worker';
import { accept, ask, keyOf, refuse, type Cell, type Reading } from './cell';

function vocabulary<Meaning extends string>(spellings: Record<Meaning, string[]>): (cell: Cell) => Meaning | null {
  const meanings = new Map(
    keysOf(spellings).flatMap((meaning) => [meaning, ...spellings[meaning]].map((word) => [keyOf(word), meaning])),
  );
  return (cell) => meanings.get(keyOf(cell)) ?? null;
}

const workerTypeIn = vocabulary<WorkerType | 'unclear'>({
  permanent: ['Tetap', 'Karyawan Tetap', 'Pegawai Tetap', 'PKWTT', 'Tetap (PKWTT)', 'Permanen', 'Permanent (PKWTT)'],
  contract: ['Kontrak', 'Karyawan Kontrak', 'Pegawai Kontrak', 'PKWT', 'Kontrak (PKWT)', 'Contract (PKWT)'],
  nonEmployee: ['Bukan Pegawai', 'Bukan Karyawan', 'Non-pegawai', 'Non-karyawan'],
  unclear: ['Harian', 'Harian Lepas', 'Tidak Tetap', 'Magang', 'Percobaan', 'Freelance', 'Intern', 'Probation'],
});

export function readWorkerType(cell: Cell): Reading<WorkerType> {
  const type = workerTypeIn(cell);
  if (type === 'unclear') return ask('unclearWorkerType');
  return type ? accept(type) : refuse(cell, 'notWorkerType');
}

const sexIn = vocabulary<Sex>({
  male: ['L', 'Lk', 'Laki-laki', 'Laki2', 'Laki', 'Lelaki', 'Pria', 'M'],
  female: ['W', 'Pr', 'Perempuan', 'Wanita', 'F'],
});

/** `P` is perempuan beside `L`, and pria beside `W`. Null when the column, header included, does not settle it. */
export function meaningOfP(column: readonly Cell[]): Sex | null {
  const keys = column.map(keyOf);
  const besideL = keys.some((key) => /^l$|\blp\b/.test(key));
  const besideW = keys.some((key) => /^w$|\bpw\b/.test(key));
  if (besideL === besideW) return null;
  return besideL ? 'female' : 'male';
}

export function readSex(cell: Cell, pMeans: Sex | null): Reading<Sex> {
  if (keyOf(cell) === 'p') return pMeans ? accept(pMeans) : ask('unclearP');
  const sex = sexIn(cell);
  return sex ? accept(sex) : refuse(cell, 'notSex');
}

const religionIn = vocabulary<Religion>({
  islam: ['Muslim', 'Moslem'],
  // An identity card says "Kristen" for Protestants only.
  protestan: ['Kristen', 'Kristen Protestan', 'Protestant', 'Protestantism'],
  katolik: ['Katholik', 'Khatolik', 'Kristen Katolik', 'Kristen Katholik', 'Catholic', 'Catholicism'],
  hindu: ['Hindhu', 'Hinduism'],
  buddha: ['Budha', 'Buddhist', 'Buddhism'],
  konghucu: ['Khonghucu', 'Konghuchu', 'Confucian', 'Confucianism'],
  other: ['Lainnya', 'Lain-lain', 'Kepercayaan', 'Penghayat', 'Penghayat Kepercayaan', 'Others'],
});

export function readReligion(cell: Cell): Reading<Religion> {
  const religion = religionIn(cell);
  return religion ? accept(religion) : refuse(cell, 'notReligion');
}

const answerIn = vocabulary({
  yes: ['Ya', 'Iya', 'Y', 'Benar', 'True', '1', '✓', '✔', '√'],
  no: ['Tidak', 'Tdk', 'Bukan', 'N', 'Salah', 'False', '0'],
});

/** A lone `T` is refused: it is "tidak" to some and "true" to others. */
export function readYesNo(cell: Cell): Reading<boolean> {
  const answer = answerIn(cell);
  return answer ? accept(answer === 'yes') : refuse(cell, 'notYesNo');
}
