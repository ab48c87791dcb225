import { closing } from '@cloud-hr/contract/closing';
import { defineModule } from '#pipeline';
import { journalHandlers } from './books/journal';
import { registerHandlers } from './books/register';
import { billHandlers } from './bpjs/bills';
import { listHandlers } from './bpjs/lists';
import { sippHandlers } from './bpjs/sipp';
import { dueDateHandlers } from './due-dates';
import { paymentMakingHandlers } from './payments/making';
import { paymentReadingHandlers } from './payments/reading';

export const closingModule = defineModule(closing, {
  ...paymentReadingHandlers,
  ...paymentMakingHandlers,
  ...billHandlers,
  ...listHandlers,
  ...sippHandlers,
  ...journalHandlers,
  ...registerHandlers,
  ...dueDateHandlers,
});
