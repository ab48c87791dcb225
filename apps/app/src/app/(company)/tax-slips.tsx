export { TaxSlipsScreen as default } from '#screens/tax/TaxSlipsScreen';
