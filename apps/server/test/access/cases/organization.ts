import { members, type World } from '../world';

export default async ({ company, otherManager }: World) => {
  const position = { title: 'Teknisi', grade: 4, orgUnitId: company.unitId };
  const vacant = await company.admin.organization.createPosition({ ...position, title: 'Mandor' });
  const unit = { name: 'Gudang', parentId: company.unitId, headEmployeeId: otherManager.id };
  const empty = await company.admin.organization.createUnit({ name: 'Riset' });
  return {
    listUnits: { allowed: members },
    createUnit: { allowed: ['hrAdmin'], input: unit },
    updateUnit: { allowed: ['hrAdmin'], input: { ...unit, ...empty, revision: 0 } },
    deleteUnit: { allowed: ['hrAdmin'], input: empty },
    getChart: { allowed: members },
    listUnitMembers: { allowed: members, input: { id: company.unitId }, sees: members },
    listPositions: { allowed: members },
    createPosition: { allowed: ['hrAdmin'], input: position },
    updatePosition: { allowed: ['hrAdmin'], input: { ...position, ...vacant, revision: 0 } },
    deletePosition: { allowed: ['hrAdmin'], input: vacant },
  };
};
