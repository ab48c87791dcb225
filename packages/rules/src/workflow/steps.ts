export const approverTypes = ['directManager', 'unitHead', 'role'] as const;
export type ApproverType = (typeof approverTypes)[number];

export const approverRoles = ['hrAdmin', 'payrollAdmin', 'manager'] as const;
export type ApproverRole = (typeof approverRoles)[number];

/** One step of a company's workflow. */
export interface WorkflowStep {
  approverType: ApproverType;
  /** Set when the type is `role`. */
  role: ApproverRole | null;
}

/** A step as it is copied onto a request, so that later changes to the workflow or the organization leave it alone. */
export interface RequestStep {
  /** `consent` is the employee's own answer to something that was ordered for them. */
  approverType: ApproverType | 'consent';
  role: ApproverRole | null;
  /** Null for a role, and where nobody held the post. */
  approverId: string | null;
}

/** Who stands above the person that a request is for. All ids are employees'. */
export interface ReportingLine {
  managerId: string | null;
  /** The head of their own unit, then of each unit above it. */
  unitHeadIds: readonly (string | null)[];
}

export function copySteps(workflow: readonly WorkflowStep[], line: ReportingLine): RequestStep[] {
  return workflow.map(({ approverType, role }) => ({ approverType, role, approverId: holderOf(approverType, line) }));
}

/** A unit with no head of its own is headed from above. */
function holderOf(approverType: ApproverType, { managerId, unitHeadIds }: ReportingLine): string | null {
  if (approverType === 'directManager') return managerId;
  return approverType === 'unitHead' ? (unitHeadIds.find((id) => id !== null) ?? null) : null;
}

/** An order starts with the employee's consent, and stands as the approval of whoever gave it. */
export function stepsOfOrder(
  steps: readonly RequestStep[],
  employeeId: string,
  orderer: { employeeId: string | null; roles: readonly string[] },
): RequestStep[] {
  const isOrderers = ({ approverId, role }: RequestStep) =>
    role
      ? role !== 'manager' && orderer.roles.includes(role)
      : approverId !== null && approverId === orderer.employeeId;
  return [
    { approverType: 'consent', role: null, approverId: employeeId },
    ...steps.filter((step) => !isOrderers(step)),
  ];
}

export type Decision = 'approve' | 'reject';

/** One step for each approval; a rejection ends it. Steps count from zero. */
export function afterDecision(
  { currentStep, steps }: { currentStep: number; steps: readonly RequestStep[] },
  decision: Decision,
): { status: 'pending' | 'approved' | 'rejected'; currentStep: number } {
  if (decision === 'reject') return { status: 'rejected', currentStep };
  return { status: currentStep + 1 < steps.length ? 'pending' : 'approved', currentStep: currentStep + 1 };
}
