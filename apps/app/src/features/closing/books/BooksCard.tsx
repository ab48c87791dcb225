import type { Period } from '@cloud-hr/rules/time';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { api, useDownload } from '#data';
import { Card, ListRow, Menu, sheetFormatActions, usePreferences } from '#ui';
import { text } from './text';

export function BooksCard({ period }: { period: Period }) {
  const { language } = usePreferences();
  const { run, busy } = useDownload(api.closing.downloadRegister);
  const formats = sheetFormatActions((format) => run({ period, language, format }));
  return (
    <Card title={text.books} gap={1}>
      <ListRow
        icon={BookOpen}
        title={text.journal}
        detail={text.journalHint}
        href={`/closing/journal?period=${period}`}
      />
      <ListRow
        icon={FileSpreadsheet}
        title={text.register}
        detail={text.registerHint}
        aside={<Menu icon={Download} label={text.downloadRegister} busy={busy} actions={formats} />}
      />
    </Card>
  );
}
