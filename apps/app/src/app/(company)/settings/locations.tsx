export { LocationsScreen as default } from '#screens/companies/locations/LocationsScreen';
