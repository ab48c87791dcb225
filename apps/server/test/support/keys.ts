import { createClient } from '../../dev/client';

/** A caller with a new API key of this admin's. The key's id is `keyId`. */
export async function createKeyHolder(admin, scopes, details = {}) {
  const { id, key } = await admin.integrations.createKey({ label: 'ERP', scopes, ...details });
  return { ...createClient({ serverUrl: admin.connection.serverUrl, token: key }), keyId: id };
}
