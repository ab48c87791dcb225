import type { Announcement } from '@cloud-hr/contract/announcements';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { api, useDownload } from '#data';
import { Button, Row, Text } from '#ui';

export function AnnouncementBody({ id, body, fileName }: Announcement) {
  const download = useDownload(api.announcements.getAttachment);
  return (
    <>
      <Text selectable>{body}</Text>
      {fileName !== null && (
        <Row>
          <Button icon={Paperclip} label={fileName} busy={download.busy} onPress={() => download.run({ id })} />
        </Row>
      )}
    </>
  );
}
