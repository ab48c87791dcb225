import type { Phrase } from '../text';

export const ptkpStatuses = ['TK0', 'TK1', 'TK2', 'TK3', 'K0', 'K1', 'K2', 'K3'] as const;
export type PtkpStatus = (typeof ptkpStatuses)[number];

export const ptkpLabels: Record<PtkpStatus, Phrase> = {
  TK0: { id: 'TK/0 · Tidak kawin, tanpa tanggungan', en: 'TK/0 · Single, no dependants' },
  TK1: { id: 'TK/1 · Tidak kawin, 1 tanggungan', en: 'TK/1 · Single, 1 dependant' },
  TK2: { id: 'TK/2 · Tidak kawin, 2 tanggungan', en: 'TK/2 · Single, 2 dependants' },
  TK3: { id: 'TK/3 · Tidak kawin, 3 tanggungan', en: 'TK/3 · Single, 3 dependants' },
  K0: { id: 'K/0 · Kawin, tanpa tanggungan', en: 'K/0 · Married, no dependants' },
  K1: { id: 'K/1 · Kawin, 1 tanggungan', en: 'K/1 · Married, 1 dependant' },
  K2: { id: 'K/2 · Kawin, 2 tanggungan', en: 'K/2 · Married, 2 dependants' },
  K3: { id: 'K/3 · Kawin, 3 tanggungan', en: 'K/3 · Married, 3 dependants' },
};

/** `TK/0`, as the tax office writes it. */
export function formatPtkp(status: PtkpStatus): string {
  return `${status.slice(0, -1)}/${status.slice(-1)}`;
}
