import { members, type World } from '../world';

export default async ({ company }: World) => {
  const position = { title: 'Teknisi', grade: 4, orgUnitId: company.unitId };
  const vacant = await company.admin.organization.createPosition({ ...position, title: 'Mandor' });
  return {
    listUnits: { allowed: members },
    createUnit: { allowed: ['hrAdmin'], input: { name: 'Gudang', parentId: company.unitId } },
    listPositions: { allowed: members },
    createPosition: { allowed: ['hrAdmin'], input: position },
    updatePosition: { allowed: ['hrAdmin'], input: { ...position, ...vacant, revision: 0 } },
    deletePosition: { allowed: ['hrAdmin'], input: vacant },
  };
};
