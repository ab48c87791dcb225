import type { Contribution } from '@cloud-hr/contract/closing';
import { formatRupiah } from '@cloud-hr/rules/money';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatPeriod, type Period } from '@cloud-hr/rules/time';
import { bpjsProgrammeLabels, bpjsProgrammes, type BpjsProgramme } from '@cloud-hr/rules/worker';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import { useState } from 'react';
import { api, usePagedList } from '#data';
import { useClosingMonth } from '#features/tax';
import {
  commonText,
  DataList,
  Dialog,
  FigureTable,
  Loaded,
  MonthStepper,
  optionsFrom,
  Screen,
  Select,
  Text,
  useIsVeryWide,
  useUrlChoice,
} from '#ui';
import { contributionColumns, payers, sumShares } from './contributionColumns';
import { text } from './text';

function SharesDialog({ employee, wage, programmes: shares, onClose }: Contribution & { onClose(): void }) {
  const figuresOf = (programmes: readonly BpjsProgramme[]) =>
    [...payers.map((payer) => [payer]), payers].map((paidBy) => formatRupiah(sumShares(shares, programmes, paidBy)));
  return (
    <Dialog wide title={employee.fullName} onClose={onClose}>
      <FigureTable
        headings={[text.programme, ...payers.map((payer) => text.payers[payer]), commonText.total]}
        rows={[
          ...bpjsProgrammes.map((programme) => ({
            cells: [bpjsProgrammeLabels[programme], ...figuresOf([programme])],
          })),
          { cells: [commonText.total, ...figuresOf(bpjsProgrammes)], strong: true },
        ]}
      />
      <Text variant="small" color="muted">
        {text.onWage(wage)}
      </Text>
    </Dialog>
  );
}

function Contributions({ period, onMonth }: { period: Period; onMonth(period: Period): void }) {
  const [chosen, setPayer] = useUrlChoice('payer', text.payers);
  const [opened, setOpened] = useState<Contribution>();
  const contributions = usePagedList(api.closing.listContributions, { period });
  const columns = contributionColumns({
    paidBy: chosen ? [chosen] : payers,
    totals: contributions.firstPage?.totals,
    byProgramme: useIsVeryWide(),
  });
  return (
    <>
      <DataList
        searchable
        title={joinWordings(['BPJS', formatPeriod(period)], ' ')}
        source={contributions}
        columns={columns}
        filters={
          <>
            <MonthStepper value={period} onChange={onMonth} />
            <Select
              label={text.payer}
              blank={text.bothPayers}
              value={chosen}
              onChange={setPayer}
              options={optionsFrom(text.payers)}
            />
          </>
        }
        onOpen={setOpened}
        empty={{ icon: ShieldPlus, title: text.none, hint: text.noneHint }}
      />
      {opened && <SharesDialog {...opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}

export function ContributionsScreen() {
  const [month, setMonth] = useClosingMonth();
  return (
    <Screen fill title={text.byPerson} back={`/closing?period=${month.data ?? ''}`}>
      <Loaded query={month}>{(period) => <Contributions period={period} onMonth={setMonth} />}</Loaded>
    </Screen>
  );
}
