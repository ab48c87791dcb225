import { createRequire } from 'node:module';
import pdfmake from 'pdfmake';
import type { PdfDocument } from '.';
import { pdfColors, styles, tableLayouts } from './look';

// Helvetica would be faster, but it garbles letters such as ễ.
const fonts = createRequire(import.meta.url)('pdfmake/fonts/Roboto.js') as { Roboto: Record<string, string> };

pdfmake.setFonts(fonts);
pdfmake.setTableLayouts(tableLayouts);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => Object.values(fonts.Roboto).includes(path));

export function drawPdf({ title, content, footer }: PdfDocument): Promise<Uint8Array> {
  return pdfmake
    .createPdf({
      info: { title, creator: 'Cloud HR' },
      pageSize: 'A4',
      pageMargins: [40, 40, 40, 50],
      defaultStyle: { fontSize: 9, color: pdfColors.ink },
      styles,
      content,
      footer: (page, pages) => ({
        columns: [{ text: footer }, { text: `${page} / ${pages}`, width: 40, alignment: 'right' }],
        style: 'muted',
        margin: [40, 12, 40, 0],
      }),
    })
    .getBuffer();
}
