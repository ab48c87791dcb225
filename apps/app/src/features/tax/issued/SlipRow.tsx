import { slipFormNames, slipVariantLabels, type TaxSlip } from '@cloud-hr/contract/tax';
import { unique } from '@cloud-hr/rules/lists';
import { joinWordings } from '@cloud-hr/rules/text';
import { monthName } from '@cloud-hr/rules/time';
import FileDown from 'lucide-react-native/icons/file-down';
import { api, useDownload, usePrint } from '#data';
import { Chip, IconButton, ListRow } from '#ui';
import { text } from './text';

export function SlipRow({ slip }: { slip: TaxSlip }) {
  const download = useDownload(api.tax.downloadSlip);
  const print = usePrint(api.tax.downloadSlip)({ id: slip.id });
  const { id, form, year, fromMonth, toMonth, variant, version, number, superseded } = slip;
  const months = joinWordings(unique([fromMonth, toMonth]).map(monthName), '–');
  return (
    <ListRow
      icon={FileDown}
      tone={superseded ? 'neutral' : 'accent'}
      title={`${year} · ${slipFormNames[form]}`}
      detail={joinWordings([
        months,
        variant && slipVariantLabels[variant],
        version > 0 && text.correction(version),
        number && `No. ${number}`,
      ])}
      aside={
        superseded ? (
          <Chip label={text.superseded} />
        ) : print ? (
          <IconButton {...print} />
        ) : (
          <Chip label="PDF" tone="accent" />
        )
      }
      onPress={() => download.run({ id })}
    />
  );
}
