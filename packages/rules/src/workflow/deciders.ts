import { groupBy, remembering } from '../lists';
import type { ApproverRole, RequestStep } from './steps';

/** Someone who can sign in to the company today. */
export interface Member {
  userId: string;
  employeeId: string | null;
  name: string;
  /** As granted. Having reports does not put someone in the `manager` role here. */
  roles: readonly string[];
}

/** In force today. */
export interface Delegation {
  fromUserId: string;
  toUserId: string;
}

export interface Directory {
  members: readonly Member[];
  delegations: readonly Delegation[];
}

/** Those whose request it is: who sent it, and whom it is about. */
export interface Parties {
  requesterId: string | null;
  employeeId: string | null;
}

export interface Decider extends Member {
  /** The name of the approver who delegated to them. */
  onBehalfOf: string | null;
}

/**
 * Why a step is not with the approver that it names: nobody holds the post or they have gone, it is their own request,
 * or there is nobody but the requester to turn to.
 */
export const escalations = ['noApprover', 'ownRequest', 'soleAdmin'] as const;
export type Escalation = (typeof escalations)[number];

export interface Assignment {
  deciders: Decider[];
  escalation: Escalation | null;
}

export type StepAssigner = (step: RequestStep, parties: Parties) => Assignment;

/** Who may decide a step today. The inbox, the decision, notifications and the preview all ask this. */
export function stepAssigner(directory: Directory): StepAssigner {
  const { members } = directory;
  const holders = remembering((role: ApproverRole) => members.filter(({ roles }) => roles.includes(role)));
  const byEmployee = groupBy(members, ({ employeeId }) => employeeId);
  return (step, parties) => {
    const named = step.role ? holders(step.role) : step.approverId && byEmployee.get(step.approverId);
    return assignAmong(step, parties, { named: named || [], holders, directory });
  };
}

interface Candidates {
  named: Member[];
  holders(role: ApproverRole): Member[];
  directory: Directory;
}

function assignAmong(step: RequestStep, parties: Parties, { named, holders, directory }: Candidates): Assignment {
  const isOutsider = (member: Member) =>
    member.userId !== parties.requesterId && !isEmployee(member, parties.employeeId);
  const withDelegates = (approvers: Member[]) =>
    [...approvers.map(inPerson), ...delegatesOf(approvers, directory)].filter(isOutsider);

  if (step.approverType === 'consent' && named.length > 0) return { deciders: named.map(inPerson), escalation: null };
  if (named.some(isOutsider)) return { deciders: withDelegates(named.filter(isOutsider)), escalation: null };

  const hrAdmins = holders('hrAdmin');
  const admins = [hrAdmins, holders('payrollAdmin')].find((group) => group.some(isOutsider));
  if (!admins) {
    // Of two admins, the one who proposed a raise decides it rather than the one who would get it.
    const proposers = hrAdmins.filter((admin) => !isEmployee(admin, parties.employeeId));
    return { deciders: (proposers.length > 0 ? proposers : hrAdmins).map(inPerson), escalation: 'soleAdmin' };
  }
  return {
    deciders: withDelegates(admins.filter(isOutsider)),
    escalation: named.length > 0 ? 'ownRequest' : 'noApprover',
  };
}

const isEmployee = (member: Member, employeeId: string | null) =>
  employeeId !== null && member.employeeId === employeeId;

const inPerson = (member: Member): Decider => ({ ...member, onBehalfOf: null });

/** One hop only: a delegate cannot pass the work on. */
function delegatesOf(approvers: readonly Member[], { members, delegations }: Directory): Decider[] {
  return delegations.flatMap(({ fromUserId, toUserId }) => {
    const approver = approvers.find(({ userId }) => userId === fromUserId);
    const delegate = approver && members.find(({ userId }) => userId === toUserId);
    return delegate && !approvers.includes(delegate) ? [{ ...delegate, onBehalfOf: approver.name }] : [];
  });
}
