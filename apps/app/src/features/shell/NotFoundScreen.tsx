import Compass from 'lucide-react-native/icons/compass';
import { Empty, Screen } from '#ui';
import { text } from './text';

export function NotFoundScreen() {
  return (
    <Screen title={text.notFound}>
      <Empty icon={Compass} title={text.notFoundHint} action={{ label: text.goHome, href: '/' }} />
    </Screen>
  );
}
