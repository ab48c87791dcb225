import { openingFigures, openingLabels, type OpeningFigure, type OpeningMonth } from '@cloud-hr/contract/compensation';
import { inBatches } from '@cloud-hr/rules/lists';
import { incomeLines } from '@cloud-hr/rules/taxpayer';
import type { Phrase } from '@cloud-hr/rules/text';
import { yearOf, type Period } from '@cloud-hr/rules/time';
import { api, useOperationForm } from '#data';
import { Columns, commonText, FormDialog, MoneyField, MonthSelectField, Notice, Section, Stack, useIsWide } from '#ui';
import { text } from './text';

const hints: Partial<Record<OpeningFigure, Phrase>> = {
  insurance: text.insuranceHint,
  oldAgeContributions: text.oldAgeHint,
};

const income: readonly OpeningFigure[] = incomeLines;
const sections = [
  { title: text.income, figures: income },
  { title: text.withheld, figures: openingFigures.filter((figure) => !income.includes(figure)) },
];

interface OpeningDialogProps {
  employeeId: string;
  /** The person's first month in the year. */
  first: Period;
  month: Partial<OpeningMonth>;
  onClose(): void;
}

export function OpeningDialog({ employeeId, first, month, onClose }: OpeningDialogProps) {
  const isWide = useIsWide();
  const figures = Object.fromEntries(openingFigures.map((figure) => [figure, month[figure] || null]));
  const form = useOperationForm(api.compensation.saveOpening, {
    values: { ...figures, employeeId, from: month.period, to: month.period },
    done: commonText.saved,
    onDone: onClose,
  });
  const months = { form, first, last: `${yearOf(first)}-12` };
  const fieldFor = (name: OpeningFigure) => (
    <MoneyField
      key={name}
      form={form}
      name={name}
      label={openingLabels[name]}
      hint={hints[name]}
      signed={name === 'tax'}
    />
  );
  return (
    <FormDialog wide form={form} title={text.paidElsewhere} onClose={onClose}>
      <Columns minWidth={140}>
        <MonthSelectField {...months} name="from" label={text.from} />
        <MonthSelectField {...months} name="to" label={text.to} />
      </Columns>
      <Notice>{text.eachMonth}</Notice>
      {sections.map((section) => (
        <Section key={section.title.en} title={section.title}>
          {inBatches(section.figures, 2).map((pair, n) => (
            <Columns key={n} minWidth={280}>
              {pair.map(fieldFor)}
              {isWide && pair.length === 1 && <Stack />}
            </Columns>
          ))}
        </Section>
      ))}
    </FormDialog>
  );
}
