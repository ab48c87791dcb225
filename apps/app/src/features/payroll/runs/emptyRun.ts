import type { PayrollRun } from '@cloud-hr/contract/payroll';
import Calculator from 'lucide-react-native/icons/calculator';
import type { EmptyProps } from '#ui';
import { text } from './text';

export function emptyRun({ totals, progress }: PayrollRun): EmptyProps {
  if (totals) return { icon: Calculator, title: text.nobody, hint: text.nobodyHint };
  return { icon: Calculator, title: text.notCalculated, hint: progress ? undefined : text.notCalculatedHint };
}
