import { z } from 'zod';
import { field, noInput, operation, shown } from '../core';

export const CompanySummary = z.object({
  id: shown.id,
  groupId: shown.id.nullable(),
  name: z.string(),
  npwp: z.string().nullable(),
  regionName: z.string(),
  locations: z.int(),
  headcount: z.int(),
  /** In this calendar month, as is `leavers`. */
  joiners: z.int(),
  leavers: z.int(),
});
export type CompanySummary = z.infer<typeof CompanySummary>;

export const groupOperations = {
  list: operation({
    route: 'GET /companies',
    summary: { id: 'Ringkasan perusahaan yang Anda kelola', en: 'List the companies in which you are an admin' },
    access: 'account',
    input: noInput,
    output: z.array(CompanySummary),
  }),
  joinGroup: operation({
    route: 'PUT /company/group',
    summary: { id: 'Gabung ke grup', en: "Join another company's group" },
    access: 'company.manage',
    /** The caller must be an HR Admin there too. */
    input: z.object({ sisterCompanyId: field.id }),
    output: shown.nothing,
  }),
  leaveGroup: operation({
    route: 'DELETE /company/group',
    summary: { id: 'Keluar dari grup', en: 'Leave the group' },
    access: 'company.manage',
    input: noInput,
    output: shown.nothing,
  }),
};
