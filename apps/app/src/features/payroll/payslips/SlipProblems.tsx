import type { Payslip } from '@cloud-hr/contract/payroll';
import { formatRupiah } from '@cloud-hr/rules/money';
import { api, useAction } from '#data';
import { Notice, type Action } from '#ui';
import { payrollText } from '../text';
import { text } from './text';
import type { useSlipEditing } from './useSlipEditing';

export function SlipProblems({ slip, editing }: { slip: Payslip; editing: ReturnType<typeof useSlipEditing> }) {
  const { id, runId, employeeId, lines, net, preview } = slip;
  const { run, busy } = useAction(api.payroll.setInputs);
  const entered = lines.find(({ componentId, corrects }) => componentId === 'shortfall' && corrects.length === 0);
  const amount = (entered?.amount ?? 0) - net;
  const question = {
    title: text.collectQuestion(formatRupiah(amount)),
    body: text.collectEffect,
    action: text.collect,
  };
  const collect = {
    label: text.collect,
    busy,
    onPress: () => run({ id: runId, inputs: [{ employeeId, componentId: 'shortfall', amount }] }, question),
  };
  const onThisSlip: Record<string, Action | false | undefined> = {
    negativeNet: collect,
    missingDaysWorked: editing?.choose,
    missingDailyWage: editing?.enter,
    missingAgreedSeverance: editing?.enter,
    neverClocked: editing?.enter,
    neverClockedDaily: editing?.enter,
  };
  return preview?.problems.map(({ code, severity, message, link }, n) => (
    <Notice
      key={n}
      tone={severity === 'error' ? 'danger' : 'warning'}
      action={link.endsWith(id) ? onThisSlip[code] : { label: payrollText.fix, href: link }}
    >
      {message}
    </Notice>
  ));
}
