import { area } from '../core';
import { appraisalOperations } from './appraisals';
import { cycleOperations } from './cycles';
import { templateOperations } from './templates';

export * from './appraisals';
export * from './cycles';
export * from './refusals';
export * from './templates';

export const appraisal = area('appraisal', { ...templateOperations, ...cycleOperations, ...appraisalOperations });
