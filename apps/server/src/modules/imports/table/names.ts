import { groupBy } from '@cloud-hr/rules/lists';
import { spellingsOf, type Field } from './fields';

const sameWords = new Map(
  Object.entries({
    nomor: 'no nomer nmr number num',
    tanggal: 'tgl',
    karyawan: 'pegawai kary pekerja',
    tunjangan: 'tunj tj',
    potongan: 'pot',
    rekening: 'rek',
    total: 'jumlah jml',
    kesehatan: 'kes ks',
    ketenagakerjaan: 'tk naker',
    perusahaan: 'prsh',
    employee: 'emp staff',
  }).flatMap(([word, others]) => others.split(' ').map((other) => [other, word] as const)),
);

/** `Tgl. Masuk` and `tanggal_masuk` have one key. */
export function nameKey(name: string): string {
  const words = name.toLowerCase().split(/[^\p{L}\d]+/u);
  return words.map((word) => sameWords.get(word) ?? word).join('');
}

/** As it stands, then with words that run together parted, then without a hint such as `(L/P)`. */
const keysOfHeading = (heading: string) =>
  [heading, heading.replace(/([a-z])([A-Z])/g, '$1 $2'), heading.replace(/[([].*/, '')].map(nameKey);

export interface Claim {
  field: Field;
  isSure: boolean;
  /** Lower for a better name. */
  rank: number;
}

/** Gives the fields that a heading can mean. Of several ways to read the heading, the first that is known counts. */
export function claimFinder(fields: readonly Field[]): (readings: string[]) => Claim[] {
  const claims = fields.flatMap((field) => {
    const doubtful = new Set(field.perhaps?.split('|').map(nameKey));
    const names = [...spellingsOf(field.label), ...(field.names?.split('|') ?? [])].map(nameKey);
    return [...new Set([...names, ...doubtful])].map((key, rank) => ({ key, field, rank, isSure: !doubtful.has(key) }));
  });
  const byKey = groupBy(claims, ({ key }) => key);
  byKey.delete('');
  return (readings) => byKey.get(readings.flatMap(keysOfHeading).find((key) => byKey.has(key)) ?? '') ?? [];
}
