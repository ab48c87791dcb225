import type { Endpoint, InputOf } from '@cloud-hr/contract/core';
import type { Wording } from '@cloud-hr/rules/text';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useDownload } from '#data';
import { Button, commonText, Dialog } from '#ui';
import { PrivateImage } from './PrivateImage';

const isPicture = (name: string) => /\.(jpe?g|png)$/i.test(name);

/** A picture opens in place, in the `dialog`. Any other file is downloaded or shared. */
export function useFileOpener<Op extends Endpoint>(operation: Op) {
  const [picture, setPicture] = useState<{ title: Wording; input: InputOf<Op> }>();
  const { run: download, busy } = useDownload(operation);
  return {
    busy,
    open: (name: string, input: InputOf<Op>, title: Wording = name) =>
      isPicture(name) ? setPicture({ title, input }) : download(input),
    dialog: picture && (
      <Dialog
        wide
        title={picture.title}
        onClose={() => setPicture(undefined)}
        footer={
          <Button label={commonText.download} icon={Download} busy={busy} onPress={() => download(picture.input)} />
        }
      >
        <PrivateImage operation={operation} input={picture.input} label={picture.title} height={460} />
      </Dialog>
    ),
  };
}
