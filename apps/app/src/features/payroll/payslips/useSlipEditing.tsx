import type { Payslip, PayslipLine } from '@cloud-hr/contract/payroll';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { api, useAction, useRead } from '#data';
import { payrollText } from '../text';
import { AmountDialog } from './AmountDialog';
import { ChoicesDialog } from './ChoicesDialog';
import { text } from './text';

/** The actions and dialogs that change a payslip. Null once its run is locked or waits for approval. */
export function useSlipEditing(slip: Payslip | undefined) {
  const [dialog, setDialog] = useState<'choices' | { line?: PayslipLine }>();
  const ofRun = slip?.preview ? { id: slip.runId } : null;
  const columns = useRead(api.payroll.listInputColumns, ofRun).data ?? [];
  const run = useRead(api.payroll.getRun, ofRun).data;
  const recalculation = useAction(api.payroll.calculate, { done: payrollText.recalculated });
  if (!slip?.preview || run?.requestId) return null;

  const close = () => setDialog(undefined);
  const canBeEntered = ({ corrects, componentId }: PayslipLine) =>
    corrects.length === 0 && columns.some(({ id }) => id === componentId);
  return {
    enter: { label: text.enterAmount, icon: Plus, onPress: () => setDialog({}) },
    change: (line: PayslipLine) =>
      canBeEntered(line) && { label: text.changeAmount, icon: Pencil, onPress: () => setDialog({ line }) },
    choose: slip.preview.offered.length > 0 && {
      label: text.choices,
      icon: SlidersHorizontal,
      onPress: () => setDialog('choices'),
    },
    recalculate: {
      label: payrollText.recalculate,
      icon: RefreshCw,
      onPress: () => recalculation.run({ id: slip.runId, employeeId: slip.employeeId }),
    },
    dialog:
      dialog === 'choices' ? (
        <ChoicesDialog slip={slip} onClose={close} />
      ) : (
        dialog && <AmountDialog slip={slip} line={dialog.line} columns={columns} onClose={close} />
      ),
  };
}
