import Target from 'lucide-react-native/icons/target';
import { useCompany } from '#data';
import type { EmptyProps } from '#ui';
import { text } from './text';

export function useNoTargets(): EmptyProps {
  const action = useCompany().can('talent.manage') && {
    label: text.setTargets,
    href: '/development-setup?tab=targets',
  };
  return { icon: Target, title: text.noTargets, hint: text.noTargetsHint, action };
}
