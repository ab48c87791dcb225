import { tax } from '@cloud-hr/contract/tax';
import { defineModule } from '#pipeline';
import { coretaxHandlers } from './coretax/handlers';
import { refuseMonthsPaidHere } from './opening';
import { printingHandlers, printSlips } from './printing';
import { slipHandlers } from './slips';
import { transferListeners } from './transfers';

export const taxModule = defineModule(
  tax,
  { ...slipHandlers, ...printingHandlers, ...coretaxHandlers },
  { jobs: [printSlips], listeners: [refuseMonthsPaidHere, ...transferListeners] },
);
