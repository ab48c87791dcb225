import { contract, type Contract } from '@cloud-hr/contract';
import type { AuditTopic } from '@cloud-hr/contract/audit';
import type { Operation, Permission } from '@cloud-hr/contract/core';
import { keysOf } from '@cloud-hr/rules/lists';
import { can, type Scope } from '#pipeline';

/** Without `needs`, a reader sees none of an area's entries: that someone has a loan is private, whatever its size. */
const areas: Record<keyof Contract, { topic: AuditTopic; needs?: Permission }> = {
  announcements: { topic: 'company', needs: 'company.manage' },
  appraisal: { topic: 'talent', needs: 'talent.manage' },
  attendance: { topic: 'attendance' },
  audit: { topic: 'data' },
  auth: { topic: 'company' },
  calendar: { topic: 'calendar' },
  closing: { topic: 'pay', needs: 'payroll.read' },
  companies: { topic: 'company' },
  compensation: { topic: 'pay', needs: 'pay.read' },
  development: { topic: 'talent', needs: 'talent.manage' },
  employees: { topic: 'people' },
  files: { topic: 'data' },
  imports: { topic: 'data' },
  integrations: { topic: 'data', needs: 'integrations.manage' },
  law: { topic: 'pay' },
  leave: { topic: 'requests' },
  loans: { topic: 'pay', needs: 'payroll.read' },
  movements: { topic: 'people' },
  notifications: { topic: 'company' },
  organization: { topic: 'people' },
  overtime: { topic: 'requests' },
  payroll: { topic: 'pay', needs: 'payroll.read' },
  push: { topic: 'company' },
  reports: { topic: 'data' },
  requests: { topic: 'requests' },
  tax: { topic: 'pay', needs: 'payroll.read' },
  trips: { topic: 'requests' },
};

/** The operations whose entries the actor may read. */
export function readableOperations(scope: Scope, only?: AuditTopic): Operation[] {
  return keysOf(areas)
    .filter((area) => {
      const { topic, needs } = areas[area];
      return (!only || topic === only) && (!needs || can(scope, needs));
    })
    .flatMap((area) => Object.values<Operation>(contract[area]))
    .filter(({ access }) => !access.startsWith('payroll.') || can(scope, 'payroll.read'));
}
