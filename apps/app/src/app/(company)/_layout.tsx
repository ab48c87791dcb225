export { CompanyLayout as default } from '#features/shell';
