import { announcements } from '@cloud-hr/contract/announcements';
import { defineDailyJob, defineModule } from '#pipeline';
import { announcementHandlers } from './board';
import { tellOfDue } from './telling';

export const announcementsModule = defineModule(announcements, announcementHandlers, {
  jobs: [defineDailyJob('announcements.tellOfDue', tellOfDue)],
});
