import type { ClockState } from '@cloud-hr/contract/attendance';
import { api, useAction } from '#data';
import { Button, Dialog } from '#ui';
import { PrivacyNotice } from './PrivacyNotice';
import { text } from './text';

export function PrivacyDialog({ state, onClose }: { state: ClockState; onClose(): void }) {
  const { run, busy } = useAction(api.attendance.answerNotice, { onDone: onClose });
  const { withdraw, title } = text.consent;
  const footer = (
    <Button
      danger
      label={withdraw.action}
      busy={busy}
      onPress={() => run({ given: false }, { ...withdraw, danger: true })}
    />
  );
  return (
    <Dialog title={title} footer={footer} onClose={onClose}>
      <PrivacyNotice {...state} />
    </Dialog>
  );
}
