import type { ImportPreview } from '@cloud-hr/contract/imports';
import { useState } from 'react';
import { Button, Columns, Dialog, Divider, Labelled, NumberInput, optionsFrom, Select, useGuardedExit } from '#ui';
import { withColumn, type Choices } from './choices';
import { MatchRow, nameOfColumn } from './MatchRow';
import { text } from './text';
import type { Import } from './useImport';

export function ColumnsDialog({ preview, flow, onClose }: { preview: ImportPreview; flow: Import; onClose(): void }) {
  const [start] = useState<Choices>({ ...flow.choices, headerRow: preview.headerRow });
  const [draft, setDraft] = useState(start);
  const close = useGuardedExit(draft !== start, onClose);
  const change = (changes: Partial<Choices>) => setDraft({ ...draft, ...changes });

  function apply(choices: Choices) {
    flow.setChoices(choices);
    onClose();
  }

  return (
    <Dialog
      wide
      title={text.matchColumns}
      onClose={close}
      footer={<Button variant="primary" label={text.apply} onPress={() => apply(draft)} />}
    >
      <Columns minWidth={150}>
        <Labelled>
          <NumberInput
            label={text.headerRow}
            value={draft.headerRow}
            onChange={(row) => change({ headerRow: row ?? undefined })}
          />
        </Labelled>
        <Labelled>
          <NumberInput
            label={text.lastRow}
            value={draft.lastRow}
            onChange={(row) => change({ lastRow: row || undefined })}
          />
        </Labelled>
        <Labelled>
          <Select
            label={text.dateOrder}
            options={optionsFrom(text.dateOrders)}
            value={draft.dateOrder ?? preview.dateOrder}
            onChange={(order) => change({ dateOrder: order ?? undefined })}
          />
        </Labelled>
      </Columns>
      <Divider />
      {preview.columns.map((column) => (
        <MatchRow key={column.letter} title={nameOfColumn(column)} samples={column.samples.join(' · ')}>
          <Select
            label={nameOfColumn(column)}
            options={preview.fields}
            blank={text.leftOut}
            value={(draft.columns.find(({ letter }) => letter === column.letter) ?? column).field}
            onChange={(field) => setDraft(withColumn(draft, column.letter, field))}
          />
        </MatchRow>
      ))}
    </Dialog>
  );
}
