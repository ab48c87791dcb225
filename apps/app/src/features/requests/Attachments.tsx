import type { StoredFile } from '@cloud-hr/contract/files';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { api } from '#data';
import { useFileOpener } from '#features/files';
import { Button, Row } from '#ui';

export function Attachments({ requestId, files }: { requestId: string; files: StoredFile[] }) {
  const { open, dialog } = useFileOpener(api.requests.getAttachment);
  if (files.length === 0) return null;
  return (
    <Row wrap>
      {files.map(({ id, name }) => (
        <Button key={id} icon={Paperclip} label={name} onPress={() => open(name, { id: requestId, fileId: id })} />
      ))}
      {dialog}
    </Row>
  );
}
