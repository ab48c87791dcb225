import { bpjsAgencyNames, type AgencyMonth } from '@cloud-hr/contract/closing';
import type { Period } from '@cloud-hr/rules/time';
import { bpjsProgrammeLabels } from '@cloud-hr/rules/worker';
import { useState } from 'react';
import { api, useOperationForm, useRead } from '#data';
import { Button, commonText, FormDialog, Loaded, MoneyField, Row, Text } from '#ui';
import { amountRow, Reconciliation } from '../Reconciliation';
import { AgencyFiles } from './AgencyFiles';
import { text } from './text';

interface AgencyProps {
  period: Period;
  month: AgencyMonth;
}

function BillDialog({ period, month: { agency, bill }, onClose }: AgencyProps & { onClose(): void }) {
  const form = useOperationForm(api.closing.setBpjsBill, {
    values: { period, agency, amount: bill },
    done: commonText.saved,
    onDone: onClose,
  });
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

function remarkOn({ bill, total, suspects, suspectCount, explained }: AgencyMonth) {
  if (bill === null || bill === total) return false;
  if (suspects.length === 0) return text.noSuspects;
  if (suspectCount > suspects.length) return text.largestSuspects(suspects.length, suspectCount);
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
      <AgencyFiles period={period} {...month} />
      <Text variant="small" color="muted">
        {text.untried[agency]}
      </Text>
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
