export { drawPdf as default } from '../platform/pdf/draw';
