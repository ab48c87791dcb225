import { area } from '../core';

export const appraisal = area('appraisal', {});
