import { dueStatusLabels, slipFormNames, slipVariantLabels, type TaxSlip } from '@cloud-hr/contract/tax';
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
  const { id, form, year, fromMonth, toMonth, variant, correction, cancelReason, number, superseded } = slip;
  const mark = cancelReason ? dueStatusLabels.cancelled : superseded && text.superseded;
  const months = joinWordings(unique([fromMonth, toMonth]).map(monthName), '–');
  return (
    <ListRow
      icon={FileDown}
      tone={mark ? 'neutral' : 'accent'}
      title={`${year} · ${slipFormNames[form]}`}
      detail={joinWordings([
        months,
        !mark && variant && slipVariantLabels[variant],
        correction > 0 && text.correction(correction),
        cancelReason ?? text.tax(slip.totals.tax),
        number && `No. ${number}`,
      ])}
      aside={
        mark ? (
          <Chip label={mark} tone={cancelReason ? 'danger' : 'neutral'} />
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
