export { encodeSheet as default } from '../platform/sheets/encode';
