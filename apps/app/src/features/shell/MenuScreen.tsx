import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useCompany, useSession } from '#data';
import { Card, ListRow, Screen } from '#ui';
import { DestinationCards } from './DestinationCards';
import { navigation } from './navigation';
import { text } from './text';

export function MenuScreen() {
  const name = useSession().account?.name ?? '';
  return (
    <Screen title={text.menu}>
      <Card gap={2}>
        <ListRow href="/account" avatar={name} title={name} detail={text.account} />
        <ListRow href="/companies" icon={ArrowLeftRight} title={useCompany().companyName} detail={text.switchCompany} />
      </Card>
      <DestinationCards groups={navigation} />
    </Screen>
  );
}
