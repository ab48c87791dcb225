export { CompanyLayout as default } from '#screens/shell/CompanyLayout';
