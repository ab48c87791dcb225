import type { Delegation } from '@cloud-hr/contract/requests';
import { api, useCompany, useOperationForm } from '#data';
import { PersonField } from '#features/people';
import { commonText, DateRangeFields, FormDialog, ListRow } from '#ui';
import { text as requestText } from '../text';
import { text } from './text';

export function DelegationDialog({ delegation, onClose }: { delegation?: Delegation; onClose(): void }) {
  const { can, today, employeeId } = useCompany();
  const form = useOperationForm(delegation ? api.requests.redateDelegation : api.requests.createDelegation, {
    values: delegation ?? { from: today, to: today },
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={delegation ? text.redate : text.delegate} onClose={onClose}>
      {delegation ? (
        <ListRow
          avatar={delegation.delegateName}
          title={delegation.delegateName}
          detail={requestText.standingInFor(delegation.approverName)}
        />
      ) : (
        <>
          {can('requests.manage') && (
            <PersonField form={form} name="approverId" label={text.approver} blank={text.myself} />
          )}
          <PersonField
            form={form}
            name="delegateId"
            label={text.standIn}
            hint={text.standInHint}
            except={form.watch('approverId') ?? employeeId}
          />
        </>
      )}
      <DateRangeFields form={form} />
    </FormDialog>
  );
}
