import { loans } from '@cloud-hr/contract/loans';
import { defineModule } from '#pipeline';

export const loansModule = defineModule(loans, {});
