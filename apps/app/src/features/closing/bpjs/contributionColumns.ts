import type { ByProgramme, Contribution } from '@cloud-hr/contract/closing';
import { keysOf, sumBy } from '@cloud-hr/rules/lists';
import { joinWordings, type Wording } from '@cloud-hr/rules/text';
import { bpjsProgrammes, type BpjsProgramme } from '@cloud-hr/rules/worker';
import { personColumns } from '#features/people';
import { commonText, type Column } from '#ui';
import { text } from './text';

export const payers = keysOf(text.payers);
type Payer = (typeof payers)[number];

const employment = bpjsProgrammes.filter((programme) => programme !== 'kesehatan');

const shortName = (programme: BpjsProgramme) => (programme === 'kesehatan' ? 'Kesehatan' : programme.toUpperCase());

export const sumShares = (shares: ByProgramme, programmes: readonly BpjsProgramme[], paidBy: readonly Payer[]) =>
  sumBy(programmes, (programme) => sumBy(paidBy, (payer) => shares[programme][payer]));

interface Shown {
  paidBy: readonly Payer[];
  totals?: ByProgramme;
  /** Otherwise BPJS Ketenagakerjaan's four programmes share one column. */
  byProgramme: boolean;
}

export function contributionColumns({ paidBy, totals, byProgramme }: Shown): Column<Contribution>[] {
  const amounts = (title: Wording, programmes: readonly BpjsProgramme[], by = paidBy): Column<Contribution> => ({
    title,
    kind: 'money',
    value: (row) => sumShares(row.programmes, programmes, by),
    total: totals && sumShares(totals, programmes, by),
  });
  return [
    ...personColumns((row: Contribution) => row.employee),
    { title: text.wage, value: ({ wage }) => wage, kind: 'money', onPhone: 'hidden' },
    ...(byProgramme
      ? bpjsProgrammes.map((programme) => ({ ...amounts(shortName(programme), [programme]), width: 1.25 }))
      : [amounts('Kesehatan', ['kesehatan']), amounts('Ketenagakerjaan', employment)]),
    { ...amounts(commonText.total, bpjsProgrammes), onPhone: 'aside' },
    ...bpjsProgrammes.flatMap((programme) =>
      payers.map((payer) => ({
        ...amounts(joinWordings([shortName(programme), text.payers[payer]]), [programme], [payer]),
        hidden: true,
      })),
    ),
  ];
}
