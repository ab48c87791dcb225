import { dueStatusLabels, slipFormNames, slipVariantLabels, type TaxSlip } from '@cloud-hr/contract/tax';
import { unique } from '@cloud-hr/rules/lists';
import { joinWordings } from '@cloud-hr/rules/text';
import { monthName } from '@cloud-hr/rules/time';
import FileDown from 'lucide-react-native/icons/file-down';
import { api, useDownload, usePrint } from '#data';
import { IconButton, ListRow, type Tone } from '#ui';
import { text } from './text';

function titleOf({ year, form, correction, cancelReason }: TaxSlip) {
  const edition = cancelReason ? dueStatusLabels.cancelled : correction > 0 && text.correction(correction);
  return joinWordings([String(year), slipFormNames[form], edition]);
}

function detailOf({ fromMonth, toMonth, variant, totals, number, cancelReason, superseded }: TaxSlip) {
  const months = joinWordings(unique([fromMonth, toMonth]).map(monthName), '–');
  const figures = joinWordings([months, cancelReason ?? text.tax(totals.tax)]);
  if (cancelReason) return figures;
  const more = superseded ? [text.superseded] : [variant && slipVariantLabels[variant], number && `No. ${number}`];
  return joinWordings([figures, ...more], '\n');
}

function toneOf({ superseded, cancelReason }: TaxSlip): Tone {
  if (superseded) return 'neutral';
  return cancelReason ? 'danger' : 'accent';
}

export function SlipRow({ slip }: { slip: TaxSlip }) {
  const download = useDownload(api.tax.downloadSlip);
  const print = usePrint(api.tax.downloadSlip)({ id: slip.id });
  return (
    <ListRow
      icon={FileDown}
      tone={toneOf(slip)}
      title={titleOf(slip)}
      detail={detailOf(slip)}
      aside={print && !slip.superseded && <IconButton {...print} />}
      onPress={() => download.run({ id: slip.id })}
    />
  );
}
