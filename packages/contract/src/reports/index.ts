import { area } from '../core';
import { overviewOperations } from './overview';
import { tableExportOperations } from './table-export';

export * from './overview';
export * from './table-export';

export const reports = area('reports', { ...overviewOperations, ...tableExportOperations });
