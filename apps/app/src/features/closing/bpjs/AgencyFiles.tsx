import type { AgencyMonth } from '@cloud-hr/contract/closing';
import { listNames } from '@cloud-hr/contract/payroll';
import { joinWordings, type Wording } from '@cloud-hr/rules/text';
import type { Period } from '@cloud-hr/rules/time';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { api, useDownload } from '#data';
import { commonText, IconButton, ListRow } from '#ui';
import { SippTemplate } from './SippTemplate';
import { text } from './text';

const NAMES_SHOWN = 3;

const someOf = (names: string[]) => listNames({ count: names.length, names: names.slice(0, NAMES_SHOWN) });

function ListFile({ period, list, detail }: { period: Period; list: keyof typeof text.lists; detail: Wording }) {
  const { run, busy } = useDownload(api.closing.downloadBpjsList);
  const label = joinWordings([commonText.download, text.lists[list]], ': ');
  return (
    <ListRow
      icon={FileSpreadsheet}
      title={text.lists[list]}
      detail={detail}
      aside={<IconButton icon={Download} label={label} busy={busy} onPress={() => run({ period, list })} />}
    />
  );
}

export function AgencyFiles({ period, agency, joiners, leavers }: AgencyMonth & { period: Period }) {
  if (agency === 'kesehatan')
    return <ListFile period={period} list="kesehatan" detail={text.changes(joiners.length, leavers.length)} />;
  return (
    <>
      <SippTemplate period={period} />
      {joiners.length > 0 && <ListFile period={period} list="joiners" detail={someOf(joiners)} />}
      {leavers.length > 0 && <ListFile period={period} list="leavers" detail={someOf(leavers)} />}
    </>
  );
}
