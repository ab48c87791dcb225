import { beforeAll, expect, test } from 'vitest';
import { send } from '../access/wire';
import { createCompany, pdfFile, setUpServer } from '../support';

const server = setUpServer();
let admin;
beforeAll(async () => void ({ admin } = await createCompany(server)));

test.each([
  {
    way: 'with a quote in its name',
    disposition: 'name="file"; filename="Surat %22Siti%22.pdf"',
    name: 'Surat "Siti".pdf',
  },
  { way: 'named in UTF-8', disposition: 'name="file"; filename="Ijazah Nguyễn.pdf"', name: 'Ijazah Nguyễn.pdf' },
  {
    way: 'with bare and encoded names',
    disposition: "name=file; filename=a.pdf; filename*=utf-8''caf%C3%A9.pdf",
    name: 'café.pdf',
  },
  {
    way: 'between equals signs',
    disposition: 'name="file"; filename="a.pdf"',
    name: 'a.pdf',
    boundary: '===1===',
  },
])('a file $way arrives whole', async ({ disposition, name, boundary = 'b0und4ry' }) => {
  const file = pdfFile();
  const head = `--${boundary}\r\nContent-Disposition: form-data; ${disposition}\r\nContent-Type: application/pdf\r\n\r\n`;
  const body = Buffer.from(await new Blob([head, file, `\r\n--${boundary}--\r\n`]).arrayBuffer());
  const message = { method: 'POST', path: '/files', type: `multipart/form-data; boundary="${boundary}"`, body };
  expect(JSON.parse((await send(message, admin.connection)).reply)).toMatchObject({ name, size: file.size });
});
