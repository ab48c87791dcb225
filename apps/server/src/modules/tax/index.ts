import { tax } from '@cloud-hr/contract/tax';
import { defineModule } from '#pipeline';
import { tallyAfterLock, tallyAhead } from './after-lock';
import { coretaxHandlers } from './coretax/handlers';
import { dueListHandlers } from './due-list';
import { refuseMonthsPaidHere } from './opening';
import { printingHandlers, printSlips } from './printing';
import { slipHandlers } from './slips';
import { takeInChanges } from './tallies';
import { transferListeners } from './transfers';
import { dateNewTreatments } from './treatments';

export const taxModule = defineModule(
  tax,
  { ...dueListHandlers, ...slipHandlers, ...printingHandlers, ...coretaxHandlers },
  {
    jobs: [printSlips, tallyAhead, takeInChanges],
    listeners: [refuseMonthsPaidHere, dateNewTreatments, tallyAfterLock, ...transferListeners],
  },
);
