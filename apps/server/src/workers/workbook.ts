export { writeCells as default } from '../platform/workbooks/cells';
