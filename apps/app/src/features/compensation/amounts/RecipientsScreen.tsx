import type { Recipient } from '@cloud-hr/contract/compensation';
import type { Person } from '@cloud-hr/contract/employees';
import { componentKindLabels, componentSourceLabels } from '@cloud-hr/rules/compensation';
import { joinWordings } from '@cloud-hr/rules/text';
import { useLocalSearchParams } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { api, usePagedList, useRead } from '#data';
import { PeopleField, peopleText, personColumns, PositionField, UnitField, UnitFilter } from '#features/people';
import { commonText, DataList, editAction, optionsFrom, Screen, SelectField, useUrlParam } from '#ui';
import { AmountDialog, type AmountForm } from './AmountDialog';
import { HistoryDialog } from './HistoryDialog';
import { text } from './text';

function audienceFields(form: AmountForm) {
  const audience = form.watch('audience');
  return (
    <>
      <SelectField
        form={form}
        name="audience"
        label={text.audience}
        hint={audience === 'people' ? undefined : text.audienceHint}
        options={optionsFrom(text.audiences)}
      />
      {audience === 'people' && <PeopleField form={form} name="employeeIds" label={text.people} />}
      {audience === 'unit' && <UnitField form={form} name="orgUnitId" label={peopleText.unit} />}
      {audience === 'position' && <PositionField form={form} name="positionId" label={peopleText.position} />}
    </>
  );
}

export function RecipientsScreen() {
  const componentId = useLocalSearchParams<{ id: string }>().id;
  const [orgUnitId, setUnit] = useUrlParam('unit');
  const components = useRead(api.compensation.listComponents, {}).data ?? [];
  const component = components.find(({ id }) => id === componentId);
  const recipients = usePagedList(api.compensation.listRecipients, { componentId, orgUnitId });
  const [dialog, setDialog] = useState<{ person?: Person; isHistory?: boolean }>();
  const { person, isHistory } = dialog ?? {};
  const close = () => setDialog(undefined);
  const title = component?.name ?? commonText.component;

  return (
    <Screen
      fill
      title={title}
      subtitle={
        component && joinWordings([componentKindLabels[component.kind], componentSourceLabels[component.source]])
      }
      back="/payroll-setup"
      action={component && { label: text.setInBulk, icon: Users, onPress: () => setDialog({}) }}
    >
      <DataList<Recipient>
        searchable
        title={title}
        source={recipients}
        filters={<UnitFilter value={orgUnitId} onChange={setUnit} />}
        isFiltered={orgUnitId !== undefined}
        columns={[
          ...personColumns((row: Recipient) => row.employee, 'fullName'),
          { title: peopleText.unit, value: ({ employee }) => employee.orgUnitName, width: 1.4, onPhone: 'hidden' },
          {
            title: text.from,
            value: ({ amount, current }) => (amount ? current?.from : null),
            kind: 'date',
            onPhone: 'hidden',
          },
          { title: text.next, value: ({ next }) => next && text.payFrom(next), width: 1.8 },
          {
            title: text.amount[component?.source === 'attendance' ? 'attendance' : 'fixed'],
            value: ({ amount }) => amount,
            detail: ({ current }) => (current?.rate ? text.pay(current) : null),
            kind: 'money',
            sort: 'amount',
            total: recipients.firstPage?.sum,
            width: 1.5,
            onPhone: 'aside',
          },
        ]}
        onOpen={({ employee }) => setDialog({ person: employee })}
        actions={({ employee }) => [
          editAction(() => setDialog({ person: employee })),
          { label: text.history, icon: History, onPress: () => setDialog({ person: employee, isHistory: true }) },
        ]}
        empty={{ icon: Users, title: text.noPeople }}
      />
      {person && isHistory && (
        <HistoryDialog
          title={person.fullName}
          employeeId={person.id}
          componentId={componentId}
          onChange={() => setDialog({ person })}
          onClose={close}
        />
      )}
      {dialog && !isHistory && (
        <AmountDialog
          title={person?.fullName ?? text.setInBulk}
          components={components}
          componentId={componentId}
          employeeId={person?.id}
          audience={person ? undefined : audienceFields}
          onClose={close}
        />
      )}
    </Screen>
  );
}
