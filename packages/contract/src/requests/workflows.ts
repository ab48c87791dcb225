import { approverRoles, approverTypes } from '@cloud-hr/rules/workflow';
import { z } from 'zod';
import { field, noInput, operation, saying, shown } from '../core';
import { AssignedStep, requestSubjects } from './request';

export const MAX_STEPS = 8;

const Step = z.object({ approverType: z.enum(approverTypes), role: field.optional(z.enum(approverRoles)) });

const Steps = z
  .array(
    Step.refine(
      ({ approverType, role }) => (approverType === 'role') === (role !== null),
      saying(
        { id: 'Isi peran hanya untuk tahap menurut peran.', en: 'Name a role for a step by role, and for no other.' },
        'role',
      ),
    ),
  )
  .max(MAX_STEPS);

export const Workflow = z.object({
  subject: z.enum(requestSubjects),
  /** In order. With none, a request is approved as it is sent. */
  steps: z.array(Step),
  /** Zero while the company has the default. */
  revision: z.int(),
});
export type Workflow = z.infer<typeof Workflow>;

export const workflowOperations = {
  listWorkflows: operation({
    route: 'GET /workflows',
    summary: { id: 'Daftar alur persetujuan', en: "List each subject's approval workflow" },
    access: 'requests.manage',
    input: noInput,
    output: z.array(Workflow),
  }),
  saveWorkflow: operation({
    route: 'PUT /workflows/{subject}',
    summary: { id: 'Ubah alur persetujuan', en: 'Set an approval workflow' },
    access: 'requests.manage',
    input: z.object({ subject: z.enum(requestSubjects), steps: Steps, revision: field.revision }),
    output: shown.nothing,
  }),
  previewWorkflow: operation({
    route: 'POST /workflow-previews',
    summary: { id: 'Pratinjau alur persetujuan', en: 'See who would decide these steps for an employee' },
    access: 'requests.manage',
    audited: false,
    input: z.object({ employeeId: field.id, steps: Steps }),
    output: z.array(AssignedStep),
  }),
};
