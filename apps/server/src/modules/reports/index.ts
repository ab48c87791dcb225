import { reports } from '@cloud-hr/contract/reports';
import { defineModule } from '#pipeline';
import { overviewHandlers } from './overview';
import { tableExportHandlers } from './table-export';

export const reportsModule = defineModule(reports, { ...overviewHandlers, ...tableExportHandlers });
