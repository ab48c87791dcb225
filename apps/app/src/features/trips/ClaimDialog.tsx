import { MAX_RECEIPTS, type Receipt, type Trip } from '@cloud-hr/contract/trips';
import { sumBy } from '@cloud-hr/rules/lists';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDateRange, type LocalDate } from '@cloud-hr/rules/time';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray } from 'react-hook-form';
import { api, useCompany, useRead } from '#data';
import { FileField } from '#features/files';
import { RequestDialog, type RequestDialogProps, subjectIcons, useRequestForm } from '#features/requests';
import { Button, Card, Columns, commonText, DateField, ListRow, MoneyField, Stack, TextField } from '#ui';
import { AmountLine, Reckoning } from './Reckoning';
import { text } from './text';

const blankReceipt = (date: LocalDate) => ({ date }) as Receipt;

export function ClaimDialog(dialog: RequestDialogProps) {
  const { today } = useCompany();
  const form = useRequestForm(api.trips.claim, dialog, { receipts: [blankReceipt(today)] });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'receipts' });
  const { tripId, receipts, perDiem } = form.watch();
  const trip = useRead(api.trips.get, tripId ? { id: tripId } : null).data;
  const advance = trip?.advance ?? 0;
  const spent = sumBy(receipts, ({ amount }) => amount || 0);
  return (
    <RequestDialog form={form} subject="claim" title={tripId ? text.settle : undefined}>
      {trip && (
        <ListRow
          icon={subjectIcons.trip}
          title={trip.destination}
          detail={joinWordings([formatDateRange(trip), advance > 0 && text.advanceOf(advance)])}
        />
      )}
      {!tripId && <TextField form={form} name="description" label={text.purpose} />}
      {fields.map(({ id }, n) => (
        <Card
          key={id}
          padding={3}
          title={text.receipt(n + 1)}
          action={
            Boolean(tripId || fields.length > 1) && { label: commonText.delete, danger: true, onPress: () => remove(n) }
          }
        >
          <TextField form={form} name={`receipts.${n}.description`} label={text.spentOn} />
          <Columns minWidth={140} gap={3}>
            <MoneyField form={form} name={`receipts.${n}.amount`} label={commonText.amount} />
            <DateField form={form} name={`receipts.${n}.date`} label={commonText.date} />
          </Columns>
          <FileField form={form} name={`receipts.${n}.fileId`} label={text.proof} />
        </Card>
      ))}
      <Button
        icon={Plus}
        label={text.addReceipt}
        disabled={fields.length >= MAX_RECEIPTS}
        onPress={() => append(blankReceipt(receipts.at(-1)?.date ?? today))}
      />
      {tripId ? <MoneyField form={form} name="perDiem" label={text.perDiem} hint={text.perDiemHint} optional /> : null}
      <Stack gap={2}>
        {tripId ? <AmountLine label={text.spent} amount={spent} /> : null}
        <Reckoning spent={spent} perDiem={perDiem || 0} advance={advance} />
      </Stack>
    </RequestDialog>
  );
}

export function SettlementDialog({
  trip,
  onClose,
}: {
  trip: Pick<Trip, 'id' | 'employeeId' | 'destination' | 'from'>;
  onClose(): void;
}) {
  const { id, employeeId, destination, from } = trip;
  const values = { tripId: id, employeeId, description: destination, receipts: [blankReceipt(from)] };
  return <ClaimDialog values={values} forSomeone={employeeId !== useCompany().employeeId} onClose={onClose} />;
}
