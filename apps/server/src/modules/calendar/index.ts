import { calendar } from '@cloud-hr/contract/calendar';
import { defineModule } from '#pipeline';

export const calendarModule = defineModule(calendar, {});
