import { compensation, componentRefusals } from '@cloud-hr/contract/compensation';
import { defineModule } from '#pipeline';
import { amountListHandlers } from './amount-lists';
import { amountHandlers } from './amounts';
import { componentHandlers } from './components';
import { earlierEmployerHandlers } from './earlier-employers';
import { openingHandlers } from './opening';
import { settingsHandlers } from './settings';
import { carryPay } from './transfers';

export { auditPay, setRecurringAmounts, type NewAmount } from './amounts';
export { setEarlierEmployer } from './earlier-employers';
export * from './events';
export { findJoinersLeftOut } from './joiners';
export { auditMonth, checkOpeningMonth, saveOpeningMonths, type NewOpeningMonth } from './opening';
export * from './reading';

export const compensationModule = defineModule(
  compensation,
  {
    ...componentHandlers,
    ...amountHandlers,
    ...amountListHandlers,
    ...settingsHandlers,
    ...openingHandlers,
    ...earlierEmployerHandlers,
  },
  { listeners: [carryPay], constraints: { pay_components_name_key: componentRefusals.nameTaken } },
);
