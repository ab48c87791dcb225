import type { Employee } from '@cloud-hr/contract/employees';
import { joinWordings } from '@cloud-hr/rules/text';
import Pencil from 'lucide-react-native/icons/pencil';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { api, useAction, useCompany } from '#data';
import { commonText, deleteAction, goBack, Row, Screen, Stack, Tabs, useIsVeryWide, useTabs } from '#ui';
import { DocumentsTab } from '../documents/DocumentsTab';
import { ContactFields } from '../form/ContactFields';
import { HistoryTab } from '../history/HistoryTab';
import { useMovementActions } from '../history/useMovementActions';
import { employmentOn } from '../standing';
import { Warnings } from '../Warnings';
import { AtAGlance } from './AtAGlance';
import { BankTab } from './BankTab';
import { EditDialog } from './EditableCard';
import { JobTab } from './JobTab';
import { PayTab } from './PayTab';
import { PersonalTab } from './PersonalTab';
import { TaxTab } from './TaxTab';
import { text } from './text';

const managersTabs = { ...text.tabs, personal: false, pay: false, bank: false, tax: false, documents: false } as const;

export function Profile({ employee, back }: { employee: Employee; back?: string }) {
  const { id, fullName, details } = employee;
  const { can, today, employeeId } = useCompany();
  const tabs = useTabs<keyof typeof text.tabs>(details ? text.tabs : managersTabs);
  const tab = tabs.current;
  const moves = useMovementActions(employee);
  const [isEditingContact, setEditingContact] = useState(false);
  const remove = useAction(api.employees.delete, { done: commonText.deleted, onDone: () => goBack('/employees') });
  const hasSideColumn = useIsVeryWide();
  const isOwn = id === employeeId;
  const editContact = { label: text.editContact, icon: Pencil, onPress: () => setEditingContact(true) };

  return (
    <Screen
      title={fullName}
      subtitle={joinWordings([employee.number, employee.positionTitle, employee.orgUnitName])}
      avatar={fullName}
      back={back}
      status={employmentOn(today, employee)}
      action={isOwn ? tab === 'personal' && editContact : moves.main}
      more={[
        isOwn && moves.main,
        ...moves.further,
        can('audit.read') && { label: text.auditLog, icon: ScrollText, href: `/settings/audit-log?employeeId=${id}` },
        can('employees.manage') &&
          deleteAction(fullName, text.deleteEffect, (question) => remove.run({ id }, question)),
      ]}
    >
      <Tabs {...tabs} />
      <Row gap={4} align="flex-start">
        <Stack grow>
          {(tab === 'personal' || tab === 'job') && <Warnings warnings={employee.warnings} />}
          {tab === 'personal' && details && <PersonalTab employee={employee} details={details} />}
          {tab === 'job' && <JobTab employee={employee}>{!hasSideColumn && <AtAGlance employee={employee} />}</JobTab>}
          {tab === 'pay' && details && (
            <PayTab employee={employee} details={details} onChangeSalary={moves.changeSalary} />
          )}
          {tab === 'bank' && details && <BankTab employee={employee} details={details} />}
          {tab === 'tax' && details && <TaxTab employee={employee} details={details} />}
          {tab === 'documents' && <DocumentsTab employeeId={id} />}
          {tab === 'history' && <HistoryTab employee={employee} />}
        </Stack>
        {hasSideColumn && (
          <Stack style={{ width: 264 }}>
            <AtAGlance employee={employee} />
          </Stack>
        )}
      </Row>
      {moves.dialog}
      {isEditingContact && (
        <EditDialog
          title={text.contact}
          employee={employee}
          operation={api.employees.updateOwnContact}
          Fields={ContactFields}
          onClose={() => setEditingContact(false)}
        />
      )}
    </Screen>
  );
}
