import { announcements } from '@cloud-hr/contract/announcements';
import { defineModule } from '#pipeline';

export const announcementsModule = defineModule(announcements, {});
