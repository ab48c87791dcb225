import type { Announcement } from '@cloud-hr/contract/announcements';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { api } from '#data';
import { useFileOpener } from '#features/files';
import { Button, Row, Text } from '#ui';

export function AnnouncementBody({ id, body, fileName }: Announcement) {
  const { open, busy, dialog } = useFileOpener(api.announcements.getAttachment);
  return (
    <>
      <Text selectable>{body}</Text>
      {fileName !== null && (
        <Row>
          <Button icon={Paperclip} label={fileName} busy={busy} onPress={() => open(fileName, { id })} />
          {dialog}
        </Row>
      )}
    </>
  );
}
