import { employees } from '@cloud-hr/contract/employees';
import { indexBy, unique } from '@cloud-hr/rules/lists';
import type { Phrase } from '@cloud-hr/rules/text';
import { yearOf } from '@cloud-hr/rules/time';
import { findMinimumWages, listLocations } from '#modules/companies';
import { editEmployees, hireEmployees } from '#modules/employees';
import { extendTree } from '#modules/organization';
import { nothingPlanned, savingAs, type Kind } from '../kind';
import { gatherMoves } from '../moves';
import { job, locationField, profile } from './fields';
import { managersFirst, planHire } from './hires';
import { colleaguesAmong, identify } from './identities';
import { readRecords, readRegister } from './records';
import { planStructure } from './structure';
import { text } from './text';
import { planUpdate } from './updates';

const NAMES_SHOWN = 15;

function noticeOf(word: (names: string) => Phrase, all: string[]): Phrase[] {
  const names = unique(all);
  const more = names.length > NAMES_SHOWN ? ` (+${names.length - NAMES_SHOWN})` : '';
  return names.length > 0 ? [word(names.slice(0, NAMES_SHOWN).join(', ') + more)] : [];
}

export const importEmployees: Kind = async (scope, { date = scope.today }) => {
  const [locations, wages] = [await listLocations(scope), await findMinimumWages(scope)];
  const location = locationField(locations);
  const minimumWageAt = (id: string | null) => wages.on(id ?? locations[0]?.id ?? '', date)?.value;
  return {
    fields: unique([
      job.number,
      profile.fullName,
      profile.nik,
      ...Object.values(job),
      location,
      ...Object.values(profile),
    ]),
    async plan(table) {
      if (!table.needs(job.number, profile.nik)) return nothingPlanned;
      const register = await readRegister(scope);
      const identities = await identify(scope, table, register);
      const knownIds = [...identities.values()].flatMap(({ id, isNew }) => (isNew ? [] : id));
      const records = indexBy(await readRecords(scope, yearOf(date), knownIds), ({ id }) => id);
      const [structure, moves] = [await planStructure(scope), await gatherMoves(scope, knownIds)];
      const context = {
        date,
        location,
        minimumWageAt,
        structure,
        moves,
        colleagues: colleaguesAmong(register, identities.values()),
      };

      const entries = await table.read((row) => {
        const person = identities.get(row);
        if (!person) return null;
        const record = records.get(person.id);
        return record ? planUpdate(context, row, person, record) : planHire(context, row, person);
      });
      const hires = managersFirst(entries.filter((entry) => 'hire' in entry));
      const edits = entries.flatMap((entry) => ('edit' in entry && entry.edit) || []);

      const { newUnits, newPositions } = structure;
      const { notices, ...saving } = moves.planned(
        [
          () => extendTree(scope, newUnits, newPositions),
          ...savingAs(scope, employees.create, hires, (batch) => hireEmployees(scope, batch)),
        ],
        savingAs(scope, employees.updatePersonal, edits, (batch) => editEmployees(scope, batch)),
      );
      const units = newUnits.map(({ name }) => name);
      const positions = newPositions.map(({ title }) => title);
      const additions = [...noticeOf(text.newUnits, units), ...noticeOf(text.newPositions, positions)];
      return { entries, ...saving, notices: [...additions, ...notices] };
    },
  };
};
