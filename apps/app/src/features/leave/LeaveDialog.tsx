import type { LeaveBalance, LeaveDates, LeaveType } from '@cloud-hr/contract/leave';
import { describeQuota } from '@cloud-hr/rules/leave';
import { joinWordings, type Wording } from '@cloud-hr/rules/text';
import { useEffect } from 'react';
import { api, useCompany, useRead, useValidInput } from '#data';
import { FileField } from '#features/files';
import { RequestDialog, useRequestForm, type RequestDialogProps } from '#features/requests';
import { commonText, DateRangeFields, Dialog, Loaded, Notice, SelectField, TextField, useSay } from '#ui';
import { HalfDaysInput } from './HalfDaysInput';
import { NoLeaveTypes } from './NoLeaveTypes';
import { text } from './text';

/** `refusal` is what the form already shows above its button, and is not said twice. */
function Cost({ dates, refusal = '' }: { dates: LeaveDates; refusal?: Wording }) {
  const say = useSay();
  const cost = useRead(api.leave.preview, dates, { live: true }).data;
  if (!cost) return null;
  if (cost.problem) return say(cost.problem) === say(refusal) ? null : <Notice tone="warning">{cost.problem}</Notice>;
  const left =
    cost.left.length > 0 ? cost.left.map(({ year, days }) => text.leftAfter(year, days)) : [text.notFromBalance];
  return (
    <Notice title={text.costs(cost.days)}>
      {joinWordings([...left, ...cost.holidays.map(text.holidaySkipped)], '\n')}
    </Notice>
  );
}

const describeBalance = ({ available, usableFrom }: LeaveBalance) =>
  joinWordings([text.daysAvailable(available), usableFrom && text.usableFrom(usableFrom)]);

export function LeaveDialog(dialog: RequestDialogProps) {
  const { employeeId } = useCompany();
  const form = useRequestForm(api.leave.request, dialog);
  const values = form.watch();
  const applicant = { employeeId: (dialog.forSomeone ? values.employeeId : employeeId) || undefined };
  const types = useRead(api.leave.listTypes, applicant, { live: dialog.forSomeone });
  const balances = useRead(api.leave.balances, applicant.employeeId ? applicant : null).data;
  const balance = balances?.find(({ leaveTypeId }) => leaveTypeId === values.leaveTypeId);
  const open = types.data?.filter(({ archived }) => !archived) ?? [];
  const type = open.find(({ id }) => id === values.leaveTypeId);
  const dates = useValidInput(api.leave.preview, values);
  const setHalfDays = (halfDays: LeaveDates['halfDays']) => form.setValue('halfDays', halfDays);

  const { setValue } = form;
  const usualId = values.leaveTypeId ? undefined : open[0]?.id;
  useEffect(() => {
    if (usualId) setValue('leaveTypeId', usualId);
  }, [usualId, setValue]);

  if (types.data && open.length === 0) {
    return (
      <Dialog title={text.request} onClose={dialog.onClose}>
        <NoLeaveTypes title={text.noTypes} onLeave={dialog.onClose} />
      </Dialog>
    );
  }
  return (
    <RequestDialog form={form} subject="leave">
      <Loaded query={types}>
        {() => (
          <>
            <SelectField
              form={form}
              name="leaveTypeId"
              label={text.type}
              options={open.map(asOption)}
              hint={balance ? describeBalance(balance) : type && describeQuota(type.quota)}
              onChanged={() => setHalfDays([])}
            />
            <DateRangeFields form={form} onChanged={() => setHalfDays([])} />
            {dates && <Cost dates={dates} refusal={form.failure?.message} />}
            {dates && type?.allowsHalfDays && (
              <HalfDaysInput {...dates} value={dates.halfDays} onChange={setHalfDays} />
            )}
            <TextField form={form} name="reason" label={commonText.reason} optional />
            <FileField
              form={form}
              name="attachmentId"
              label={text.attachment}
              optional={dialog.forSomeone || !type?.needsAttachment}
            />
          </>
        )}
      </Loaded>
    </RequestDialog>
  );
}

const asOption = ({ id, name }: LeaveType) => ({ value: id, label: name });
