import Download from 'lucide-react-native/icons/download';
import { api, useDownload, usePrint } from '#data';
import { usePreferences, type Action } from '#ui';
import { text } from './text';

/** Gives the actions for a payslip's PDF, which is in the reader's language. */
export function usePdfActions(): (id: string) => { download: Action; print: Action | false } {
  const { language } = usePreferences();
  const { run, busy } = useDownload(api.payroll.downloadPayslip);
  const printAction = usePrint(api.payroll.downloadPayslip);
  return (id) => ({
    download: { label: text.downloadPdf, icon: Download, busy, onPress: () => run({ id, language }) },
    print: printAction({ id, language }),
  });
}
