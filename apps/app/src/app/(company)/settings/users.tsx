export { UsersScreen as default } from '#screens/companies/users/UsersScreen';
