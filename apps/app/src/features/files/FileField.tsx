import { imageTypes, uploadTypes, type StoredFile } from '@cloud-hr/contract/files';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { api, checkInput, failureOf, useWrite } from '#data';
import { useServices, type FileSource } from '#services';
import {
  Button,
  commonText,
  fieldOf,
  IconButton,
  ListRow,
  Notice,
  Row,
  Stack,
  Text,
  useSay,
  type Failure,
  type InputProps,
} from '#ui';
import { text } from './text';

const icons = { camera: Camera, gallery: Images, disk: Paperclip };

/** Uploads at once, so that a refusal comes beside the field. The value is the upload's id. */
function FileInput({ label, value, onChange, imagesOnly }: InputProps<string> & { imagesOnly?: boolean }) {
  const say = useSay();
  const { files } = useServices();
  const [uploaded, setUploaded] = useState<StoredFile>();
  const [problem, setProblem] = useState<Failure['message']>();
  const upload = useWrite(api.files.upload, {
    quiet: true,
    onDone(stored) {
      setUploaded(stored);
      onChange(stored.id);
    },
  });

  async function pick(source: FileSource) {
    const file = await files.pick(source, imagesOnly ? imageTypes : uploadTypes);
    setProblem(file === 'denied' ? text.cameraDenied : undefined);
    if (!file || file === 'denied') return;
    await checkInput(api.files.upload, { file });
    await upload.mutateAsync({ file });
  }

  if (value) {
    const remove = <IconButton icon={X} label={commonText.remove(say(label))} onPress={() => onChange(null)} />;
    return <ListRow icon={Paperclip} title={uploaded?.id === value ? uploaded.name : text.attached} aside={remove} />;
  }
  return (
    <Stack gap={1} role="group" aria-label={say(label)}>
      <Row wrap>
        {files.sources.map((source) => (
          <Button
            key={source}
            icon={icons[source]}
            label={text.sources[source]}
            busy={upload.isPending}
            onPress={() => pick(source).catch((error: unknown) => setProblem(failureOf(error).message))}
          />
        ))}
      </Row>
      <Text variant="small" color="muted">
        {text.accepted(imagesOnly ? 'JPEG, PNG' : 'JPEG, PNG, PDF')}
      </Text>
      {problem ? <Notice tone="danger">{problem}</Notice> : null}
    </Stack>
  );
}

export const FileField = fieldOf<string, { imagesOnly?: boolean }>(FileInput);
