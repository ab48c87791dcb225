import { availableParallelism } from 'node:os';
import type { Content } from 'pdfmake/interfaces';
import type { Workers } from '../workers';
import type { drawPdf, drawPdfs } from './draw';

export { pdfColors } from './look';

/** Crosses to a worker thread, so it holds no functions. Styles and table layouts are named in `look.ts`. */
export interface PdfDocument {
  title: string;
  content: Content[];
  /** Printed on every page, beside the page number. */
  footer: string;
  /** Printed large and faint across every page. */
  stamp?: string;
}

const batchThreads = { niceIncrement: 10, maxThreads: Math.min(4, Math.max(1, availableParallelism() - 1)) };

const fileOf = ({ title }: PdfDocument, bytes: Uint8Array) =>
  new File([new Uint8Array(bytes)], `${title}.pdf`, { type: 'application/pdf' });

export async function renderPdf(workers: Workers, document: PdfDocument): Promise<File> {
  return fileOf(document, await workers.pool<typeof drawPdf>('pdf').run(document));
}

/** For a job: on threads of their own, which give way to any other work, so that no request waits behind them. */
export async function renderPdfs(workers: Workers, documents: readonly PdfDocument[]): Promise<File[]> {
  const drawn = await workers.pool<typeof drawPdfs>('pdf-batch', batchThreads).run(documents);
  return documents.map((document, n) => fileOf(document, drawn[n] as Uint8Array));
}
