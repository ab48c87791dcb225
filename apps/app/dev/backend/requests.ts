import { contract as api } from '@cloud-hr/contract';
import { refusals } from '@cloud-hr/contract/core';
import type { RequestAction, RequestDetail } from '@cloud-hr/contract/requests';
import { afterDecision, copySteps, stepAssigner, type RequestStep } from '@cloud-hr/rules/workflow';
import { on, wholePage, type Handler, type Visit } from './handler';
import { leaveHandlers } from './leave';
import { colleagues, newId, type Colleague } from './people';
import { tripAndOvertimeHandlers } from './tripsAndOvertime';

type Content = Pick<RequestDetail, 'subject' | 'title' | 'reason' | 'from' | 'to'>;
type Form = { draftId: string | null; asDraft: boolean };

interface Kept
  extends Content, Pick<RequestDetail, 'id' | 'status' | 'payload' | 'currentStep' | 'history' | 'createdAt'> {
  employee: Colleague;
  steps: RequestStep[];
}

export interface Desk {
  all(): Kept[];
  find(id: string): Kept;
  file(form: Form, content: Content, visit: Visit): Kept;
}

const directory = {
  members: colleagues.map(({ id, fullName, roles }) => ({ userId: id, employeeId: id, name: fullName, roles })),
  delegations: [],
};

function describe(request: Kept, { me }: Visit): RequestDetail {
  const { employee, status, currentStep } = request;
  const parties = { requesterId: employee.id, employeeId: employee.id };
  const steps = request.steps.map((step) => ({ ...step, ...stepAssigner(directory)(step, parties) }));
  return {
    ...request,
    steps,
    stepCount: steps.length,
    requesterName: employee.fullName,
    updatedAt: request.history.at(-1)?.at ?? request.createdAt,
    awaitsConsent: false,
    attachments: [],
    canDecide: status === 'pending' && Boolean(steps[currentStep]?.deciders.some(({ userId }) => userId === me.id)),
    canCancel: status === 'pending' && employee === me,
    canReverse: false,
  };
}

function entry(action: RequestAction, { me, now }: Visit, step: number | null = null, comment: string | null = null) {
  return { action, step, comment, actorId: me.id, actorName: me.fullName, at: now, onBehalfOf: null, escalation: null };
}

export function requestHandlers(): Handler[] {
  const kept = new Map<string, Kept>();
  const desk: Desk = {
    all: () => [...kept.values()],
    find(id) {
      const request = kept.get(id);
      if (!request) throw refusals.notFound();
      return request;
    },
    file({ draftId, asDraft, ...payload }, content, visit) {
      const request: Kept = {
        ...content,
        id: draftId ?? newId(),
        status: asDraft ? 'draft' : 'pending',
        employee: visit.me,
        payload,
        steps: copySteps([{ approverType: 'directManager', role: null }], { ...visit.me, unitHeadIds: [] }),
        currentStep: 0,
        history: [entry('submitted', visit)],
        createdAt: visit.now,
      };
      kept.set(request.id, request);
      return request;
    },
  };

  return [
    ...leaveHandlers(desk),
    ...tripAndOvertimeHandlers(desk),
    on(api.requests.list, ({ employeeId, subject, status }, visit) => {
      const isWanted = (request: Kept) =>
        (request.employee === visit.me || (request.employee.managerId === visit.me.id && request.status !== 'draft')) &&
        request.employee.id === (employeeId ?? request.employee.id) &&
        request.subject === (subject ?? request.subject) &&
        request.status === (status ?? request.status);
      return wholePage(
        desk
          .all()
          .filter(isWanted)
          .reverse()
          .map((request) => describe(request, visit)),
      );
    }),
    on(api.requests.get, ({ id }, visit) => describe(desk.find(id), visit)),
    on(api.requests.inbox, (_, visit) =>
      wholePage(
        desk
          .all()
          .map((request) => ({ ...describe(request, visit), onBehalfOf: null }))
          .filter(({ canDecide }) => canDecide),
      ),
    ),
    on(api.requests.act, ({ ids, action, comment }, visit) =>
      ids.map(desk.find).map((request) => {
        request.history.push(
          entry(action === 'approve' ? 'approved' : 'rejected', visit, request.currentStep, comment),
        );
        return Object.assign(request, afterDecision(request, action));
      }),
    ),
    on(api.requests.cancel, ({ id }, visit) => {
      const request = desk.find(id);
      kept.set(id, { ...request, status: 'cancelled', history: [...request.history, entry('cancelled', visit)] });
    }),
    on(api.requests.deleteDraft, ({ id }) => void kept.delete(id)),
    on(api.requests.listDelegations, () => []),
  ];
}
