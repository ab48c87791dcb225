import { slipFormNames, slipVariantLabels, type TaxSlip } from '@cloud-hr/contract/tax';
import { unique } from '@cloud-hr/rules/lists';
import { joinWordings } from '@cloud-hr/rules/text';
import { monthName } from '@cloud-hr/rules/time';
import FileDown from 'lucide-react-native/icons/file-down';
import Printer from 'lucide-react-native/icons/printer';
import { api, useAction, useDownload } from '#data';
import { useServices } from '#services';
import { Chip, IconButton, ListRow } from '#ui';
import { text } from './text';

export function SlipRow({ slip }: { slip: TaxSlip }) {
  const { files } = useServices();
  const download = useDownload(api.tax.downloadSlip);
  const print = useAction(api.tax.downloadSlip, { quiet: true, onDone: (file) => files.print?.(file) });
  const { id, form, year, fromMonth, toMonth, variant, version, number, superseded } = slip;
  const months = joinWordings(unique([fromMonth, toMonth]).map(monthName), '–');
  const printButton = files.print && (
    <IconButton icon={Printer} label={text.print} busy={print.busy} onPress={() => print.run({ id })} />
  );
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
      aside={superseded ? <Chip label={text.superseded} /> : (printButton ?? <Chip label="PDF" tone="accent" />)}
      onPress={() => download.run({ id })}
    />
  );
}
