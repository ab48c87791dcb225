import { plural } from '@cloud-hr/rules/text';
import { refusal } from '../core';

export const positionRefusals = {
  titleTaken: refusal(
    'organization.titleTaken',
    { id: 'Unit ini sudah punya jabatan dengan nama itu.', en: 'This unit already has a position with that title.' },
    { status: 409, field: 'title' },
  ),
  positionHeld: refusal(
    'organization.positionHeld',
    ({ employees }: { employees: number }) => ({
      id: `Jabatan ini sedang atau akan dipegang ${employees} karyawan. Pindahkan mereka dulu.`,
      en: `This position is or will be held by ${plural(employees, 'employee')}. Move them first.`,
    }),
    { status: 409 },
  ),
  positionDeleted: refusal('organization.positionDeleted', {
    id: 'Jabatan itu sudah dihapus. Pilih jabatan lain.',
    en: 'That position has been deleted. Choose another.',
  }),
};
