import { inCompany } from '#pipeline';
import { createKeyHolder } from '../support/keys';

/** Gives the company's one key for each set of scopes. */
export function keyMaker({ admin }) {
  const made = {};
  return (scopes: readonly string[]) => (made[scopes.join()] ??= createKeyHolder(admin, scopes));
}

/** Only its uploader may attach an upload, so for the time of one call the cases' uploads become the key's. */
export async function withUploadsLent({ services }, companyId: string, { keyId }, call) {
  const inOurs = (query) => inCompany(services, companyId, ({ db }) => query(db).execute());
  const holdFor = (heldFor, id) => inOurs((db) => db.updateTable('files').set({ heldFor }).where('id', '=', id));
  const uploads = await inOurs((db) => db.selectFrom('files').selectAll().where('heldFor', 'is not', null));
  for (const { id } of uploads) await holdFor(keyId, id);
  const outcome = await call();
  for (const { id, heldFor } of uploads) await holdFor(heldFor, id);
  return outcome;
}
