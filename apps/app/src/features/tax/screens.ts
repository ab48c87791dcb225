export { MyTaxSlips } from './issued/MyTaxSlips';
export { TaxSlipsScreen } from './TaxSlipsScreen';
