import type { ProblemCount, RunNotice } from '@cloud-hr/contract/payroll';
import { joinWordings } from '@cloud-hr/rules/text';
import { Notice, type Action } from '#ui';
import { text } from './text';

interface RunWarningsProps {
  notices: RunNotice[];
  problems: ProblemCount[];
  action?: Action;
}

/** For whoever locks or approves, as the tab that lists them need not have been opened. */
export function RunWarnings({ notices, problems, action }: RunWarningsProps) {
  const warnings = [
    ...notices.filter(({ severity }) => severity === 'warning').map(({ message }) => message),
    ...problems.map(({ title, count }) => joinWordings([title, `(${count})`], ' ')),
  ].map((warning) => joinWordings(['•', warning], ' '));
  if (warnings.length === 0) return null;
  return (
    <Notice tone="warning" title={text.warnings} otherAction={action}>
      {joinWordings(warnings, '\n')}
    </Notice>
  );
}
