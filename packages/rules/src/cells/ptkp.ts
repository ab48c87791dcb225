import { ptkpStatuses, type PtkpStatus } from '../taxpayer';
import { accept, ask, keyOf, refuse, type Cell, type Reading } from './cell';

const maritalStatus =
  /^(k|(belum|tidak|sudah)?(kawin|menikah|nikah)|lajang|cerai(hidup|mati)?|janda|duda|single|married)$/;

/** `TK/0`, `TK0` or `K-1`. A bare `TK` is the usual short form of TK/0. */
export function readPtkp(cell: Cell): Reading<PtkpStatus> {
  const key = keyOf(cell);
  const status = key === 'tk' ? 'TK0' : ptkpStatuses.find((candidate) => candidate === key.toUpperCase());
  if (status) return accept(status);
  if (/^ki\d$/.test(key)) return ask('jointPtkp');
  if (/^t?k[4-9]$/.test(key)) return ask('tooManyDependants');
  return maritalStatus.test(key) ? ask('dependantsMissing') : refuse(cell, 'notPtkp');
}
