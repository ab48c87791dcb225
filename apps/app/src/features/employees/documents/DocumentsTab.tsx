import FolderOpen from 'lucide-react-native/icons/folder-open';
import Upload from 'lucide-react-native/icons/upload';
import { api, useCompany, useRead } from '#data';
import { Card, Loaded, useEditor } from '#ui';
import { DocumentDialog } from './DocumentDialog';
import { DocumentRow } from './DocumentRow';
import { text } from './text';

export function DocumentsTab({ employeeId }: { employeeId: string }) {
  const company = useCompany();
  const canAdd = company.can('employees.manage') || company.employeeId === employeeId;
  const documents = useRead(api.employees.listDocuments, { employeeId });
  const editor = useEditor(documents.data);
  const empty = {
    icon: FolderOpen,
    title: text.none,
    hint: text.noneHint,
    action: canAdd && { label: text.addFirst, onPress: editor.add },
  };
  return (
    <Card
      title={text.documents}
      subtitle={text.whoSees}
      action={canAdd && { label: text.upload, icon: Upload, onPress: editor.add }}
    >
      <Loaded query={documents} empty={empty}>
        {(all) => all.map((item) => <DocumentRow key={item.id} item={item} onEdit={() => editor.edit(item)} />)}
      </Loaded>
      {editor.isOpen && <DocumentDialog employeeId={employeeId} item={editor.item} onClose={editor.close} />}
    </Card>
  );
}
