export { OwnProfileScreen as default } from '#screens/employees/profile/ProfileScreens';
