import { exitReasonLabels } from '@cloud-hr/contract/employees';
import { imports } from '@cloud-hr/contract/imports';
import { indexBy, unique } from '@cloud-hr/rules/lists';
import { joinWordings } from '@cloud-hr/rules/text';
import { later, yearOf } from '@cloud-hr/rules/time';
import { listLocations } from '#modules/companies';
import { audit, implement } from '#pipeline';
import { mapYielding } from '#platform/yielding';
import { termsFinder } from '../moves';
import { asChoice, type Field } from '../table';
import { writeWorded } from '../worded-sheet';
import { job, locationField, profile } from './fields';
import { readRecords, type OnRecord } from './records';
import { readStructure } from './structure';
import { text } from './text';

function cellOf(field: Field, value: unknown) {
  if (value === null || value === undefined) return null;
  return field.kind === 'text' ? field.show(value) : (value as string | number);
}

export const exportHandlers = implement(imports, {
  async exportEmployees(scope, { format, language }) {
    const { today } = scope;
    const records = await readRecords(scope, yearOf(today));
    const [{ positions }, termsOn] = [await readStructure(scope), await termsFinder(scope)];
    const byId = indexBy(records, ({ id }) => id);

    /** The first of these that has a field gives its value. */
    function sourcesOf(record: OnRecord): Record<string, unknown>[] {
      const terms = termsOn(record.id, later(today, record.joinDate));
      const position = positions.get(terms?.positionId ?? '');
      const worded = {
        unit: position?.path.join(' > '),
        position: position?.title,
        grade: position?.grade.toString(),
        manager: byId.get(terms?.managerId ?? '')?.number,
        // Left blank, it follows a corrected join date.
        serviceDate: record.serviceDate === record.joinDate ? null : record.serviceDate,
      };
      return [worded, terms ?? {}, record];
    }

    const { lastName, division, section, leavingReason, ...written } = job;
    const columns = unique<Field>([
      job.number,
      profile.fullName,
      profile.nik,
      ...Object.values(written),
      { ...leavingReason, ...asChoice(exitReasonLabels) },
      locationField(await listLocations(scope)),
      ...Object.values(profile),
    ]);
    const rows = await mapYielding(records, (record) => {
      const sources = sourcesOf(record);
      return columns.map((field) => cellOf(field, sources.find((source) => field.key in source)?.[field.key]));
    });
    audit(scope, { subject: text.exportTitle });
    return writeWorded(scope, language, { title: joinWordings([text.exportTitle, today], ' '), format, columns, rows });
  },
});
