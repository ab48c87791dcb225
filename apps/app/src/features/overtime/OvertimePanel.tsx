import { api, useRead } from '#data';
import { Loaded } from '#ui';
import { Assessment } from './Assessment';

export function OvertimePanel({ requestId: id }: { requestId: string }) {
  return (
    <Loaded query={useRead(api.overtime.get, { id })}>
      {({ minutes, ...assessment }) => <Assessment {...assessment} />}
    </Loaded>
  );
}
