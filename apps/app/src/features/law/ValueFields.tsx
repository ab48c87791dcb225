import type { Figure, Layout } from '@cloud-hr/contract/law';
import { joinWordings, type Wording } from '@cloud-hr/rules/text';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useFieldArray, type FieldValues } from 'react-hook-form';
import {
  Button,
  Checkbox,
  CheckboxField,
  ChoiceField,
  Columns,
  commonText,
  Divider,
  Menu,
  MoneyField,
  NumberField,
  RateField,
  Row,
  Stack,
  Text,
  TextField,
  TOUCH_SIZE,
  uiText,
  useSay,
  type FieldProps,
  type Form,
} from '#ui';
import { text } from './text';

interface PartProps {
  form: Form<FieldValues>;
  name: string;
  figures: Figure[];
  label?: Wording;
}

const blankLine = (figures: Figure[]) =>
  Object.fromEntries(figures.map(({ key, unit }) => [key, unit === 'yesNo' ? false : null]));

function FigureField({
  figure: { unit, options = [], blank },
  ...given
}: FieldProps<FieldValues> & { figure: Figure }) {
  const field = { ...given, optional: blank !== undefined };
  if (unit === 'rupiah') return <MoneyField {...field} />;
  if (unit === 'count') return <NumberField {...field} />;
  if (unit === 'text') return <TextField {...field} />;
  if (unit === 'yesNo') return <CheckboxField {...field} />;
  if (unit === 'choice') return <ChoiceField {...field} options={options} />;
  return <RateField {...field} multiple={unit === 'multiple'} />;
}

function ObjectFields({ form, name, figures, minWidth = 200 }: PartProps & { minWidth?: number }) {
  return (
    <Columns minWidth={minWidth} gap={3}>
      {figures.map((figure) => (
        <Stack key={figure.key} justify="flex-end" style={{ flexGrow: 1 }}>
          <FigureField
            form={form}
            figure={figure}
            label={figure.label}
            name={figure.key ? `${name}.${figure.key}` : name}
          />
        </Stack>
      ))}
    </Columns>
  );
}

function ListFields({ form, name, figures, label }: PartProps) {
  const say = useSay();
  const lines = useFieldArray({ control: form.control, name });
  return (
    <Stack gap={2}>
      {label !== undefined && <Text strong>{label}</Text>}
      <Row style={{ paddingRight: TOUCH_SIZE }}>
        {figures.map((figure) => (
          <Stack key={figure.key} style={{ flex: figure.unit === 'rupiah' ? 2 : 1 }}>
            <Text variant="small" strong>
              {figure.blank ? text.blankMeans(figure.label, figure.blank) : figure.label}
            </Text>
          </Stack>
        ))}
      </Row>
      {lines.fields.map(({ id }, n) => (
        <Row key={id} align="flex-start">
          {figures.map((figure) => (
            <Stack key={figure.key} style={{ flex: figure.unit === 'rupiah' ? 2 : 1 }}>
              <FigureField
                hideLabel
                form={form}
                figure={figure}
                name={`${name}.${n}.${figure.key}`}
                label={joinWordings([label, figure.label, text.line(n + 1)], ', ')}
              />
            </Stack>
          ))}
          <Menu
            label={uiText.actionsFor(say(text.line(n + 1)))}
            actions={[
              { label: text.insertLine, icon: Plus, onPress: () => lines.insert(n, blankLine(figures)) },
              lines.fields.length > 1 && {
                label: commonText.delete,
                icon: Trash2,
                danger: true,
                onPress: () => lines.remove(n),
              },
            ]}
          />
        </Row>
      ))}
      <Row>
        <Button variant="plain" icon={Plus} label={text.addLine} onPress={() => lines.append(blankLine(figures))} />
      </Row>
    </Stack>
  );
}

/** A key that is switched off has no legal figure, which is not the same as zero. */
function OptionalFields({ form, name, figures, label = '' }: PartProps) {
  const [isGiven, setGiven] = useState(Boolean(form.getValues(name)));
  function toggle(given: boolean) {
    if (given) form.setValue(name, blankLine(figures), { shouldDirty: true });
    else form.unregister(name);
    setGiven(given);
  }
  return (
    <Stack gap={1}>
      <Divider />
      <Checkbox label={label} value={isGiven} onChange={toggle} />
      {isGiven && <ObjectFields form={form} name={name} figures={figures} minWidth={130} />}
    </Stack>
  );
}

export function ValueFields({
  form,
  layout: { shape, figures, keys = [] },
}: {
  form: Form<FieldValues>;
  layout: Layout;
}) {
  const Part = {
    single: ObjectFields,
    object: ObjectFields,
    list: ListFields,
    lists: ListFields,
    keyed: OptionalFields,
  }[shape];
  if (keys.length === 0) return <Part form={form} name="value" figures={figures} />;
  return keys.map(({ value: key, label }) => (
    <Part key={key} form={form} name={`value.${key}`} figures={figures} label={label} />
  ));
}
