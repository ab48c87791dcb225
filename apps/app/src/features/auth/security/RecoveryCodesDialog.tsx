import { Button, Dialog, Secret, Text } from '#ui';
import { text } from './text';

export function RecoveryCodesDialog({ recoveryCodes, onClose }: { recoveryCodes: string[]; onClose(): void }) {
  return (
    <Dialog
      insistent
      title={text.recoveryCodes}
      onClose={onClose}
      footer={<Button variant="primary" label={text.savedThem} onPress={onClose} />}
    >
      <Text>{text.keepCodes}</Text>
      <Secret label={text.recoveryCodes} value={recoveryCodes.join('\n')} />
    </Dialog>
  );
}
