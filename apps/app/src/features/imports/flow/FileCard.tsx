import type { ImportPreview } from '@cloud-hr/contract/imports';
import { joinWordings } from '@cloud-hr/rules/text';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactNode } from 'react';
import { Button, Card, Labelled, ListRow, Row, Select, Stack } from '#ui';
import { ColumnsDialog } from './ColumnsDialog';
import { text } from './text';
import type { Import } from './useImport';

export function FileCard({ preview, flow, children }: { preview: ImportPreview; flow: Import; children: ReactNode }) {
  const [isMatching, setMatching] = useState(false);
  const { fileName, columns, sheets, sheet } = preview;
  const leftOut = columns.filter(({ field }) => !field).map(({ title, letter }) => title || letter);
  const detail = joinWordings([
    text.columnsRead(columns.length - leftOut.length, columns.length),
    leftOut.length > 0 && text.columnsLeftOut(leftOut.join(', ')),
    flow.choices.dateOrder === 'monthFirst' && text.readMonthFirst,
    flow.choices.lastRow !== undefined && text.readUpTo(flow.choices.lastRow),
  ]);
  return (
    <Card>
      <Row wrap>
        <Stack style={{ flexGrow: 1, flexShrink: 1, flexBasis: 280 }}>
          <ListRow icon={FileSpreadsheet} title={fileName} detail={detail} />
        </Stack>
        <Button label={text.matchColumns} onPress={() => setMatching(true)} />
        <Button label={text.otherFile} busy={flow.isUploading} onPress={flow.pickFile} />
      </Row>
      {sheets.length > 1 && (
        <Labelled>
          <Select
            label={text.sheet}
            options={sheets.map((label, n) => ({ label, value: String(n) }))}
            value={String(flow.choices.sheet ?? sheet)}
            onChange={(chosen) =>
              flow.setChoices({ sheet: Number(chosen), columns: [], answers: flow.choices.answers })
            }
          />
        </Labelled>
      )}
      {children}
      {isMatching && <ColumnsDialog preview={preview} flow={flow} onClose={() => setMatching(false)} />}
    </Card>
  );
}
