import { Button, Dialog, Notice, Secret, Text } from '#ui';
import { text } from './text';

const wordings = {
  key: { title: text.newKey, use: text.keyUse },
  webhook: { title: text.secret, use: text.secretUse },
};

export function SecretDialog({ of, secret, onClose }: { of: keyof typeof wordings; secret: string; onClose(): void }) {
  const { title, use } = wordings[of];
  return (
    <Dialog
      insistent
      title={title}
      onClose={onClose}
      footer={<Button variant="primary" label={text.done} onPress={onClose} />}
    >
      <Notice tone="warning">{text.shownOnce}</Notice>
      <Secret label={title} value={secret} />
      <Text color="muted">{use}</Text>
    </Dialog>
  );
}
