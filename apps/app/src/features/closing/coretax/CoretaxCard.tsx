import { coretaxFormLabels, type CoretaxCheck } from '@cloud-hr/contract/tax';
import { sumBy } from '@cloud-hr/rules/lists';
import { formatRupiah } from '@cloud-hr/rules/money';
import { joinWordings } from '@cloud-hr/rules/text';
import { yearOf, type Period } from '@cloud-hr/rules/time';
import Download from 'lucide-react-native/icons/download';
import FileCode from 'lucide-react-native/icons/file-code';
import { api, useCompany, useDownload, useRead } from '#data';
import { commonText, IconButton, ListRow, Loaded, Notice, Text } from '#ui';
import { Reconciliation } from '../Reconciliation';
import { text } from './text';

function FileRow({ period, form, people, incomplete, tax }: CoretaxCheck['files'][number] & { period: Period }) {
  const { run, busy } = useDownload(api.tax.downloadCoretax);
  const leaveOutIncomplete = incomplete > 0 && people > 0;
  const question = { title: text.leaveOut.title, body: text.leaveOut.body(incomplete), action: commonText.download };
  return (
    <ListRow
      icon={FileCode}
      title={joinWordings([form, coretaxFormLabels[form]])}
      detail={joinWordings([commonText.people(people), formatRupiah(tax)], ', ')}
      aside={
        <IconButton
          icon={Download}
          label={text.download(form)}
          busy={busy}
          onPress={() => run({ period, form, leaveOutIncomplete }, leaveOutIncomplete ? question : undefined)}
        />
      }
    />
  );
}

export function CoretaxCard({ period }: { period: Period }) {
  const { can } = useCompany();
  const due = useRead(api.closing.getDueDates, { period }).data;
  return (
    <Loaded query={useRead(api.tax.checkCoretax, { period })}>
      {({ withheld, dtp, hasNpwp, files, differences }) => (
        <Reconciliation
          title={text.title}
          due={due && text.due(due.taxPayment, due.taxFiling)}
          ours={[text.withheld, withheld]}
          theirs={hasNpwp ? [text.inFiles, sumBy(files, (file) => file.tax)] : null}
          differences={differences}
        >
          {!hasNpwp && (
            <Notice
              tone="warning"
              action={can('company.manage') && { label: text.enterNpwp, href: '/settings/company' }}
            >
              {text.noNpwp}
            </Notice>
          )}
          {dtp !== 0 && <Notice>{text.dtp(dtp, withheld - dtp)}</Notice>}
          {withheld < dtp && <Notice>{text.overpaid}</Notice>}
          {files.map((file) => (
            <FileRow key={file.form} period={period} {...file} />
          ))}
          {due && files.some(({ form }) => form === 'BPA1') && (
            <Notice action={{ label: text.taxSlips, href: `/tax-slips?year=${yearOf(period)}` }}>
              {text.slipsDue(due.annualSlips)}
            </Notice>
          )}
          <Text variant="small" color="muted">
            {text.untried}
          </Text>
        </Reconciliation>
      )}
    </Loaded>
  );
}
