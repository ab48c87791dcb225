import type { SippCheck } from '@cloud-hr/contract/closing';
import { formatRupiah } from '@cloud-hr/rules/money';
import type { Period } from '@cloud-hr/rules/time';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { api, useAction, useDownload } from '#data';
import { useServices } from '#services';
import { Button, commonText, Dialog, FigureTable, ListRow, Loading, Notice } from '#ui';
import { text } from './text';

const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

function Findings({ filled, onlyInSipp, onlyInPayroll, changed }: SippCheck) {
  return (
    <>
      <Notice tone={filled > 0 ? 'success' : 'warning'}>{text.filled(filled)}</Notice>
      {onlyInSipp.length > 0 && (
        <Notice tone="warning" title={text.onlyInSipp}>
          {onlyInSipp.join('; ')}
        </Notice>
      )}
      {onlyInPayroll.length > 0 && (
        <Notice tone="warning" title={text.onlyInPayroll}>
          {onlyInPayroll.join('; ')}
        </Notice>
      )}
      {changed.length > 0 && (
        <FigureTable
          headings={[commonText.name, text.inSipp, text.inPayroll]}
          rows={changed.map(({ name, from, to }) => ({ cells: [name, formatRupiah(from), formatRupiah(to)] }))}
        />
      )}
    </>
  );
}

export function SippTemplate({ period }: { period: Period }) {
  const { files } = useServices();
  const [checked, setChecked] = useState<{ file: File; findings: SippCheck }>();
  const check = useAction(api.closing.checkSippWages, {
    quiet: true,
    onDone: (findings, { file }) => setChecked({ file, findings }),
  });
  const fill = useDownload(api.closing.fillSippWages);

  async function choose() {
    const file = await files.pick('disk', [XLSX]);
    if (file && file !== 'denied') await check.run({ period, file });
  }

  if (check.busy) return <Loading />;
  return (
    <>
      <ListRow icon={FileUp} title={text.sipp} detail={text.sippHint} onPress={choose} />
      {checked && (
        <Dialog
          title={text.sipp}
          onClose={() => setChecked(undefined)}
          footer={
            <Button
              variant="primary"
              label={text.downloadFilled}
              busy={fill.busy}
              onPress={() => fill.run({ period, file: checked.file })}
            />
          }
        >
          <Findings {...checked.findings} />
        </Dialog>
      )}
    </>
  );
}
