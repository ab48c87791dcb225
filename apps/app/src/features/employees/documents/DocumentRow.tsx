import { documentKindLabels, type EmployeeDocument } from '@cloud-hr/contract/employees';
import { imageTypes } from '@cloud-hr/contract/files';
import { joinWordings } from '@cloud-hr/rules/text';
import { localDateAt } from '@cloud-hr/rules/time';
import Download from 'lucide-react-native/icons/download';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import { api, useAction, useCompany, useDownload } from '#data';
import { useFileOpener } from '#features/files';
import { Chip, commonText, deleteAction, editAction, ListRow, useIsWide } from '#ui';
import { urgencyOf } from '../standing';
import { text } from './text';

export function DocumentRow({ item, onEdit }: { item: EmployeeDocument; onEdit(): void }) {
  const { id, expiresOn, canChange } = item;
  const { today, timeZone } = useCompany();
  const isWide = useIsWide();
  const opener = useFileOpener(api.employees.downloadDocument);
  const file = useDownload(api.employees.downloadDocument);
  const remove = useAction(api.employees.deleteDocument, { done: commonText.deleted });

  const name = joinWordings([documentKindLabels[item.kind], item.title]);
  const isPicture = imageTypes.includes(item.fileType);
  const urgency = expiresOn !== null && urgencyOf(expiresOn, today);
  const download = { label: commonText.download, icon: Download, busy: file.busy, onPress: () => file.run({ id }) };
  return (
    <>
      <ListRow
        {...(isWide && { icon: isPicture ? FileImage : FileText })}
        title={name}
        detail={expiresOn ? text.validUntil(expiresOn) : text.uploadedOn(localDateAt(item.uploadedAt, timeZone))}
        aside={urgency && <Chip {...urgency} />}
        onPress={() => opener.open(item.fileName, { id }, name)}
        actions={[
          download,
          canChange && editAction(onEdit),
          canChange && deleteAction(name, text.deleteEffect, (question) => remove.run({ id }, question)),
        ]}
      />
      {opener.dialog}
    </>
  );
}
