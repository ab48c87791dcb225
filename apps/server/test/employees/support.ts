import { pdfFile } from '../support';

export async function addDocument(uploader, employeeId: string, details = {}) {
  const { id: fileId } = await uploader.files.upload({ file: pdfFile() });
  return uploader.employees.addDocument({ employeeId, fileId, kind: 'ktp', ...details });
}
