export { OrganizationScreen as default } from '#screens/organization/OrganizationScreen';
