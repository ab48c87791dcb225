import { asPeriod } from '@cloud-hr/contract/core';
import { runLabels, runModeLabels, type RunMode } from '@cloud-hr/contract/payroll';
import { runKindLabels, type RunKind } from '@cloud-hr/rules/payslip';
import { joinWordings } from '@cloud-hr/rules/text';
import { addPeriods, formatDate, periodOf, type LocalDate, type Period } from '@cloud-hr/rules/time';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { api, useAction, useCompany, useOperationForm, useRead } from '#data';
import {
  CheckboxField,
  ChoiceField,
  commonText,
  DateField,
  FormDialog,
  MonthField,
  optionsFrom,
  SelectField,
  TextField,
  useUrlParam,
} from '#ui';
import { PayeeField } from './PayeeField';
import { text } from './text';
import type { MonthlyRuns } from './useMonthlyRuns';

function likelyPeriod(kind: unknown, { latest, latestLocked }: MonthlyRuns, today: LocalDate): Period {
  if (kind === 'regular' && latest) return addPeriods(latest, 1);
  return (kind === 'correction' && latestLocked) || periodOf(today);
}

const isEnteredByHand = ({ kind, mode }: { kind?: RunKind; mode?: RunMode }) =>
  kind === 'bonus' || (kind === 'regular' && mode === 'manual');

function useHolidayOptions(period: Period | null) {
  const input = period && { from: `${addPeriods(period, -1)}-01` };
  const holidays = useRead(api.payroll.listThrDeadlines, input || null, { live: true }).data ?? [];
  return holidays
    .filter(({ holiday }) => period && periodOf(holiday) <= addPeriods(period, 3))
    .map(({ holiday, name, unpaid }) => ({
      value: holiday,
      label: joinWordings([name, formatDate(holiday), commonText.people(unpaid)]),
    }));
}

interface NewRunDialogProps {
  kind: RunKind;
  monthly: MonthlyRuns;
  onClose(): void;
}

export function NewRunDialog({ monthly, onClose, ...start }: NewRunDialogProps) {
  const { today } = useCompany();
  const [[holiday], [month], [employeeId]] = [useUrlParam('holiday'), useUrlParam('period'), useUrlParam('employeeId')];
  const calculate = useAction(api.payroll.calculate);
  const form = useOperationForm(api.payroll.createRun, {
    values: {
      kind: start.kind,
      mode: 'auto',
      period: asPeriod(month) ?? likelyPeriod(start.kind, monthly, today),
      thrHoliday: holiday,
      employeeId,
    },
    async onDone({ id }, run) {
      await calculate.run({ id });
      onClose();
      router.push(`/payroll/${id}${isEnteredByHand(run) ? '?tab=inputs' : ''}`);
    },
  });
  const [kind = start.kind, mode = 'auto', period, thrHoliday] = useWatch({
    control: form.control,
    name: ['kind', 'mode', 'period', 'thrHoliday'],
  });
  const holidays = useHolidayOptions(kind === 'thr' ? period : null);

  return (
    <FormDialog
      form={form}
      title={text.newRun}
      submitLabel={isEnteredByHand({ kind, mode }) ? text.startEntering : text.start}
      onClose={onClose}
    >
      <ChoiceField
        form={form}
        name="kind"
        label={runLabels.kind}
        hint={text.kindHints[kind]}
        options={optionsFrom(runKindLabels)}
        onChanged={(chosen) => form.setValue('period', likelyPeriod(chosen, monthly, today))}
      />
      <MonthField form={form} name="period" label={runLabels.period} />
      <PayeeField form={form} name="employeeId" label={text.who} />
      {kind === 'regular' && (
        <ChoiceField
          form={form}
          name="mode"
          label={runLabels.mode}
          hint={text.modeHints[mode]}
          options={optionsFrom(runModeLabels)}
        />
      )}
      {kind === 'thr' && (
        <SelectField
          form={form}
          name="thrHoliday"
          label={text.holiday}
          options={holidays}
          blank={text.ownHolidays}
          onChanged={() => form.setValue('thrForEveryone', false)}
        />
      )}
      {kind === 'thr' && thrHoliday ? (
        <CheckboxField form={form} name="thrForEveryone" label={text.thrForEveryone} hint={text.thrForEveryoneHint} />
      ) : null}
      <DateField form={form} name="payDate" label={runLabels.payDate} hint={text.payDateHints[kind]} optional />
      {kind !== 'regular' && <TextField form={form} name="note" label={runLabels.note} optional />}
    </FormDialog>
  );
}
