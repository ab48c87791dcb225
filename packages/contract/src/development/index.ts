import { area } from '../core';
import { assessmentOperations } from './assessments';
import { competencyOperations } from './competencies';
import { enrollmentOperations } from './enrollments';
import { levelOperations } from './levels';
import { mentoringOperations } from './mentoring';
import { programOperations } from './programs';
import { taskOperations } from './tasks';

export * from './assessments';
export * from './competencies';
export * from './enrollments';
export * from './levels';
export * from './mentoring';
export * from './programs';
export * from './refusals';
export * from './tasks';

export const development = area('development', {
  ...competencyOperations,
  ...levelOperations,
  ...programOperations,
  ...enrollmentOperations,
  ...assessmentOperations,
  ...mentoringOperations,
  ...taskOperations,
});
