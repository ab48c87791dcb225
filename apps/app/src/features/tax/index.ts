export { MyTaxSlips } from './issued/MyTaxSlips';
export { useClosingMonth } from './useClosingMonth';
