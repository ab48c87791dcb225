import type { DueSlip, DueStatus, SlipSet, TaxSlip } from '@cloud-hr/contract/tax';
import { formatRupiah } from '@cloud-hr/rules/money';
import type { Phrase } from '@cloud-hr/rules/text';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { api, useAction, useDownload, useOperationForm, useRead } from '#data';
import { Button, commonText, Dialog, FigureTable, FormDialog, Notice, Row, Text, TextField } from '#ui';
import { CancelSlipDialog } from './CancelSlipDialog';
import { SlipRow } from './issued/SlipRow';
import { text } from './text';

interface DueSlipProps {
  due: DueSlip;
  set: SlipSet;
}

const warnings: Partial<Record<DueStatus, Phrase>> = { outdated: text.outdated, notDue: text.notDue };

function Versions({ latest }: { latest: TaxSlip }) {
  const { employeeId, year, objectCode, form, toMonth } = latest;
  return (useRead(api.tax.listSlips, { employeeId, year }).data ?? [latest])
    .filter((slip) => slip.objectCode === objectCode && (form === 'BPA1' || slip.toMonth === toMonth))
    .map((slip) => <SlipRow key={slip.id} slip={slip} />);
}

function NumberDialog({ slip: { id, number }, name, onClose }: { slip: TaxSlip; name: string; onClose(): void }) {
  const form = useOperationForm(api.tax.setSlipNumber, {
    values: { id, number },
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={name} onClose={onClose}>
      <TextField form={form} name="number" label={text.number} hint={text.numberHint} optional />
    </FormDialog>
  );
}

const forms = { number: NumberDialog, cancel: CancelSlipDialog };

function Figures({ due: { gross, tax, latest, status } }: { due: DueSlip }) {
  if (gross === null || tax === null) return null;
  const columns = status === 'outdated' && latest ? [latest.totals, { gross, tax }] : [{ gross, tax }];
  return (
    <FigureTable
      headings={columns.length > 1 ? [text.figure, text.asIssued, text.now] : undefined}
      rows={(['gross', 'tax'] as const).map((figure) => ({
        cells: [text[figure], ...columns.map((column) => formatRupiah(column[figure]))],
      }))}
    />
  );
}

function IssueButtons({ due: { employee, objectCode, status, latest }, set }: DueSlipProps) {
  const preview = useDownload(api.tax.previewSlip);
  const issue = useAction(api.tax.issue, { done: text.issued });
  const slip = { ...set, employeeId: employee.id, objectCode };
  const label = latest && !latest.cancelReason ? text.issueCorrection : text.issue;
  return (
    <>
      <Button icon={Eye} label={text.preview} busy={preview.busy} onPress={() => preview.run(slip)} />
      <Button
        variant={status === 'issued' ? 'outline' : 'primary'}
        label={label}
        busy={issue.busy}
        onPress={() => issue.run(slip, { title: employee.fullName, body: text.issueEffect, action: label })}
      />
    </>
  );
}

export function DueSlipDialog({ due, set, onClose }: DueSlipProps & { onClose(): void }) {
  const { employee, status, kind, canIssue, waitsFor, remedies, latest } = due;
  const [opened, open] = useState<keyof typeof forms>();
  const warning = waitsFor ?? warnings[status];

  function leaveFor(path: string) {
    onClose();
    router.push(path);
  }

  const Form = opened && forms[opened];
  if (Form && latest) return <Form slip={latest} name={employee.fullName} onClose={() => open(undefined)} />;
  return (
    <Dialog title={employee.fullName} onClose={onClose} footer={canIssue && <IssueButtons due={due} set={set} />}>
      <Text color="muted">{kind}</Text>
      {warning && <Notice tone="warning">{warning}</Notice>}
      {status === 'issued' && canIssue && <Notice>{text.detailsChanged}</Notice>}
      {status === 'cancelled' && canIssue && <Notice>{text.stillDue}</Notice>}
      {remedies.length > 0 && (
        <Row wrap>
          {remedies.map(({ label, path }) => (
            <Button key={path} label={label} onPress={() => leaveFor(path)} />
          ))}
        </Row>
      )}
      <Figures due={due} />
      {latest && <Versions latest={latest} />}
      {latest && !latest.cancelReason && (
        <Row wrap>
          {status !== 'notDue' && (
            <Button label={latest.number ? text.changeNumber : text.enterNumber} onPress={() => open('number')} />
          )}
          <Button
            danger
            variant={status === 'notDue' ? 'primary' : 'outline'}
            label={text.cancel}
            onPress={() => open('cancel')}
          />
        </Row>
      )}
    </Dialog>
  );
}
