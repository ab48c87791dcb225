import { nameOfRun, payslipLabels, type Payslip, type PayslipLine, type SlipProblem } from '@cloud-hr/contract/payroll';
import { useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { api, useAction, useDownload, usePrint, useRead } from '#data';
import { type Action, Chip, Loaded, Notice, Screen, usePreferences } from '#ui';
import { AmountDialog } from './AmountDialog';
import { ChoicesDialog } from './ChoicesDialog';
import { PayslipBody } from './PayslipBody';
import { text } from './text';

function usePdfActions(id: string): { download: Action; print: Action | false } {
  const { language } = usePreferences();
  const download = useDownload(api.payroll.downloadPayslip);
  const printAction = usePrint(api.payroll.downloadPayslip);
  return {
    download: {
      label: text.downloadPdf,
      icon: Download,
      busy: download.busy,
      onPress: () => download.run({ id, language }),
    },
    print: printAction({ id, language }),
  };
}

function Problem({ code, severity, message, link, slip }: SlipProblem & { slip: Payslip }) {
  const { run, busy } = useAction(api.payroll.setInputs);
  const { runId: id, employeeId, lines, net } = slip;
  const amount = (lines.find(({ componentId }) => componentId === 'shortfall')?.amount ?? 0) - net;
  const collect = () => run({ id, inputs: [{ employeeId, componentId: 'shortfall', amount }] });
  const fix = !link.endsWith(slip.id) && { label: text.fix, href: link };
  return (
    <Notice
      tone={severity === 'error' ? 'danger' : 'warning'}
      action={code === 'negativeNet' ? { label: text.collect, busy, onPress: collect } : fix}
    >
      {message}
    </Notice>
  );
}

function Preview({ slip }: { slip: Payslip }) {
  const { id, runId, employeeId, preview } = slip;
  const [dialog, setDialog] = useState<'choices' | { line?: PayslipLine }>();
  const columns = useRead(api.payroll.listInputColumns, { id: runId }).data ?? [];
  const recalculation = useAction(api.payroll.calculate, { done: text.recalculated });
  const { download } = usePdfActions(id);
  const close = () => setDialog(undefined);
  const actionFor = (line: PayslipLine) =>
    line.corrects.length === 0 &&
    columns.some((column) => column.id === line.componentId) && {
      label: text.changeAmount,
      icon: Pencil,
      onPress: () => setDialog({ line }),
    };

  return (
    <Screen
      back={`/payroll/${runId}`}
      title={slip.employee.fullName}
      subtitle={nameOfRun(slip)}
      aside={<Chip tone="info" label={text.preview} />}
      action={{ label: text.enterAmount, icon: Plus, onPress: () => setDialog({}) }}
      more={[
        { label: text.recalculate, icon: RefreshCw, onPress: () => recalculation.run({ id: runId, employeeId }) },
        Boolean(preview?.offered.length) && {
          label: text.choices,
          icon: SlidersHorizontal,
          onPress: () => setDialog('choices'),
        },
        download,
      ]}
    >
      {preview?.problems.map((problem, n) => (
        <Problem key={n} {...problem} slip={slip} />
      ))}
      <PayslipBody slip={slip} actionFor={actionFor} />
      {dialog === 'choices' && <ChoicesDialog slip={slip} onClose={close} />}
      {typeof dialog === 'object' && <AmountDialog slip={slip} line={dialog.line} columns={columns} onClose={close} />}
    </Screen>
  );
}

export function PayslipScreen() {
  const { payslipId, id: runId } = useLocalSearchParams<{ payslipId: string; id?: string }>();
  const query = useRead(api.payroll.getPayslip, { id: payslipId });
  const { download, print } = usePdfActions(payslipId);
  const slip = query.data;
  if (slip?.preview) return <Preview slip={slip} />;
  return (
    <Screen
      back={runId ? `/payroll/${runId}` : '/payslips'}
      title={slip ? nameOfRun(slip) : payslipLabels.payslip}
      subtitle={slip?.employee.fullName}
      action={slip !== undefined && download}
      more={[slip && print]}
    >
      <Loaded query={query}>{(loaded) => <PayslipBody slip={loaded} />}</Loaded>
    </Screen>
  );
}
