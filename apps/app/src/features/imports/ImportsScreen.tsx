import { importKindLabels, type ImportKind } from '@cloud-hr/contract/imports';
import Archive from 'lucide-react-native/icons/archive';
import { useCompany } from '#data';
import { Card, Columns, ListRow, Loading, Screen, Stack } from '#ui';
import { kindLooks, mayExportAll, mayImport } from './kinds';
import { text } from './text';
import { useEmployeeExport } from './useEmployeeExport';

function KindRows({ kinds }: { kinds: ImportKind[] }) {
  const company = useCompany();
  return kinds
    .filter((kind) => mayImport(company, kind))
    .map((kind) => (
      <ListRow
        key={kind}
        href={`/imports/${kind}`}
        icon={kindLooks[kind].icon}
        title={importKindLabels[kind]}
        detail={text.kinds[kind]}
      />
    ));
}

export function ImportsScreen() {
  const company = useCompany();
  const { label, icon, busy, onPress } = useEmployeeExport();
  return (
    <Screen title={text.imports} subtitle={text.intro}>
      <Columns minWidth={340}>
        <Card title={text.movingIn} subtitle={text.movingInHint} gap={2}>
          <KindRows kinds={['employees', 'pay', 'leave', 'loans', 'opening', 'parallel']} />
        </Card>
        <Stack>
          <Card title={text.monthly} gap={2}>
            <KindRows kinds={['roster', 'scans', 'inputs']} />
          </Card>
          <Card title={text.wayOut} gap={2}>
            {busy ? <Loading /> : <ListRow icon={icon} title={label} detail={text.exportHint} onPress={onPress} />}
            {mayExportAll(company) && (
              <ListRow href="/settings/data-export" icon={Archive} title={text.archive} detail={text.archiveHint} />
            )}
          </Card>
        </Stack>
      </Columns>
    </Screen>
  );
}
