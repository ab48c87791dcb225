import { area } from '../core';
import { clockOperations } from './clock';
import { consentOperations } from './consent';
import { correctionOperations } from './corrections';
import { dayOperations } from './days';
import { faceOperations } from './faces';
import { recordOperations } from './records';
import { scanOperations } from './scans';
import { settingOperations } from './settings';
import { siteOperations } from './sites';
import { workPlanOperations } from './work-plans';

export * from './clock';
export * from './consent';
export * from './corrections';
export * from './days';
export * from './face-refusals';
export * from './faces';
export * from './records';
export * from './scans';
export * from './settings';
export * from './sites';
export * from './work-plans';

export const attendance = area('attendance', {
  ...settingOperations,
  ...siteOperations,
  ...workPlanOperations,
  ...consentOperations,
  ...faceOperations,
  ...clockOperations,
  ...scanOperations,
  ...recordOperations,
  ...dayOperations,
  ...correctionOperations,
});
