import type { Content } from 'pdfmake/interfaces';
import type { Workers } from '../workers';
import type { drawPdf } from './draw';

export { pdfColors } from './look';

/** Crosses to a worker thread, so it holds no functions. Styles and table layouts are named in `look.ts`. */
export interface PdfDocument {
  title: string;
  content: Content[];
  /** Printed on every page, beside the page number. */
  footer: string;
}

export async function renderPdf(workers: Workers, document: PdfDocument): Promise<File> {
  const bytes = await workers.pool<typeof drawPdf>('pdf').run(document);
  return new File([new Uint8Array(bytes)], `${document.title}.pdf`, { type: 'application/pdf' });
}
