import { openingFigures, openingLabels, type OpeningFigure, type OpeningMonth } from '@cloud-hr/contract/compensation';
import type { Phrase } from '@cloud-hr/rules/text';
import { yearOf, type Period } from '@cloud-hr/rules/time';
import { api, useOperationForm } from '#data';
import { Columns, commonText, FormDialog, MoneyField, MonthSelectField, Notice } from '#ui';
import { text } from './text';

const hints: Partial<Record<OpeningFigure, Phrase>> = {
  insurance: text.insuranceHint,
  oldAgeContributions: text.oldAgeHint,
};

interface OpeningDialogProps {
  employeeId: string;
  /** The person's first month in the year. */
  first: Period;
  month: Partial<OpeningMonth>;
  onClose(): void;
}

export function OpeningDialog({ employeeId, first, month, onClose }: OpeningDialogProps) {
  const figures = Object.fromEntries(openingFigures.map((figure) => [figure, month[figure] || null]));
  const form = useOperationForm(api.compensation.saveOpening, {
    values: { ...figures, employeeId, from: month.period, to: month.period },
    done: commonText.saved,
    onDone: onClose,
  });
  const months = { form, first, last: `${yearOf(first)}-12` };
  return (
    <FormDialog wide form={form} title={text.paidElsewhere} onClose={onClose}>
      <Columns minWidth={140}>
        <MonthSelectField {...months} name="from" label={text.from} />
        <MonthSelectField {...months} name="to" label={text.to} />
      </Columns>
      <Notice>{text.eachMonth}</Notice>
      <Columns minWidth={320}>
        {openingFigures.map((figure) => (
          <MoneyField
            key={figure}
            form={form}
            name={figure}
            label={openingLabels[figure]}
            hint={hints[figure]}
            signed={figure === 'tax'}
          />
        ))}
      </Columns>
    </FormDialog>
  );
}
