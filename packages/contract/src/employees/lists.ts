import { z } from 'zod';
import { field, operation, pageOf, paging, shown, sorting } from '../core';
import { Person, workerTypes } from './person';

export const employeeStatuses = ['active', 'inactive'] as const;

export const EmployeeRow = Person.extend({
  workerType: z.enum(workerTypes),
  status: z.enum(employeeStatuses),
  joinDate: shown.date,
});
export type EmployeeRow = z.infer<typeof EmployeeRow>;

export const listOperations = {
  list: operation({
    route: 'GET /employees',
    summary: { id: 'Daftar karyawan', en: 'List the employees that the caller may see' },
    access: 'employees.read',
    input: z.object({
      search: field.search,
      status: z.enum(employeeStatuses).optional(),
      orgUnitId: field.id.optional(),
      ...sorting(['fullName', 'number', 'joinDate']),
      ...paging,
    }),
    output: pageOf(EmployeeRow),
  }),
  search: operation({
    route: 'GET /people',
    summary: { id: 'Cari rekan kerja', en: 'Find current colleagues by name or number, or anyone by id' },
    access: 'company.read',
    input: z.object({
      search: field.search,
      ids: z.array(field.id).max(100).optional(),
      /** Keeps to the people whose job the caller may see: for a manager, their own team. */
      managed: z.boolean().default(false),
    }),
    output: z.array(Person),
  }),
};
