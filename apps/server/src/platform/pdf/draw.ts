import { createRequire } from 'node:module';
import pdfmake from 'pdfmake';
import type { PdfDocument } from '.';
import { pdfColors, styles, tableLayouts } from './look';

type Fonts = Record<string, Record<string, string>>;

const load = createRequire(import.meta.url);
const fonts = {
  ...(load('pdfmake/fonts/Roboto.js') as Fonts),
  ...(load('pdfmake/standard-fonts/Helvetica.js') as Fonts),
};
const fontFiles = Object.values(fonts).flatMap((family) => Object.values(family));

/** Helvetica is not embedded, so it is several times faster and smaller, but it garbles letters such as ễ. */
function typefaceFor(text: string) {
  const needsRoboto = /[^ -~\u00a0-\u00ff–—‘’“”•…]/.test(text);
  // Helvetica's own metrics leave no room between lines.
  return needsRoboto ? { font: 'Roboto' } : { font: 'Helvetica', lineHeight: 1.2 };
}

pdfmake.setFonts(fonts);
pdfmake.setTableLayouts(tableLayouts);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => fontFiles.includes(path));

export function drawPdf({ title, content, footer, stamp }: PdfDocument): Promise<Uint8Array> {
  return pdfmake
    .createPdf({
      info: { title, creator: 'Cloud HR' },
      pageSize: 'A4',
      pageMargins: [40, 40, 40, 50],
      defaultStyle: { ...typefaceFor(JSON.stringify([content, footer])), fontSize: 9, color: pdfColors.ink },
      styles,
      content,
      watermark: stamp && { text: stamp, color: pdfColors.muted, opacity: 0.15, bold: true },
      footer: (page, pages) => ({
        columns: [{ text: footer }, { text: `${page} / ${pages}`, width: 40, alignment: 'right' }],
        style: 'muted',
        margin: [40, 12, 40, 0],
      }),
    })
    .getBuffer();
}

export async function drawPdfs(documents: readonly PdfDocument[]): Promise<Uint8Array[]> {
  const drawn: Uint8Array[] = [];
  for (const document of documents) drawn.push(await drawPdf(document));
  return drawn;
}
