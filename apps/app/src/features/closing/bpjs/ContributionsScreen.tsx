import type { ByProgramme, Contribution } from '@cloud-hr/contract/closing';
import { keysOf, sumBy } from '@cloud-hr/rules/lists';
import { joinWordings, type Wording } from '@cloud-hr/rules/text';
import { formatPeriod, type Period } from '@cloud-hr/rules/time';
import { bpjsProgrammes, type BpjsProgramme } from '@cloud-hr/rules/worker';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import { api, usePagedList } from '#data';
import { personColumns } from '#features/people';
import { useClosingMonth } from '#features/tax';
import { commonText, DataList, Loaded, MonthStepper, optionsFrom, Screen, Select, useUrlParam, type Column } from '#ui';
import { text } from './text';

type Payer = keyof typeof text.payers;

const shortName = (programme: BpjsProgramme) => (programme === 'kesehatan' ? 'Kesehatan' : programme.toUpperCase());

function columnsFor(payers: Payer[], totals?: ByProgramme): Column<Contribution>[] {
  function amounts(title: Wording, programmes: readonly BpjsProgramme[], paidBy = payers): Column<Contribution> {
    const sum = (shares: ByProgramme) =>
      sumBy(programmes, (programme) => sumBy(paidBy, (payer) => shares[programme][payer]));
    return { title, kind: 'money', value: (row) => sum(row.programmes), total: totals && sum(totals), width: 1.2 };
  }
  return [
    ...personColumns((row: Contribution) => row.employee),
    { title: text.wage, value: ({ wage }) => wage, kind: 'money', width: 1.2 },
    ...bpjsProgrammes.map((programme) => amounts(shortName(programme), [programme])),
    { ...amounts(commonText.total, bpjsProgrammes), onPhone: 'aside' },
    ...bpjsProgrammes.flatMap((programme) =>
      keysOf(text.payers).map((payer) => ({
        ...amounts(joinWordings([shortName(programme), text.payers[payer]]), [programme], [payer]),
        hidden: true,
      })),
    ),
  ];
}

function Contributions({ period, onMonth }: { period: Period; onMonth(period: Period): void }) {
  const [payer, setPayer] = useUrlParam('payer');
  const contributions = usePagedList(api.closing.listContributions, { period });
  const payers = keysOf(text.payers).filter((one) => !payer || one === payer);
  return (
    <DataList
      searchable
      title={joinWordings(['BPJS', formatPeriod(period)], ' ')}
      source={contributions}
      columns={columnsFor(payers, contributions.firstPage?.totals)}
      filters={
        <>
          <MonthStepper value={period} onChange={onMonth} />
          <Select
            label={text.payer}
            blank={text.bothPayers}
            value={payer}
            onChange={setPayer}
            options={optionsFrom(text.payers)}
          />
        </>
      }
      empty={{ icon: ShieldPlus, title: text.none }}
    />
  );
}

export function ContributionsScreen() {
  const [month, setMonth] = useClosingMonth();
  return (
    <Screen fill title={text.byPerson} back="/closing">
      <Loaded query={month}>{(period) => <Contributions period={period} onMonth={setMonth} />}</Loaded>
    </Screen>
  );
}
