import type { Recipient } from '@cloud-hr/contract/compensation';
import { componentKindLabels, componentSourceLabels } from '@cloud-hr/rules/compensation';
import { joinWordings } from '@cloud-hr/rules/text';
import { useLocalSearchParams } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { api, usePagedList, useRead } from '#data';
import { PeopleField, peopleText, personColumns, PositionField, UnitField, UnitFilter } from '#features/people';
import { commonText, DataList, editAction, Notice, optionsFrom, Screen, SelectField, useUrlParam } from '#ui';
import { ComponentDialog } from '../components/ComponentDialog';
import { text as componentText } from '../components/text';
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
  const [dialog, setDialog] = useState<{ kind: 'amount' | 'history' | 'component'; recipient?: Recipient }>();
  const { kind, recipient } = dialog ?? {};
  const close = () => setDialog(undefined);
  const title = component?.name ?? commonText.component;
  const dialogTitle = joinWordings([title, recipient?.employee.fullName]);

  return (
    <Screen
      fill
      title={title}
      subtitle={
        component && joinWordings([componentKindLabels[component.kind], componentSourceLabels[component.source]])
      }
      back="/payroll-setup"
      action={component && { label: text.setInBulk, icon: Users, onPress: () => setDialog({ kind: 'amount' }) }}
      more={[
        component && { label: componentText.edit, icon: Pencil, onPress: () => setDialog({ kind: 'component' }) },
        { label: commonText.importFromExcel, icon: FileUp, href: '/imports/pay' },
      ]}
    >
      {component?.recipients === 0 && <Notice>{text.nobodyHasIt}</Notice>}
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
        onOpen={(row) => setDialog({ kind: 'amount', recipient: row })}
        actions={(row) => [
          editAction(() => setDialog({ kind: 'amount', recipient: row })),
          { label: text.history, icon: History, onPress: () => setDialog({ kind: 'history', recipient: row }) },
        ]}
        empty={{ icon: Users, title: text.noPeople }}
      />
      {kind === 'history' && recipient && (
        <HistoryDialog
          title={dialogTitle}
          employeeId={recipient.employee.id}
          componentId={componentId}
          onChange={() => setDialog({ kind: 'amount', recipient })}
          onClose={close}
        />
      )}
      {kind === 'amount' && (
        <AmountDialog
          title={dialogTitle}
          components={components}
          componentId={componentId}
          employeeId={recipient?.employee.id}
          current={recipient?.current}
          audience={recipient ? undefined : audienceFields}
          onClose={close}
        />
      )}
      {kind === 'component' && <ComponentDialog component={component} onClose={close} />}
    </Screen>
  );
}
