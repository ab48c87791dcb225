import Building2 from 'lucide-react-native/icons/building-2';
import ImageUp from 'lucide-react-native/icons/image-up';
import { useState } from 'react';
import { api, useAction, useOperationForm } from '#data';
import { FileField, PrivateImage } from '#features/files';
import { Avatar, Button, commonText, deleteAction, FormDialog, Row } from '#ui';
import { text } from './text';

function LogoDialog({ onClose }: { onClose(): void }) {
  const form = useOperationForm(api.companies.setLogo, { done: commonText.saved, onDone: onClose });
  return (
    <FormDialog form={form} title={text.addLogo} onClose={onClose}>
      <FileField form={form} name="fileId" label={text.logo} imagesOnly />
    </FormDialog>
  );
}

export function LogoPicker({ hasLogo }: { hasLogo: boolean }) {
  const [isChoosing, setChoosing] = useState(false);
  const remove = useAction(api.companies.removeLogo, { done: commonText.deleted });
  return (
    <Row wrap gap={3}>
      {hasLogo ? (
        <PrivateImage operation={api.companies.getLogo} input={{}} label={text.logo} width={64} height={64} />
      ) : (
        <Avatar icon={Building2} tone="neutral" size={64} />
      )}
      <Button icon={ImageUp} label={hasLogo ? text.changeLogo : text.addLogo} onPress={() => setChoosing(true)} />
      {hasLogo && (
        <Button
          variant="plain"
          {...deleteAction('logo', text.removeLogoEffect, (question) => remove.run({}, question))}
        />
      )}
      {isChoosing && <LogoDialog onClose={() => setChoosing(false)} />}
    </Row>
  );
}
