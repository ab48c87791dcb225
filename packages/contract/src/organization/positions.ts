import type { Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { byId, field, noInput, operation, shown } from '../core';

export const Position = z.object({
  id: shown.id,
  title: z.string(),
  grade: z.int(),
  orgUnitId: shown.id,
  orgUnitName: z.string(),
  /** How many hold it today. */
  headcount: z.int(),
  revision: z.int(),
});
export type Position = z.infer<typeof Position>;

export const positionLabels = {
  title: { id: 'Nama jabatan', en: 'Title' },
  grade: { id: 'Golongan', en: 'Grade' },
  orgUnitName: { id: 'Unit', en: 'Unit' },
} satisfies Texts;

const PositionDetails = z.object({ title: field.name, grade: z.int().min(1).max(99), orgUnitId: field.id });

export const positionOperations = {
  listPositions: operation({
    route: 'GET /positions',
    summary: { id: 'Daftar jabatan', en: 'List positions' },
    access: 'company.read',
    input: noInput,
    output: z.array(Position),
  }),
  createPosition: operation({
    route: 'POST /positions',
    summary: { id: 'Tambah jabatan', en: 'Add a position' },
    access: 'organization.manage',
    input: PositionDetails,
    output: shown.created,
  }),
  updatePosition: operation({
    route: 'PUT /positions/{id}',
    summary: { id: 'Ubah jabatan', en: 'Edit a position' },
    access: 'organization.manage',
    input: PositionDetails.extend({ id: field.id, revision: field.revision }),
    output: shown.nothing,
  }),
  deletePosition: operation({
    route: 'DELETE /positions/{id}',
    summary: { id: 'Hapus jabatan', en: 'Delete a position' },
    access: 'organization.manage',
    input: byId,
    output: shown.nothing,
  }),
};
