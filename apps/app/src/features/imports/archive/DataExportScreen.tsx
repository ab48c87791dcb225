import type { ArchivePart } from '@cloud-hr/contract/imports';
import { joinWordings, type Phrase } from '@cloud-hr/rules/text';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Lock from 'lucide-react-native/icons/lock';
import { api, useCompany, useDownload, useRead } from '#data';
import { Button, Card, Empty, ListRow, Loaded, Notice, Screen, Text } from '#ui';
import { mayExportAll } from '../kinds';
import { text as common } from '../text';
import { text } from './text';

function PartRow({ title, part: { from, to, files, bytes } }: { title: Phrase; part: ArchivePart }) {
  const { run, busy } = useDownload(api.imports.downloadArchive);
  return (
    <ListRow
      title={title}
      detail={joinWordings([!from && text.allRecords, files > 0 && text.size(files, bytes)])}
      aside={
        <Button
          variant={from ? 'outline' : 'primary'}
          icon={Download}
          label={text.download}
          busy={busy}
          onPress={() => run({ from, to })}
        />
      }
    />
  );
}

function Archive() {
  const parts = useRead(api.imports.listArchiveParts, {});
  return (
    <>
      <Card title={text.contents} gap={2}>
        <ListRow icon={FileSpreadsheet} title={text.records} detail={text.recordsHint} />
        <ListRow icon={FolderOpen} title={text.files} detail={text.filesHint} />
        <ListRow icon={Lock} title={text.noSecrets} detail={text.noSecretsHint} />
      </Card>
      <Notice tone="warning">{text.care}</Notice>
      <Card gap={2}>
        <Loaded query={parts}>
          {(all) =>
            all.map((part, n) => (
              <PartRow key={part.from} title={all.length > 1 ? text.part(n + 1, all.length) : text.whole} part={part} />
            ))
          }
        </Loaded>
        <Text variant="small" color="muted">
          {text.patience}
        </Text>
      </Card>
    </>
  );
}

export function DataExportScreen() {
  return (
    <Screen narrow back="/settings" title={common.archive}>
      {mayExportAll(useCompany()) ? (
        <Archive />
      ) : (
        <Empty icon={Lock} title={text.needsBoth} hint={text.needsBothHint} />
      )}
    </Screen>
  );
}
