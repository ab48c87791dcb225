export { ManageAnnouncementsScreen as default } from '#screens/announcements/ManageAnnouncementsScreen';
