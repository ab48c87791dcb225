import { employeeLabels } from '@cloud-hr/contract/employees';
import type { api, FormValues } from '#data';
import type { Form } from '#ui';

type EmployeeValues = FormValues<typeof api.employees.create>;

/** Adding an employee takes every field, and each edit a few of them, so all share their groups of fields. */
export type EmployeeForm = Form<EmployeeValues>;

export interface FieldGroup {
  form: EmployeeForm;
}

/** Binds a field by its name, with the label that the profile and the audit log give it. */
export function bind<Name extends keyof EmployeeValues & keyof typeof employeeLabels>(form: EmployeeForm, name: Name) {
  return { form, name, label: employeeLabels[name] };
}
