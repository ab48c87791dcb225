export { InputList as InputGrid } from './InputList';
