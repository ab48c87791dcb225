import { indexBy } from '@cloud-hr/rules/lists';
import { headOfficeNitku, sixteenDigits } from '@cloud-hr/rules/tax';
import { yearOf, type LocalDate } from '@cloud-hr/rules/time';
import type { RawBuilder } from 'kysely';
import { findCompany } from '#modules/companies';
import { employeesOn, personColumns, ptkpStatusIn } from '#modules/employees';
import type { Scope } from '#pipeline';
import type { Taxpayer, Withholder } from './tables';

/** The people who meet a condition, by name, each with both sides of their slip as of a day. */
export async function readParties(scope: Scope, day: LocalDate, condition: RawBuilder<boolean>) {
  const { name, npwp, nitku, signerName } = await findCompany(scope);
  const locations = indexBy(
    await scope.db.selectFrom('workLocations').select(['id', 'nitku']).execute(),
    ({ id }) => id,
  );
  const people = await employeesOn(scope, day)
    .select([...personColumns, 'searchText', 'locationId', 'joinDate', 'endDate', 'leavingReason'])
    .select(['nik', 'npwp', 'address', 'sex', 'nationality', 'passportNumber', 'birthDate', 'birthPlace'])
    .select(['foreignTin', 'taxCountry', 'kitasNumber', 'domicileReceipt', 'hasSecondEmployer'])
    .select(['taxTreatment', 'earlierTreatments', 'taxMethod', ptkpStatusIn(yearOf(day)).as('ptkpStatus')])
    .where(condition)
    .orderBy('searchText')
    .orderBy('employees.id')
    .execute();

  return people.map((person) => {
    const { number, address, sex, nationality, passportNumber } = person;
    const withholder: Withholder = {
      name,
      signerName,
      npwp: npwp && sixteenDigits(npwp),
      nitku: locations.get(person.locationId)?.nitku ?? nitku ?? (npwp && headOfficeNitku(npwp)),
    };
    const tin = person.nik ?? (person.npwp && sixteenDigits(person.npwp));
    const taxpayer: Taxpayer = {
      number,
      name: person.fullName,
      tin,
      address,
      sex,
      position: person.positionTitle,
      nationality,
      passportNumber,
    };
    if (person.hasSecondEmployer) taxpayer.hasSecondEmployer = true;
    return { person, withholder, taxpayer };
  });
}

export type Parties = Awaited<ReturnType<typeof readParties>>[number];
