import { area } from '../core';
import { amountOperations } from './amounts';
import { componentOperations } from './components';
import { openingOperations } from './opening';
import { settingsOperations } from './settings';

export * from './amounts';
export * from './components';
export * from './opening';
export * from './settings';

export const compensation = area('compensation', {
  ...componentOperations,
  ...amountOperations,
  ...settingsOperations,
  ...openingOperations,
});
