export { AnnouncementsScreen } from './AnnouncementsScreen';
export { ManageAnnouncementsScreen } from './ManageAnnouncementsScreen';
