import type { Payslip } from '@cloud-hr/contract/payroll';
import { formatRupiah } from '@cloud-hr/rules/money';
import { api, useAction } from '#data';
import { Notice } from '#ui';
import { payrollText } from '../text';
import { text } from './text';

export function SlipProblems({ slip: { id, runId, employeeId, lines, net, preview } }: { slip: Payslip }) {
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
  return preview?.problems.map(({ code, severity, message, link }, n) => (
    <Notice
      key={n}
      tone={severity === 'error' ? 'danger' : 'warning'}
      action={code === 'negativeNet' ? collect : !link.endsWith(id) && { label: payrollText.fix, href: link }}
    >
      {message}
    </Notice>
  ));
}
