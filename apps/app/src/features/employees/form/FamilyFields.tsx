import { employeeLabels, relationLabels } from '@cloud-hr/contract/employees';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray } from 'react-hook-form';
import {
  Button,
  Card,
  Columns,
  commonText,
  DateField,
  IconButton,
  optionsFrom,
  Row,
  SelectField,
  Stack,
  Text,
  TextField,
} from '#ui';
import type { FieldGroup } from './EmployeeForm';
import { text } from './text';

export function FamilyFields({ form }: FieldGroup) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'dependants' });
  return (
    <>
      <Text color="muted">{text.familyHint}</Text>
      {fields.map(({ id }, n) => (
        <Card key={id} padding={3}>
          <Row align="flex-end">
            <Stack grow>
              <TextField form={form} name={`dependants.${n}.name`} label={commonText.name} kind="name" />
            </Stack>
            <IconButton icon={X} label={text.removeDependant(n + 1)} onPress={() => remove(n)} />
          </Row>
          <Columns minWidth={180}>
            <SelectField
              form={form}
              name={`dependants.${n}.relation`}
              label={employeeLabels.emergencyRelation}
              options={optionsFrom(relationLabels)}
            />
            <DateField form={form} name={`dependants.${n}.birthDate`} label={employeeLabels.birthDate} optional />
          </Columns>
        </Card>
      ))}
      <Button
        icon={Plus}
        label={text.addDependant}
        onPress={() => append({ name: '', relation: fields.length === 0 ? 'spouse' : 'child' })}
      />
    </>
  );
}
