import { notifications } from '@cloud-hr/contract/notifications';
import { defineModule } from '#pipeline';
import { centreHandlers, forgetOld } from './centre';

export { notified, notify, type Notification } from './notify';

export const notificationsModule = defineModule(notifications, centreHandlers, { jobs: [forgetOld] });
