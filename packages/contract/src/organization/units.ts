import { plural, type Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { byId, field, noInput, operation, refusal, shown } from '../core';

export const OrgUnit = z.object({
  id: shown.id,
  parentId: shown.id.nullable(),
  name: z.string(),
  headEmployeeId: shown.id.nullable(),
  revision: z.int(),
});
export type OrgUnit = z.infer<typeof OrgUnit>;

export const unitLabels = {
  name: { id: 'Nama unit', en: 'Unit name' },
  parentName: { id: 'Di bawah', en: 'Under' },
  headName: { id: 'Kepala unit', en: 'Unit head' },
} satisfies Texts;

const UnitDetails = z.object({
  name: field.name,
  parentId: field.optional(field.id),
  headEmployeeId: field.optional(field.id),
});

export const unitRefusals = {
  unitNameTaken: refusal(
    'organization.unitNameTaken',
    {
      id: 'Sudah ada unit dengan nama itu di tempat yang sama.',
      en: 'A unit with that name is already in that place.',
    },
    { status: 409, field: 'name' },
  ),
  underItself: refusal(
    'organization.underItself',
    {
      id: 'Unit tidak dapat dipindahkan ke bawah dirinya atau subunitnya.',
      en: 'A unit cannot go under itself or one of its own sub-units.',
    },
    { field: 'parentId' },
  ),
  headHasLeft: refusal(
    'organization.headHasLeft',
    { id: 'Karyawan ini sudah keluar. Pilih orang lain.', en: 'This employee has left. Choose someone else.' },
    { field: 'headEmployeeId' },
  ),
  unitHasUnits: refusal(
    'organization.unitHasUnits',
    ({ units }: { units: number }) => ({
      id: `Unit ini masih punya ${units} subunit. Pindahkan atau hapus dulu.`,
      en: `This unit still has ${plural(units, 'sub-unit')}. Only an empty unit can be deleted.`,
    }),
    { status: 409 },
  ),
  unitHasEmployees: refusal(
    'organization.unitHasEmployees',
    ({ employees }: { employees: number }) => ({
      id: `Ada ${employees} karyawan yang sedang atau akan bekerja di unit ini. Pindahkan mereka dulu.`,
      en: `This unit has or will have ${plural(employees, 'employee')}. Move them first.`,
    }),
    { status: 409 },
  ),
};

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
    input: UnitDetails,
    output: shown.created,
  }),
  /** Takes effect today. Earlier days keep the unit as it was. */
  updateUnit: operation({
    route: 'PUT /org-units/{id}',
    summary: { id: 'Ubah atau pindahkan unit', en: 'Edit or move a unit' },
    access: 'organization.manage',
    input: UnitDetails.extend({ id: field.id, revision: field.revision }),
    output: shown.nothing,
  }),
  deleteUnit: operation({
    route: 'DELETE /org-units/{id}',
    summary: { id: 'Hapus unit', en: 'Delete an empty unit' },
    access: 'organization.manage',
    input: byId,
    output: shown.nothing,
  }),
};
