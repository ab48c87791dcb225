import type { DueSlip, SlipSet, TaxSlip } from '@cloud-hr/contract/tax';
import { formatRupiah } from '@cloud-hr/rules/money';
import { router } from 'expo-router';
import { api, useAction, useOperationForm, useRead } from '#data';
import { Button, commonText, Dialog, FigureTable, FormFailure, Notice, Row, submitAction, Text, TextField } from '#ui';
import { SlipRow } from './issued/SlipRow';
import { text } from './text';

function Versions({ latest }: { latest: TaxSlip }) {
  const { id, employeeId, year, number } = latest;
  const slips = useRead(api.tax.listSlips, { employeeId, year }).data ?? [latest];
  const form = useOperationForm(api.tax.setSlipNumber, { values: { id, number }, done: commonText.saved });
  return (
    <>
      {slips
        .filter((slip) => slip.form === latest.form && (slip.form === 'BPA1' || slip.toMonth === latest.toMonth))
        .map((slip) => (
          <SlipRow key={slip.id} slip={slip} />
        ))}
      <TextField form={form} name="number" label={text.number} hint={text.numberHint} optional />
      <FormFailure form={form} />
      {form.isChanged && <Button {...submitAction(form, text.saveNumber)} />}
    </>
  );
}

export function DueSlipDialog({ due, set, onClose }: { due: DueSlip; set: SlipSet; onClose(): void }) {
  const { employee, status, kind, waitsFor, gross, tax, latest } = due;
  const issue = useAction(api.tax.issue, { done: text.issued });
  const label = latest ? text.issueCorrection : text.issue;
  const question = { title: employee.fullName, body: text.issueEffect, action: label };

  function leaveFor(path: string) {
    onClose();
    router.push(path);
  }

  return (
    <Dialog
      title={employee.fullName}
      onClose={onClose}
      footer={
        !waitsFor && (
          <Button
            variant={status === 'issued' ? 'outline' : 'primary'}
            label={label}
            busy={issue.busy}
            onPress={() => issue.run({ ...set, employeeId: employee.id }, question)}
          />
        )
      }
    >
      <Text color="muted">{kind}</Text>
      {status === 'outdated' && <Notice tone="warning">{text.outdated}</Notice>}
      {waitsFor ? (
        <>
          <Notice tone="warning">{waitsFor}</Notice>
          <Row wrap>
            <Button label={text.openPayroll} onPress={() => leaveFor('/payroll')} />
            <Button
              label={text.openOpening}
              onPress={() => leaveFor(`/payroll-setup/opening/${employee.id}?year=${set.year}`)}
            />
          </Row>
        </>
      ) : (
        <FigureTable
          rows={[{ cells: [text.gross, formatRupiah(gross ?? 0)] }, { cells: [text.tax, formatRupiah(tax ?? 0)] }]}
        />
      )}
      {latest && <Versions key={latest.id} latest={latest} />}
    </Dialog>
  );
}
