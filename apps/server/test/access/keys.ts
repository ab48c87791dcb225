import { createKeyHolder } from '../support/keys';

/** Gives the company's one key for each set of scopes. */
export function keyMaker({ admin }) {
  const made = {};
  return (scopes: readonly string[]) => (made[scopes.join()] ??= createKeyHolder(admin, scopes));
}
