import type { Phrase } from '@cloud-hr/rules/text';
import { workerTypes, type WorkerType } from '@cloud-hr/rules/worker';
import { z } from 'zod';
import { shown } from '../core';

export { workerTypes, type WorkerType };

export const workerTypeLabels: Record<WorkerType, Phrase> = {
  permanent: { id: 'Tetap (PKWTT)', en: 'Permanent (PKWTT)' },
  contract: { id: 'Kontrak (PKWT)', en: 'Contract (PKWT)' },
  nonEmployee: { id: 'Bukan pegawai', en: 'Non-employee' },
};

/** What any colleague may know of an employee. Other areas name people with it. */
export const Person = z.object({
  id: shown.id,
  number: z.string(),
  fullName: z.string(),
  positionTitle: z.string(),
  orgUnitName: z.string(),
});
export type Person = z.infer<typeof Person>;
