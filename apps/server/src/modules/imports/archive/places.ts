import { importRefusals } from '@cloud-hr/contract/imports';
import type { Scope } from '#pipeline';

const DOWNLOADS_OF_A_COMPANY = 2;
const SHARE_OF_CONNECTIONS = 1 / 4;

const taken = new Map<string, number>();

/** Room for so many at once in this process. `take` gives the function that frees the place. */
function placesFor(name: string, most: number) {
  const count = () => taken.get(name) ?? 0;
  function check(): void {
    if (count() >= most) throw importRefusals.archiveBusy();
  }
  function take(): () => void {
    check();
    taken.set(name, count() + 1);
    return () => void (count() > 1 ? taken.set(name, count() - 1) : taken.delete(name));
  }
  return { check, take };
}

/** An archive holds temporary disk space until it has been sent. */
export const downloadPlaces = ({ companyId }: Scope) => placesFor(companyId, DOWNLOADS_OF_A_COMPANY);

/** It holds a database connection while it is built, which can take minutes. */
export const buildPlaces = ({ services }: Scope) =>
  placesFor('builds', Math.ceil(services.settings.DATABASE_CONNECTIONS * SHARE_OF_CONNECTIONS));
