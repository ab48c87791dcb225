import { z } from 'zod';
import { field, operation, pageOf, paging, shown, sorting } from '../core';
import { payBases } from './labels';
import { Person, workerTypes } from './person';

/** Inactive from the day after the last day. Someone who has yet to start is active. */
const employeeStatuses = ['active', 'inactive'] as const;

export const EmployeeRow = Person.extend({
  workerType: z.enum(workerTypes),
  status: z.enum(employeeStatuses),
  positionId: shown.id,
  orgUnitId: shown.id,
  grade: z.int(),
  managerId: shown.id.nullable(),
  managerName: z.string().nullable(),
  locationId: shown.id,
  locationName: z.string(),
  joinDate: shown.date,
  endDate: shown.date.nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  /** These three are left out for a caller who may not see pay. */
  baseSalary: shown.rupiah.optional(),
  payBasis: z.enum(payBases).optional(),
  nik: z.string().nullable().optional(),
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
      /** Includes the units under it. */
      orgUnitId: field.id.optional(),
      positionId: field.id.optional(),
      managerId: field.id.optional(),
      locationId: field.id.optional(),
      workerType: z.enum(workerTypes).optional(),
      /** Gives job, manager, pay and status as they stood on this day, and leaves out those who joined after it. */
      asOf: field.date.optional(),
      /** Edited since then, or reached by a movement that has taken effect since. */
      changedSince: field.instant.optional(),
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
      /** Keeps to the people whom the caller acts for: for a manager, their team and not themselves. */
      managed: z.boolean().default(false),
    }),
    output: z.array(Person),
  }),
};
