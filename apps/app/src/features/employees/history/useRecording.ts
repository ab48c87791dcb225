import { api, useRead } from '#data';
import { showTab, useOverlays } from '#ui';
import { text } from './text';

/** What a movement's button says and does, which depends on whether the company has a workflow for movements. */
export function useRecording(employeeId: string, onClose: () => void) {
  const { toast } = useOverlays();
  const needsApproval = useRead(api.movements.list, { employeeId }).data?.needsApproval;

  function showHistory() {
    onClose();
    showTab('history');
  }

  return {
    submitLabel: needsApproval ? text.sendForApproval : text.record,
    needsApproval,
    showHistory,
    onDone({ requestId }: { requestId: string | null }) {
      showHistory();
      toast({ message: requestId ? text.sent : text.recorded });
    },
  };
}
