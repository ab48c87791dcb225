import type { ImportRequest } from '@cloud-hr/contract/imports';
import type { Phrase } from '@cloud-hr/rules/text';
import Download from 'lucide-react-native/icons/download';
import { api, useDownload } from '#data';
import { usePreferences } from '#ui';

export function useReport(request: ImportRequest, report: 'problems' | 'changes', label: Phrase) {
  const { language } = usePreferences();
  const { run, busy } = useDownload(api.imports.downloadReport);
  return { label, icon: Download, busy, onPress: () => run({ ...request, report, language }) };
}
