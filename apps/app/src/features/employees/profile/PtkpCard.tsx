import { employeeLabels } from '@cloud-hr/contract/employees';
import { formatPtkp, ptkpLabels } from '@cloud-hr/rules/taxpayer';
import { yearOf } from '@cloud-hr/rules/time';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { api, useAction, useCompany, useOperationForm } from '#data';
import { Card, ChoiceField, commonText, deleteAction, FormDialog, ListRow, optionsFrom, SelectField } from '#ui';
import type { PrivateTab } from './EditableCard';
import { text } from './text';

function PtkpDialog({ employee, details, onClose }: PrivateTab & { onClose(): void }) {
  const thisYear = yearOf(useCompany().today);
  const years = [thisYear - 1, thisYear, thisYear + 1].filter((year) => year >= yearOf(employee.joinDate));
  const form = useOperationForm(api.employees.setPtkp, {
    values: { id: employee.id, fromYear: thisYear + 1, status: details.ptkpYears[0]?.status },
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={employeeLabels.ptkpStatus} onClose={onClose}>
      <SelectField form={form} name="status" label={commonText.status} options={optionsFrom(ptkpLabels)} />
      <ChoiceField
        form={form}
        name="fromYear"
        label={text.taxYear}
        hint={text.taxYearHint}
        options={years.map((year) => ({ value: year, label: String(year) }))}
      />
    </FormDialog>
  );
}

export function PtkpCard({ employee, details }: PrivateTab) {
  const canEdit = useCompany().can('pay.manage');
  const [isEditing, setEditing] = useState(false);
  const remove = useAction(api.employees.deletePtkp, { done: commonText.deleted });
  const earliest = details.ptkpYears.at(-1)?.fromYear;
  return (
    <Card
      title={employeeLabels.ptkpStatus}
      subtitle={text.ptkpRule}
      action={canEdit && { label: text.changePtkp, icon: Pencil, onPress: () => setEditing(true) }}
    >
      {details.ptkpYears.map(({ fromYear, status }) => (
        <ListRow
          key={fromYear}
          title={ptkpLabels[status]}
          detail={text.fromYear(fromYear)}
          actions={[
            canEdit &&
              fromYear !== earliest &&
              deleteAction(text.ptkpFrom(formatPtkp(status), fromYear), text.deletePtkpEffect, (question) =>
                remove.run({ id: employee.id, fromYear }, question),
              ),
          ]}
        />
      ))}
      {isEditing && <PtkpDialog employee={employee} details={details} onClose={() => setEditing(false)} />}
    </Card>
  );
}
