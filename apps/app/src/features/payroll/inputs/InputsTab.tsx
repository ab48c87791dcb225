import { payrollRefusals, type InputColumn, type InputRow, type PayrollRun } from '@cloud-hr/contract/payroll';
import { joinWordings } from '@cloud-hr/rules/text';
import FileUp from 'lucide-react-native/icons/file-up';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { api, useRead } from '#data';
import {
  Button,
  Chip,
  commonText,
  EmptyCard,
  IconButton,
  Loaded,
  matchesSearch,
  Notice,
  Row,
  SearchInput,
  Stack,
  Text,
  useIsWide,
  useUrlParam,
} from '#ui';
import { InputGrid } from './InputGrid';
import { InputList } from './InputList';
import { text } from './text';
import { useInputRows, type InputEdits } from './useInputEdits';

function SaveState({ unsaved, failure, discard }: InputEdits) {
  const unreadable = [...unsaved.values()].filter(({ amount }) => amount === undefined).length;
  const problem = failure ? text.unsaved(unsaved.size) : unreadable > 0 && text.unreadable(unreadable);
  return (
    <Row role="status">
      {problem ? (
        <>
          <Chip tone="danger" label={problem} />
          <Button variant="plain" label={text.discard} onPress={discard} />
        </>
      ) : (
        <Chip tone={unsaved.size > 0 ? 'neutral' : 'success'} label={unsaved.size > 0 ? text.saving : text.saved} />
      )}
    </Row>
  );
}

interface SheetSource {
  everyone: InputRow[];
  columns: InputColumn[];
  search: string;
  readOnly: boolean;
  edits: InputEdits;
}

function Sheet({ search, edits, ...sheet }: SheetSource) {
  const Layout = useIsWide() ? InputGrid : InputList;
  const { everyone } = sheet;
  const rows = useMemo(
    () => everyone.filter((row) => matchesSearch(`${row.fullName} ${row.number}`, search)),
    [everyone, search],
  );
  if (rows.length > 0) return <Layout {...sheet} rows={rows} unsaved={edits.unsaved} onEdit={edits.edit} />;
  return <EmptyCard icon={SearchX} tone="neutral" title={everyone.length > 0 ? text.noMatch : text.nobody} />;
}

export function InputsTab({ run: { id, kind, status, requestId }, edits }: { run: PayrollRun; edits: InputEdits }) {
  const isWide = useIsWide();
  const [search = '', setSearch] = useUrlParam('search');
  const [rows, columns] = [useInputRows(id), useRead(api.payroll.listInputColumns, { id })];
  const readOnly = status === 'locked' || requestId !== null;
  const { failure } = edits;
  const ImportButton = isWide ? Button : IconButton;
  return (
    <Stack grow gap={3}>
      <Row wrap justify="space-between">
        <Stack style={{ flexGrow: 1, flexBasis: 160, maxWidth: isWide ? 280 : undefined }}>
          <SearchInput initial={search} onSearch={setSearch} />
        </Stack>
        <Row wrap>
          {(!readOnly || failure) && <SaveState {...edits} />}
          {!readOnly && (
            <ImportButton icon={FileUp} label={commonText.importFromExcel} href={`/imports/inputs?runId=${id}`} />
          )}
        </Row>
      </Row>
      {failure && (
        <Notice tone="danger" action={failure.isPassing && { label: commonText.retry, onPress: edits.retry }}>
          {failure.message}
        </Notice>
      )}
      {status === 'locked' && !failure && <Notice>{payrollRefusals.locked().body.message}</Notice>}
      {kind === 'correction' && !readOnly && <Notice>{text.onTopOfBackPay}</Notice>}
      <Loaded query={columns}>
        {(loadedColumns) => (
          <Loaded query={rows}>
            {(everyone) => (
              <Sheet everyone={everyone} columns={loadedColumns} search={search} readOnly={readOnly} edits={edits} />
            )}
          </Loaded>
        )}
      </Loaded>
      {isWide && !readOnly && (
        <Text variant="small" color="muted">
          {joinWordings([(kind === 'regular' || kind === 'thr') && text.replaces, text.pasteHint], ' ')}
        </Text>
      )}
    </Stack>
  );
}
