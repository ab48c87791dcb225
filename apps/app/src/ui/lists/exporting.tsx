import type { Wording } from '@cloud-hr/rules/text';
import Download from 'lucide-react-native/icons/download';
import { createContext, use, useState } from 'react';
import { Menu } from '../actions/Menu';
import type { Action } from '../actions/Touchable';
import { uiText } from '../text';
import { useSay } from '../theme/Preferences';
import type { CellValue, Column } from './columns';

export interface ExportedTable {
  title: string;
  format: 'xlsx' | 'csv';
  columns: { title: string; kind: NonNullable<Column<never>['kind']> }[];
  loadRows(): Promise<(string | number | null)[][]>;
}

/** Turns a table into a file for the user, and reports its own failures. The data layer provides it. */
export const ExportContext = createContext<(table: ExportedTable) => Promise<unknown>>(() => Promise.resolve());

export function sheetFormatActions(download: (format: ExportedTable['format']) => unknown): Action[] {
  return [
    { label: 'Excel (.xlsx)', icon: Download, onPress: () => download('xlsx') },
    { label: 'CSV', icon: Download, onPress: () => download('csv') },
  ];
}

export function ExportMenu<Item>({
  title,
  columns,
  loadAll,
}: {
  title: Wording;
  columns: Column<Item>[];
  loadAll(): Promise<readonly Item[]>;
}) {
  const say = useSay();
  const exportTable = use(ExportContext);
  const [isBusy, setBusy] = useState(false);
  const plain = (value: CellValue = null) => (value === null || typeof value === 'number' ? value : say(value));

  async function exportAs(format: ExportedTable['format']) {
    setBusy(true);
    await exportTable({
      title: say(title),
      format,
      columns: columns.map((column) => ({ title: say(column.title), kind: column.kind ?? 'text' })),
      loadRows: async () => (await loadAll()).map((item) => columns.map(({ value }) => plain(value(item)))),
    });
    setBusy(false);
  }

  return <Menu label={uiText.export} icon={Download} busy={isBusy} actions={sheetFormatActions(exportAs)} />;
}
