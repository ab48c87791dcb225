import { imageTypes, type StoredFile } from '@cloud-hr/contract/files';
import Download from 'lucide-react-native/icons/download';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { api, useDownload } from '#data';
import { PrivateImage } from '#features/files';
import { Button, commonText, Dialog, Row } from '#ui';

/** A picture opens in place; a PDF is downloaded or shared. */
export function Attachments({ requestId: id, files }: { requestId: string; files: StoredFile[] }) {
  const [picture, setPicture] = useState<StoredFile>();
  const download = useDownload(api.requests.getAttachment);
  const save = (file: StoredFile) => download.run({ id, fileId: file.id });
  if (files.length === 0) return null;
  return (
    <Row wrap>
      {files.map((file) => (
        <Button
          key={file.id}
          variant="plain"
          icon={Paperclip}
          label={file.name}
          onPress={() => (imageTypes.includes(file.type) ? setPicture(file) : save(file))}
        />
      ))}
      {picture && (
        <Dialog
          title={picture.name}
          onClose={() => setPicture(undefined)}
          footer={
            <Button label={commonText.download} icon={Download} busy={download.busy} onPress={() => save(picture)} />
          }
        >
          <PrivateImage
            operation={api.requests.getAttachment}
            input={{ id, fileId: picture.id }}
            label={picture.name}
            height={460}
          />
        </Dialog>
      )}
    </Row>
  );
}
