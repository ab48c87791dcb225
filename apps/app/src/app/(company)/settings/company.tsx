export { CompanyScreen as default } from '#screens/companies/profile/CompanyScreen';
