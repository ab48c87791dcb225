export { decodeSheets as default } from '../platform/sheets/decode';
