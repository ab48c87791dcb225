import { MAX_QUESTIONS, templateLabels, type AppraisalTemplate } from '@cloud-hr/contract/appraisal';
import { evenWeights, TOTAL_WEIGHT, totalWeight, WEIGHT_PLACES } from '@cloud-hr/rules/appraisal';
import { formatDecimal } from '@cloud-hr/rules/money';
import { joinWordings } from '@cloud-hr/rules/text';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray } from 'react-hook-form';
import { api, useOperationForm } from '#data';
import {
  Button,
  Chip,
  commonText,
  Divider,
  FormDialog,
  ItemTools,
  Notice,
  NumberField,
  Row,
  Stack,
  Text,
  TextField,
} from '#ui';
import { text } from './text';

export type Questions = { text: string; weight: number }[];

const describeTotal = (total: number) => text.total(formatDecimal(total, WEIGHT_PLACES));

function RunningTotal({ total }: { total: number }) {
  const difference = formatDecimal(Math.abs(TOTAL_WEIGHT - total), WEIGHT_PLACES);
  return (
    <>
      <Divider />
      <Row role="status" justify="space-between">
        <Text strong>{describeTotal(total)}</Text>
        {total === TOTAL_WEIGHT ? (
          <Chip tone="success" label={text.exact} />
        ) : (
          <Chip tone="warning" label={(total < TOTAL_WEIGHT ? text.short : text.over)(difference)} />
        )}
      </Row>
    </>
  );
}

interface TemplateDialogProps {
  template?: AppraisalTemplate;
  /** What a new template starts with. */
  questions?: Questions;
  onClose(): void;
}

export function TemplateDialog({
  template,
  questions = [{ text: '', weight: TOTAL_WEIGHT }],
  onClose,
}: TemplateDialogProps) {
  const form = useOperationForm(template ? api.appraisal.updateTemplate : api.appraisal.createTemplate, {
    values: template ?? { questions },
    done: commonText.saved,
    onDone: onClose,
  });
  const list = useFieldArray({ control: form.control, name: 'questions' });
  const total = totalWeight(form.watch('questions').map(({ weight }) => weight || 0));
  const add = () => list.append({ text: '', weight: Math.max(0, totalWeight([TOTAL_WEIGHT, -total])) });
  const shareEvenly = () =>
    evenWeights(list.fields.length).forEach((weight, n) =>
      form.setValue(`questions.${n}.weight`, weight, { shouldDirty: true, shouldValidate: true }),
    );
  // The title stays in view while the questions scroll.
  const title = joinWordings([template ? text.edit : text.add, total !== TOTAL_WEIGHT && describeTotal(total)]);
  return (
    <FormDialog wide form={form} title={title} onClose={onClose}>
      {template && <Notice>{text.cyclesKeepCopy}</Notice>}
      <TextField form={form} name="name" label={templateLabels.name} />
      {list.fields.map(({ id }, n) => (
        <Row key={id} wrap align="flex-start">
          <Stack style={{ flexGrow: 20, flexBasis: 260 }}>
            <TextField form={form} name={`questions.${n}.text`} label={text.question(n + 1)} />
          </Stack>
          <Row align="flex-end" style={{ flexGrow: 1, flexBasis: 250 }}>
            <Stack grow>
              <NumberField form={form} name={`questions.${n}.weight`} label={text.weightOf(n + 1)} />
            </Stack>
            <ItemTools name={text.question(n + 1)} place={n} list={list} atLeast={1} />
          </Row>
        </Row>
      ))}
      <Row wrap>
        {list.fields.length < MAX_QUESTIONS && <Button icon={Plus} label={text.addQuestion} onPress={add} />}
        {list.fields.length > 1 && <Button variant="plain" label={text.shareEvenly} onPress={shareEvenly} />}
      </Row>
      <RunningTotal total={total} />
    </FormDialog>
  );
}
