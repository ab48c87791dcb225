import { movements, type Movement, type NewMovement } from '@cloud-hr/contract/movements';
import { checkVisible, seesPersonal } from '#modules/employees';
import { findRequest, needsApproval } from '#modules/requests';
import { can, findOne, implement, type Scope } from '#pipeline';
import { historyOf, type Entry } from './history';
import type { Summary } from './tables';

/** A note can name an amount or a misdeed, so only admins read it. */
function forReader(scope: Scope, employeeId: string, { title, effectiveDate, changes, note }: Summary): Summary {
  return {
    title,
    effectiveDate,
    changes: changes.filter(({ needs }) => !needs || seesPersonal(scope, employeeId)),
    note: can(scope, 'pay.read') ? note : null,
  };
}

function toMovement(scope: Scope, entry: Entry): Movement {
  const { id, type, employeeId, toPositionId, otherCompanyId, isUpcoming } = entry;
  return {
    ...forReader(scope, employeeId, entry),
    id,
    type,
    isUpcoming,
    toPositionId,
    fromPositionId: entry.before.positionId ?? null,
    fromCompanyId: otherCompanyId && (type === 'hire' ? otherCompanyId : scope.companyId),
    toCompanyId: otherCompanyId && (type === 'hire' ? scope.companyId : otherCompanyId),
    newSalary: seesPersonal(scope, employeeId) ? entry.newSalary : undefined,
    requestId: can(scope, 'pay.read') ? entry.requestId : null,
  };
}

/** To a manager, a movement that changed only pay never happened. */
function showsAnything(scope: Scope, entry: Entry): boolean {
  return (
    seesPersonal(scope, entry.employeeId) || entry.leavingReason !== null || entry.changes.some(({ needs }) => !needs)
  );
}

const submitted = ({ db }: Scope) =>
  db
    .selectFrom('movementProposals as proposals')
    .innerJoin('requests', 'requests.id', 'proposals.requestId')
    .select(['proposals.id', 'proposals.employeeId', 'summary', 'requests.id as requestId'])
    .$narrowType<{ summary: Summary }>();

async function pendingFor(scope: Scope, employeeId: string) {
  const rows = await submitted(scope)
    .where('proposals.employeeId', '=', employeeId)
    .where('status', '=', 'pending')
    .orderBy('sequence')
    .execute();
  return rows.map(({ summary, ...ids }) => ({ ...ids, ...summary }));
}

function draftsFor({ db }: Scope, employeeId: string) {
  return db
    .selectFrom('movementProposals')
    .select(['id', 'revision', 'proposedBy', 'details as movement'])
    .where('employeeId', '=', employeeId)
    .where('requestId', 'is', null)
    .orderBy('id')
    .$narrowType<{ movement: NewMovement }>()
    .execute();
}

export const readingHandlers = implement(movements, {
  async list(scope, { employeeId }) {
    await checkVisible(scope, 'job', [employeeId]);
    const history = (await historyOf(scope, employeeId)).filter((entry) => showsAnything(scope, entry));
    const isAdmin = can(scope, 'pay.read');
    return {
      movements: history.map((entry) => toMovement(scope, entry)).reverse(),
      pending: isAdmin ? await pendingFor(scope, employeeId) : [],
      drafts: isAdmin && can(scope, 'employees.manage') ? await draftsFor(scope, employeeId) : [],
      needsApproval: await needsApproval(scope, 'movement'),
    };
  },

  async getProposal(scope, { requestId }) {
    await findRequest(scope, requestId);
    const { employeeId, summary } = await findOne(submitted(scope).where('requests.id', '=', requestId));
    const shown = forReader(scope, employeeId, summary);
    return { ...shown, hidesSomething: shown.changes.length < summary.changes.length };
  },
});
