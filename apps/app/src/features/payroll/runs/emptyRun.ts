import type { PayrollRun } from '@cloud-hr/contract/payroll';
import Calculator from 'lucide-react-native/icons/calculator';
import { showTab, type EmptyProps } from '#ui';
import { text } from './text';

export function emptyRun({ kind, totals, progress }: PayrollRun): EmptyProps {
  if (progress) return { icon: Calculator, title: text.notFinished };
  if (!totals) return { icon: Calculator, title: text.notCalculated, hint: text.notCalculatedHint };
  const action =
    kind === 'bonus' || kind === 'correction'
      ? { label: text.enterAmounts, onPress: () => showTab('inputs') }
      : { label: text.openEmployees, href: '/employees' };
  return { icon: Calculator, title: text.nobody, hint: text.nobodyHints[kind], action };
}
