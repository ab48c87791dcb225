import { bpjsAgencyNames, type AgencyMonth } from '@cloud-hr/contract/closing';
import { joinWordings, type Wording } from '@cloud-hr/rules/text';
import type { Period } from '@cloud-hr/rules/time';
import { bpjsProgrammeLabels } from '@cloud-hr/rules/worker';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { api, useDownload, useOperationForm, useRead } from '#data';
import { Button, commonText, FormDialog, IconButton, ListRow, Loaded, MoneyField, Row } from '#ui';
import { amountRow, Footnote, Reconciliation } from '../Reconciliation';
import { SippTemplate } from './SippTemplate';
import { text } from './text';

const NAMES_SHOWN = 3;

const someOf = (names: string[]) =>
  [...names.slice(0, NAMES_SHOWN), ...(names.length > NAMES_SHOWN ? [`+${names.length - NAMES_SHOWN}`] : [])].join(
    '; ',
  );

function ListFile({ period, list, detail }: { period: Period; list: keyof typeof text.lists; detail: Wording }) {
  const { run, busy } = useDownload(api.closing.downloadBpjsList);
  const label = joinWordings([commonText.download, text.lists[list]], ': ');
  return (
    <ListRow
      icon={FileSpreadsheet}
      title={text.lists[list]}
      detail={detail}
      aside={<IconButton icon={Download} label={label} busy={busy} onPress={() => run({ period, list })} />}
    />
  );
}

interface AgencyProps {
  period: Period;
  month: AgencyMonth;
}

function Files({ period, month: { agency, joiners, leavers } }: AgencyProps) {
  if (agency === 'kesehatan')
    return <ListFile period={period} list="kesehatan" detail={text.changes(joiners.length, leavers.length)} />;
  return (
    <>
      <SippTemplate period={period} />
      {joiners.length > 0 && <ListFile period={period} list="joiners" detail={someOf(joiners)} />}
      {leavers.length > 0 && <ListFile period={period} list="leavers" detail={someOf(leavers)} />}
    </>
  );
}

function BillDialog({ period, month: { agency, bill }, onClose }: AgencyProps & { onClose(): void }) {
  const form = useOperationForm(api.closing.setBpjsBill, { values: { period, agency, amount: bill }, onDone: onClose });
  return (
    <FormDialog form={form} title={bpjsAgencyNames[agency]} onClose={onClose}>
      <MoneyField form={form} name="amount" label={text.bill} hint={text.billHint} />
    </FormDialog>
  );
}

function partsOf({ agency, programmes }: AgencyMonth) {
  return programmes.flatMap(({ programme, employer, employee }) =>
    agency === 'kesehatan'
      ? [amountRow(text.payers.employer, employer), amountRow(text.payers.employee, employee)]
      : amountRow(bpjsProgrammeLabels[programme], employer + employee),
  );
}

function remarkOn({ bill, total, suspects, explained }: AgencyMonth) {
  if (bill === null || bill === total) return false;
  if (suspects.length === 0) return text.noSuspects;
  return explained ? text.explained : text.suspects;
}

function AgencyCard({ period, month }: AgencyProps) {
  const { agency, total, bill, suspects } = month;
  const due = useRead(api.closing.getDueDates, { period }).data?.[agency];
  const [isEntering, setEntering] = useState(false);
  return (
    <Reconciliation
      title={bpjsAgencyNames[agency]}
      due={due && text.due(due)}
      parts={partsOf(month)}
      ours={[text.contributions, total]}
      theirs={bill === null ? null : [text.bill, bill]}
      differences={suspects}
      remark={remarkOn(month)}
    >
      <Row wrap>
        <Button label={bill === null ? text.enterBill : text.editBill} onPress={() => setEntering(true)} />
        <Button variant="plain" label={text.byPerson} href={`/closing/bpjs?period=${period}`} />
      </Row>
      <Files period={period} month={month} />
      <Footnote>{text.untried[agency]}</Footnote>
      {isEntering && <BillDialog period={period} month={month} onClose={() => setEntering(false)} />}
    </Reconciliation>
  );
}

export function BpjsCards({ period }: { period: Period }) {
  return (
    <Loaded query={useRead(api.closing.getBpjs, { period })}>
      {(months) => months.map((month) => <AgencyCard key={month.agency} period={period} month={month} />)}
    </Loaded>
  );
}
