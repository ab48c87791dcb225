import type { Reminder } from '@cloud-hr/contract/employees';

export const linkTo = ({ kind, employee }: Reminder): string =>
  `/employees/${employee.id}?tab=${kind === 'document' ? 'documents' : 'job'}`;
