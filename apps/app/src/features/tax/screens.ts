export { TaxSlipList } from './issued/TaxSlipList';
export { TaxSlipsScreen } from './TaxSlipsScreen';
