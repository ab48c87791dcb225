import { describeStep, requestSubjectLabels, type RequestSubject } from '@cloud-hr/contract/requests';
import { joinWordings } from '@cloud-hr/rules/text';
import { useState } from 'react';
import { api, useRead } from '#data';
import { Card, Chip, ListRow, Loaded, Notice, Screen } from '#ui';
import { subjectIcons } from '../looks';
import { text } from './text';
import { WorkflowDialog } from './WorkflowDialog';

export function WorkflowsScreen() {
  const workflows = useRead(api.requests.listWorkflows, {});
  const [editing, setEditing] = useState<RequestSubject>();
  const edited = workflows.data?.find(({ subject }) => subject === editing);
  return (
    <Screen narrow back="/settings" title={text.workflows}>
      <Card gap={2}>
        <Loaded query={workflows}>
          {(all) =>
            all.map(({ subject, steps, revision }) => (
              <ListRow
                key={subject}
                icon={subjectIcons[subject]}
                title={requestSubjectLabels[subject]}
                detail={steps.length > 0 ? joinWordings(steps.map(describeStep), ' → ') : text.noApproval}
                aside={revision === 0 && <Chip label={text.default} />}
                onPress={() => setEditing(subject)}
              />
            ))
          }
        </Loaded>
      </Card>
      <Notice>{text.escalation}</Notice>
      {edited && <WorkflowDialog workflow={edited} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
