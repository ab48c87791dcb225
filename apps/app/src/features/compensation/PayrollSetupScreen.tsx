import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import { api, useRead } from '#data';
import { type Action, Screen, submitAction, Tabs, useEditor, useTabs } from '#ui';
import { ComponentDialog } from './components/ComponentDialog';
import { BuiltInComponents, OwnComponents } from './components/ComponentLists';
import { text as componentText } from './components/text';
import { OpeningList } from './opening/OpeningList';
import { PayrollSettings, usePayrollSettings } from './settings/PayrollSettings';
import { text } from './text';

export function PayrollSetupScreen() {
  const tabs = useTabs(text.tabs);
  const components = useRead(api.compensation.listComponents, {});
  const editor = useEditor(components.data);
  const settings = usePayrollSettings();
  const actions: Partial<Record<typeof tabs.current, Action>> = {
    components: { label: componentText.add, icon: Plus, onPress: editor.add },
    settings: settings.data && submitAction(settings.data),
  };
  return (
    <Screen
      title={text.payrollSetup}
      otherAction={{ label: text.legalTables, icon: Scale, href: '/settings/legal-tables' }}
      action={actions[tabs.current]}
    >
      <Tabs {...tabs} />
      {tabs.current === 'components' && (
        <OwnComponents components={components} onAdd={editor.add} onEdit={editor.edit} />
      )}
      {tabs.current === 'builtIn' && <BuiltInComponents />}
      {tabs.current === 'settings' && <PayrollSettings settings={settings} />}
      {tabs.current === 'opening' && <OpeningList />}
      {editor.isOpen && <ComponentDialog component={editor.item} onClose={editor.close} />}
    </Screen>
  );
}
