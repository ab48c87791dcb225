import type { StoredFile } from '@cloud-hr/contract/files';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { api } from '#data';
import { useFileOpener } from '#features/files';
import { ListRow, Stack } from '#ui';

export function Attachments({ requestId, files }: { requestId: string; files: StoredFile[] }) {
  const { open, dialog } = useFileOpener(api.requests.getAttachment);
  if (files.length === 0) return null;
  return (
    <Stack gap={0}>
      {files.map(({ id, name }) => (
        <ListRow
          key={id}
          icon={Paperclip}
          tone="neutral"
          title={name}
          onPress={() => open(name, { id: requestId, fileId: id })}
        />
      ))}
      {dialog}
    </Stack>
  );
}
