import type { Layout, LegalRow } from '@cloud-hr/contract/law';
import { covers } from '@cloud-hr/rules/time';
import { useLocalSearchParams } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { api, useAction, useCompany, useRead } from '#data';
import {
  Card,
  Chip,
  commonText,
  deleteAction,
  editAction,
  Loaded,
  Menu,
  Row,
  Screen,
  Stack,
  Text,
  useUrlParam,
} from '#ui';
import { FigureNotice, LEGAL_TABLES } from './notices/FiguresToConfirm';
import { RowDialog } from './RowDialog';
import { text } from './text';
import { ValueView } from './ValueView';

function RowCard({ row, layout, onEdit }: { row: LegalRow; layout: Layout; onEdit(): void }) {
  const remove = useAction(api.law.deleteRow, { done: commonText.deleted });
  const { own, origin } = row;
  const dates = text.dates(row.from, row.to);
  return (
    <Card>
      <Row align="flex-start">
        <Stack grow gap={0}>
          <Row wrap>
            <Text variant="heading" headingLevel={2}>
              {dates}
            </Text>
            {covers(row, useCompany().today) && <Chip label={text.inForce} tone="success" />}
            {origin !== 'shipped' && (
              <Chip label={text.origins[origin]} tone={origin === 'company' ? 'info' : 'warning'} />
            )}
          </Row>
          <Text variant="small" color="muted">
            {row.source}
          </Text>
        </Stack>
        {own && (
          <Menu
            actions={[
              editAction(onEdit),
              deleteAction(dates, text.deleteEffect, (question) => remove.run({ id: own.id }, question)),
            ]}
          />
        )}
      </Row>
      <ValueView layout={layout} value={row.value} />
    </Card>
  );
}

export function LegalTableScreen() {
  const query = useRead(api.law.getTable, { table: useLocalSearchParams<{ table: string }>().table });
  const [isAdding, setAdding] = useUrlParam('enter');
  const [editedId, setEditedId] = useState<string>();
  const edited = query.data?.rows.find(({ own }) => own && own.id === editedId);
  const add = () => setAdding('yes');
  return (
    <Screen
      narrow
      title={query.data?.title ?? text.legalTables}
      subtitle={query.data && text.confirmedOn(query.data.confirmedOn)}
      back={LEGAL_TABLES}
      action={query.data && { label: text.change, icon: CalendarPlus, onPress: add }}
    >
      <Loaded query={query}>
        {(table) => (
          <>
            <FigureNotice table={table} onEnter={add} />
            {[...table.rows].reverse().map((row) => (
              <RowCard key={row.from} row={row} layout={table.layout} onEdit={() => setEditedId(row.own?.id)} />
            ))}
            {isAdding !== undefined && <RowDialog table={table} onClose={() => setAdding(null)} />}
            {edited && <RowDialog table={table} row={edited} onClose={() => setEditedId(undefined)} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
