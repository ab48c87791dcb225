import type { Phrase } from '@cloud-hr/rules/text';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useCompany } from '#data';
import { Empty } from '#ui';
import { text } from './text';

export function NoLeaveTypes({ title = text.noBalances, onLeave }: { title?: Phrase; onLeave?(): void }) {
  const setUp = useCompany().can('requests.manage') && {
    label: text.setUpTypes,
    href: '/settings/leave-types',
    onPress: onLeave,
  };
  return <Empty icon={TreePalm} title={title} hint={text.noTypesHint} action={setUp} />;
}
