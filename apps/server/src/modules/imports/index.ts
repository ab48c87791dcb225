import { imports } from '@cloud-hr/contract/imports';
import { defineModule } from '#pipeline';
import { archiveHandlers } from './archive/handlers';
import { downloadHandlers } from './downloads';
import { exportHandlers } from './employees/exporting';
import { flowHandlers } from './flow';
import { comparingHandlers } from './parallel/comparing';

export const importsModule = defineModule(imports, {
  ...flowHandlers,
  ...downloadHandlers,
  ...exportHandlers,
  ...comparingHandlers,
  ...archiveHandlers,
});
