import { z } from 'zod';
import { field, noInput, operation, shown } from '../core';

export const OrgUnit = z.object({
  id: shown.id,
  parentId: shown.id.nullable(),
  name: z.string(),
  headEmployeeId: shown.id.nullable(),
  revision: z.int(),
});
export type OrgUnit = z.infer<typeof OrgUnit>;

export const unitOperations = {
  listUnits: operation({
    route: 'GET /org-units',
    summary: { id: 'Daftar unit', en: 'List units' },
    access: 'company.read',
    input: noInput,
    output: z.array(OrgUnit),
  }),
  createUnit: operation({
    route: 'POST /org-units',
    summary: { id: 'Tambah unit', en: 'Add a unit' },
    access: 'organization.manage',
    input: z.object({ name: field.name, parentId: field.optional(field.id), headEmployeeId: field.optional(field.id) }),
    output: shown.created,
  }),
};
