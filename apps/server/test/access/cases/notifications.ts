import { TODAY } from '../../support';
import { members, type World } from '../world';

export default async ({ company, employee }: World) => {
  await company.admin.announcements.create({ title: 'Rapat', body: 'Pukul 09.00.', from: TODAY, notifies: true });
  const [{ id }] = (await employee.notifications.list()).items;
  return {
    list: { allowed: members },
    countUnread: { allowed: members },
    markRead: { allowed: ['employee'], input: { id } },
    markAllRead: { allowed: members },
  };
};
