import { expect, test } from 'vitest';
import { readFile } from '#modules/files';
import { inCompany } from '#pipeline';
import { createCompany, expectRefusal, pdfFile, problemsOf, setUpServer } from '../support';

const server = setUpServer();

test('a file that is too large, of another type, or not what it claims is refused with the reason', async () => {
  const { admin } = await createCompany(server);
  const upload = (content, type) => admin.files.upload({ file: new File([content], 'berkas', { type }) });
  expect(await problemsOf(upload(new Uint8Array(11_000_000), 'image/png'))).toEqual({
    file: 'A file can be at most 10 MB.',
  });
  await expectRefusal(upload('<html></html>', 'application/pdf'), 'files.wrongType');
  await expectRefusal(upload(pdfFile(), 'image/png'), 'files.notAsClaimed', { actual: 'application/pdf' });
});

test('an upload that nothing claims is gone after a day', async () => {
  const company = await createCompany(server);
  const { id } = await company.admin.files.upload({ file: pdfFile() });
  const read = () => inCompany(server.services, company.id, (scope) => readFile(scope, id));
  expect(await (await read()).text()).toBe(await pdfFile().text());
  server.clock.set('2026-11-04');
  await server.runDailyJobs();
  await expectRefusal(read(), 'notFound');
});

test.each(['KTP Siti (1).pdf', 'Ijazah; S1, 100%.pdf', '合同 é.pdf', 'Surat "sakit".pdf'])(
  '%s keeps its name',
  async (name) => {
    const { admin } = await createCompany(server);
    expect(await admin.files.upload({ file: new File([pdfFile()], name) })).toMatchObject({ name });
  },
);
