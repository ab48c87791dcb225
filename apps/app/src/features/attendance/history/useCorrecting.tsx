import type { LocalDate } from '@cloud-hr/rules/time';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useCompany } from '#data';
import { text as sharedText } from '../text';
import { CorrectionDialog } from './CorrectionDialog';
import { text } from './text';

/** Corrects a day: by request if it is one's own, and outright if HR corrects another's. Render `dialog`. */
export function useCorrecting(date: LocalDate, employeeId?: string) {
  const company = useCompany();
  const [isOpen, setOpen] = useState(false);
  const forSomeone = employeeId !== undefined && employeeId !== company.employeeId;
  return {
    isAllowed: !forSomeone || company.can('attendance.manage'),
    action: {
      label: forSomeone ? text.correction.enter : sharedText.askCorrection,
      icon: Pencil,
      onPress: () => setOpen(true),
    },
    dialog: isOpen && (
      <CorrectionDialog values={{ date, employeeId }} forSomeone={forSomeone} onClose={() => setOpen(false)} />
    ),
  };
}
