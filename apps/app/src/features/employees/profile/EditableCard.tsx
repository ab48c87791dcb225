import type { Endpoint, Permission } from '@cloud-hr/contract/core';
import type { Employee, PrivateDetails } from '@cloud-hr/contract/employees';
import type { Wording } from '@cloud-hr/rules/text';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useCompany, useOperationForm, type api } from '#data';
import { Card, commonText, editAction, FormDialog } from '#ui';
import type { FieldGroup } from '../form/EmployeeForm';

/** For the tabs that a manager does not get. */
export interface PrivateTab {
  employee: Employee;
  details: PrivateDetails;
}

interface Part {
  title: Wording;
  employee: Employee;
  /** Saves some of the fields that `employees.create` takes. */
  operation: Endpoint<Permission>;
  Fields: ComponentType<FieldGroup & { employee: Employee }>;
}

export function EditDialog({ title, employee, operation, Fields, onClose }: Part & { onClose(): void }) {
  const form = useOperationForm(operation as typeof api.employees.create, {
    values: { ...employee, ...employee.details },
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={title} onClose={onClose}>
      <Fields form={form} employee={employee} />
    </FormDialog>
  );
}

/** One part of the record, with Edit for those who may call its operation. */
export function EditableCard({ subtitle, children, ...part }: Part & { subtitle?: Wording; children: ReactNode }) {
  const canEdit = useCompany().can(part.operation.access);
  const [isEditing, setEditing] = useState(false);
  return (
    <Card title={part.title} subtitle={subtitle} action={canEdit && editAction(() => setEditing(true))}>
      {children}
      {isEditing && <EditDialog {...part} onClose={() => setEditing(false)} />}
    </Card>
  );
}
