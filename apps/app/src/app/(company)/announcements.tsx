export { AnnouncementsScreen as default } from '#screens/announcements/AnnouncementsScreen';
