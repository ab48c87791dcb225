import { imports } from '@cloud-hr/contract/imports';
import { defineModule } from '#pipeline';

export const importsModule = defineModule(imports, {});
