import { notifications } from '@cloud-hr/contract/notifications';
import { defineModule } from '#pipeline';

export { notified, notify, type Notification } from './notify';

export const notificationsModule = defineModule(notifications, {});
