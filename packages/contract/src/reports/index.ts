import { area } from '../core';
import { tableExportOperations } from './table-export';

export * from './table-export';

export const reports = area('reports', { ...tableExportOperations });
