export { drawPdfs as default } from '../platform/pdf/draw';
