import { area } from '../core';
import { assignmentOperations } from './assignments';
import { holidayOperations } from './holidays';
import { rosterOperations } from './roster';
import { scheduleOperations } from './schedules';

export * from './assignments';
export * from './forms';
export * from './holidays';
export * from './roster';
export * from './schedules';

export const calendar = area('calendar', {
  ...scheduleOperations,
  ...assignmentOperations,
  ...rosterOperations,
  ...holidayOperations,
});
