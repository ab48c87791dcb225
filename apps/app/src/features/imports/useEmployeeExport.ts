import FileDown from 'lucide-react-native/icons/file-down';
import { api, useDownload } from '#data';
import { usePreferences } from '#ui';

const label = { id: 'Ekspor data lengkap karyawan', en: 'Export full employee data' };

/** The action that downloads every employee, in the sheet that imports again. */
export function useEmployeeExport() {
  const { language } = usePreferences();
  const { run, busy } = useDownload(api.imports.exportEmployees);
  return { label, icon: FileDown, busy, onPress: () => run({ language }) };
}
