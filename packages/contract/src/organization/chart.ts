import { z } from 'zod';
import { field, operation, pageOf, paging, shown } from '../core';
import { OrgUnit } from './units';

const Colleague = z.object({ id: shown.id, fullName: z.string(), positionTitle: z.string() });

export const ChartUnit = OrgUnit.extend({
  head: Colleague.nullable(),
  /** In the unit itself; `totalHeadcount` adds the units under it. */
  headcount: z.int(),
  totalHeadcount: z.int(),
});
export type ChartUnit = z.infer<typeof ChartUnit>;

const UnitMember = Colleague.extend({ managerName: z.string().nullable() });

/** Today unless stated. Another day shows people's past and planned moves, so it needs `pay.read`. */
const date = field.date.optional();

export const chartOperations = {
  getChart: operation({
    route: 'GET /org-chart',
    summary: { id: 'Lihat bagan organisasi', en: 'Read the org chart as of a day' },
    access: 'employees.read',
    input: z.object({ date }),
    output: z.array(ChartUnit),
  }),
  listUnitMembers: operation({
    route: 'GET /org-units/{id}/members',
    summary: { id: 'Daftar anggota unit', en: "List a unit's people as of a day" },
    access: 'employees.read',
    input: z.object({ id: field.id, date, ...paging }),
    output: pageOf(UnitMember),
  }),
};
