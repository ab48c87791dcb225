import { reports } from '@cloud-hr/contract/reports';
import { audit, implement } from '#pipeline';
import { writeSheet } from '#platform/sheets';

export const tableExportHandlers = implement(reports, {
  exportTable(scope, sheet) {
    audit(scope, { subject: sheet.title });
    return writeSheet(scope.services.workers, sheet);
  },
});
