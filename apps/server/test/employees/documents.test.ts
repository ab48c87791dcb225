import { expect, test } from 'vitest';
import { createCompany, expectRefusal, pdfFile, setUpServer } from '../support';
import { addDocument } from './support';

const server = setUpServer();

test('a document is served to its owner and HR, and not signed out, to a colleague or manager, or to another company', async () => {
  const company = await createCompany(server);
  const [manager, colleague] = [await company.hireUser(), await company.hireUser()];
  const owner = await company.hireUser({ managerId: manager.id });
  const outsider = (await createCompany(server)).admin;
  const document = await addDocument(company.admin, owner.id);

  for (const reader of [owner, company.admin])
    expect(await (await reader.employees.downloadDocument(document)).text()).toBe(await pdfFile().text());
  await expectRefusal(server.signedOut.inCompany(company.id).employees.downloadDocument(document), 'unauthorized');
  await expectRefusal(outsider.inCompany(company.id).employees.downloadDocument(document), 'forbidden');
  for (const other of [colleague, manager, outsider])
    await expectRefusal(other.employees.downloadDocument(document), 'notFound');
});

test('employees remove what they uploaded, but not what HR filed', async () => {
  const { admin, hireUser } = await createCompany(server);
  const siti = await hireUser();
  const letter = await addDocument(admin, siti.id, { kind: 'warningLetter' });
  const own = await addDocument(siti, siti.id);

  await expectRefusal(siti.employees.deleteDocument(letter), 'forbidden');
  await siti.employees.deleteDocument(own);
  expect(await siti.employees.listDocuments({ employeeId: siti.id })).toMatchObject([
    { kind: 'warningLetter', canChange: false },
  ]);
});

test("someone else's upload cannot be filed as one's own", async () => {
  const { admin, hireUser } = await createCompany(server);
  const siti = await hireUser();
  const { id: fileId } = await admin.files.upload({ file: pdfFile() });
  await expectRefusal(siti.employees.addDocument({ employeeId: siti.id, kind: 'ktp', fileId }), 'notFound');
});
