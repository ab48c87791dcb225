import type { InputColumn, InputRow } from '@cloud-hr/contract/payroll';
import { formatRupiah } from '@cloud-hr/rules/money';
import { joinWordings } from '@cloud-hr/rules/text';
import { commonText, Divider, LongList, Row, Select, space, Stack, Text, TextInput, useUrlParam } from '#ui';
import { totalOfColumn, type SheetProps } from './cells';
import { useRowCells } from './useRowCells';

function AmountCell({ row, column, readOnly, ...edits }: SheetProps & { row: InputRow; column: InputColumn }) {
  const { cellIn, setDraft, commit } = useRowCells(row, edits);
  const { value, placeholder, isInvalid } = cellIn(column);
  return (
    <TextInput
      kind="signed"
      label={joinWordings([column.name, row.fullName], ', ')}
      value={value}
      placeholder={placeholder}
      prefix={<Text color={isInvalid ? 'danger' : 'muted'}>{isInvalid ? '!' : 'Rp'}</Text>}
      disabled={readOnly}
      onChange={(typed) => setDraft({ column, text: typed ?? '' })}
      onBlur={commit}
    />
  );
}

/** The grid for a small screen: one component at a time. */
export function InputList(sheet: SheetProps) {
  const [chosen, choose] = useUrlParam('component');
  const column = sheet.columns.find(({ id }) => id === chosen) ?? sheet.columns[0];
  if (!column) return null;
  const options = sheet.columns.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Stack grow gap={2}>
      <Select label={commonText.component} options={options} value={column.id} onChange={choose} />
      <LongList
        data={sheet.rows}
        extraData={[sheet.unsaved, column]}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: row }) => (
          <Row gap={3} style={{ paddingVertical: space(1) }}>
            <Stack grow gap={0}>
              <Text strong lines={2}>
                {row.fullName}
              </Text>
              <Text variant="small" color="muted">
                {row.number}
              </Text>
            </Stack>
            <Stack style={{ width: space(42) }}>
              <AmountCell key={row.employeeId + column.id} {...sheet} row={row} column={column} />
            </Stack>
          </Row>
        )}
      />
      <Divider />
      <Row justify="space-between" style={{ paddingBottom: space(2) }}>
        <Text strong>{commonText.total}</Text>
        <Text strong>{formatRupiah(totalOfColumn(sheet.rows, column))}</Text>
      </Row>
    </Stack>
  );
}
