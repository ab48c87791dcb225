import { addMonths } from '@cloud-hr/rules/time';
import { createClient } from '../client';
import type { Demo } from './group';

export async function seedIntegrations({ server, today, factory }: Demo): Promise<void> {
  const { integrations } = factory.admin;
  const { key } = await integrations.createKey({
    label: 'Sistem akuntansi',
    scopes: ['payroll.read', 'employees.read', 'company.read'],
    expiresOn: addMonths(today, 12),
  });
  await createClient({ serverUrl: server.url, token: key }).employees.list();
  await integrations.createKey({ label: 'Mesin sidik jari pabrik', scopes: ['attendance.manage'] });
  const { id } = await integrations.createKey({ label: 'Aplikasi kantin lama', scopes: ['employees.read'] });
  await integrations.revokeKey({ id });

  // Paused, so that the demo calls nobody.
  await integrations.createWebhook({
    label: 'Sistem akuntansi',
    url: 'https://akuntansi.example.com/hooks/cloud-hr',
    events: ['employee.changed', 'payroll.locked'],
    active: false,
  });
}
