import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import { api, useRead } from '#data';
import { Screen, Tabs, useEditor, useTabs } from '#ui';
import { ComponentDialog } from './components/ComponentDialog';
import { BuiltInComponents, OwnComponents } from './components/ComponentLists';
import { text as componentText } from './components/text';
import { OpeningList } from './opening/OpeningList';
import { PayrollSettings } from './settings/PayrollSettings';
import { text } from './text';

export function PayrollSetupScreen() {
  const tabs = useTabs(text.tabs);
  const components = useRead(api.compensation.listComponents, {});
  const editor = useEditor(components.data);
  return (
    <Screen
      title={text.payrollSetup}
      otherAction={{ label: text.legalTables, icon: Scale, href: '/settings/legal-tables' }}
      action={tabs.current === 'components' && { label: componentText.add, icon: Plus, onPress: editor.add }}
    >
      <Tabs {...tabs} />
      {tabs.current === 'components' && (
        <OwnComponents components={components} onAdd={editor.add} onEdit={editor.edit} />
      )}
      {tabs.current === 'builtIn' && <BuiltInComponents />}
      {tabs.current === 'settings' && <PayrollSettings />}
      {tabs.current === 'opening' && <OpeningList />}
      {editor.isOpen && <ComponentDialog component={editor.item} onClose={editor.close} />}
    </Screen>
  );
}
