import type { PaymentFile } from '@cloud-hr/contract/closing';
import Download from 'lucide-react-native/icons/download';
import { api, useDownload } from '#data';
import { text } from './text';

/** Gives the action that downloads a file. It warns first about one that someone already has. */
export function useFileDownload() {
  const { run, busy } = useDownload(api.closing.downloadPaymentFile);
  return (file: PaymentFile) => ({
    label: text.download(text.fileName(file)),
    icon: Download,
    busy,
    onPress: () => run({ id: file.id }, file.downloaded ? { ...text.downloadAgain, danger: true } : undefined),
  });
}
