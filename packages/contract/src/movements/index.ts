import { z } from 'zod';
import { area, field, operation, shown } from '../core';
import { exitReasons, workerTypes } from '../employees';

export const movementTypes = [
  'hire',
  'transfer',
  'promotion',
  'demotion',
  'mutation',
  'salaryChange',
  'termination',
] as const;
export type MovementType = (typeof movementTypes)[number];

export const movements = area('movements', {
  record: operation({
    route: 'POST /employees/{employeeId}/movements',
    summary: { id: 'Catat pergerakan karyawan', en: 'Record a movement' },
    access: 'employees.manage',
    input: z.object({
      employeeId: field.id,
      type: z.enum(movementTypes).exclude(['hire']),
      /** For a termination, the last day of employment. */
      effectiveDate: field.date,
      toPositionId: field.optional(field.id),
      toManagerId: field.optional(field.id),
      toLocationId: field.optional(field.id),
      toWorkerType: field.optional(z.enum(workerTypes)),
      newSalary: field.optional(field.rupiah),
      leavingReason: field.optional(z.enum(exitReasons).exclude(['groupTransfer'])),
    }),
    output: shown.created,
  }),
});
