import type { ImportPreview } from '@cloud-hr/contract/imports';
import { joinWordings } from '@cloud-hr/rules/text';
import { Button, Card, Select } from '#ui';
import { withAnswer, withColumn } from './choices';
import { MatchRow, nameOfColumn } from './MatchRow';
import { text } from './text';
import type { Import } from './useImport';

export function Questions({ preview, flow: { choices, setChoices } }: { preview: ImportPreview; flow: Import }) {
  const doubted = preview.columns.filter(({ doubt }) => doubt);
  if (doubted.length + preview.questions.length === 0) return null;
  return (
    <Card title={text.questions} subtitle={text.questionsHint} gap={4}>
      {doubted.map((column) => {
        const choose = (field: string | null) => setChoices(withColumn(choices, column.letter, field));
        return (
          <MatchRow
            key={column.letter}
            title={nameOfColumn(column)}
            samples={column.samples.join(' · ')}
            message={column.doubt}
            aside={<Button label={text.confirm} onPress={() => choose(column.field)} />}
          >
            <Select
              label={nameOfColumn(column)}
              options={preview.fields}
              blank={text.leftOut}
              value={column.field}
              onChange={choose}
            />
          </MatchRow>
        );
      })}
      {preview.questions.map((question) => {
        const title = joinWordings([question.label, question.text ? `“${question.text}”` : text.blank], ': ');
        const given = choices.answers.find(
          (answer) => answer.field === question.field && answer.text === question.text,
        );
        return (
          <MatchRow
            key={question.field + question.text}
            title={title}
            samples={text.rows(question.rows)}
            message={question.answer ? null : question.message}
          >
            <Select
              label={title}
              options={question.choices}
              value={given?.value ?? question.answer}
              onChange={(value) => setChoices(withAnswer(choices, question, value))}
            />
          </MatchRow>
        );
      })}
    </Card>
  );
}
