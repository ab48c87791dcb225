import sharp from 'sharp';
import { extractText } from 'unpdf';

export const pdfFile = (name = 'surat.pdf') => new File(['%PDF-1.4\n%%EOF\n'], name, { type: 'application/pdf' });

export async function jpegFile(name = 'foto.jpg') {
  const bytes = await sharp({ create: { width: 320, height: 320, channels: 3, background: '#8aa' } })
    .jpeg()
    .toBuffer();
  return new File([bytes], name, { type: 'image/jpeg' });
}

export async function textOfPdf(pdf: Blob) {
  return (await extractText(new Uint8Array(await pdf.arrayBuffer()), { mergePages: true })).text;
}
