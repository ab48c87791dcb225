import { allOperations } from '@cloud-hr/contract';
import { join } from 'node:path';
import { generateApi } from 'swagger-typescript-api';
import { expect, test } from 'vitest';
import { inCompany } from '#pipeline';
import { hireWorkforce } from '../../../../bench/workforce';
import { createCompany, setUpServer } from '../support';

const server = setUpServer();

const readDocument = async () => (await fetch(`${server.url}/api/v1/openapi.json`)).json();

test('the OpenAPI file has every operation with its scope, and the webhooks', async () => {
  const { openapi, paths, webhooks } = await readDocument();
  expect(openapi).toMatch(/^3\.1\./);
  const described = Object.values(paths)
    .flatMap(Object.values)
    .map(({ operationId }) => operationId);
  expect(described.sort()).toEqual(allOperations.map(({ name }) => name).sort());
  expect(paths['/employees'].post.security).toContainEqual({ apiKey: ['employees.manage'] });
  expect(paths['/api-keys'].post.security).toEqual([{ session: [] }]);
  expect(Object.keys(webhooks)).toContain('payroll.locked');
});

test('a client from a public generator creates an employee and pages through 10,000', async () => {
  const company = await createCompany(server);
  const ids = await inCompany(server.services, company.id, (scope) => hireWorkforce(scope, 9999));
  const { key } = await company.admin.integrations.createKey({
    label: 'ERP',
    scopes: ['company.read', 'employees.read', 'employees.manage'],
  });

  const output = join(server.services.settings.FILES_DIR, 'client');
  await generateApi({ spec: await readDocument(), output, fileName: 'api.ts', silent: true });
  const { Api } = await import(join(output, 'api.ts'));
  const { employees, people } = new Api({ securityWorker: () => ({ headers: { authorization: `Bearer ${key}` } }) });

  const created = await employees.employeesCreate(company.newEmployee());
  expect((await people.employeesSearch({ ids: [created.data.id] })).data).toMatchObject([created.data]);
  const listed = [];
  for (let offset = 0; offset !== null;) {
    const { data, headers } = await employees.employeesList({ limit: 1000, offset });
    expect(headers.get('content-encoding')).toMatch(/gzip|br/);
    listed.push(...data.items.map(({ id }) => id));
    offset = data.nextOffset;
  }
  expect(listed.sort()).toEqual([...ids, created.data.id].sort());
});
