import type { HolidayKind, Shift, SupersededSchedule } from '@cloud-hr/rules/calendar';
import type { DaysPerWeek } from '@cloud-hr/rules/employment';
import type { LocalDate } from '@cloud-hr/rules/time';
import type { Religion } from '@cloud-hr/rules/worker';
import type { Generated } from 'kysely';
import type { Json, OptionalJson, Owned, RevisedRecord } from '#platform/database';

declare module '#platform/database' {
  interface Tables {
    workSchedules: RevisedRecord & {
      name: string;
      daysPerWeek: DaysPerWeek;
      cycle: Json<(Shift | null)[]>;
      anchor: LocalDate;
      worksOnHolidays: boolean;
      superseded: OptionalJson<SupersededSchedule[]>;
      archived: Generated<boolean>;
    };
    scheduleAssignments: RevisedRecord & {
      scheduleId: string;
      orgUnitId: string | null;
      employeeId: string | null;
      validFrom: LocalDate;
      validTo: LocalDate | null;
    };
    rosterDays: Owned & { employeeId: string; date: LocalDate; shift: Json<Shift | null> };
    holidayChanges: Owned & {
      date: LocalDate;
      kind: HolidayKind;
      name: string | null;
      thrFor: Generated<Religion[]>;
      locationIds: Generated<string[]>;
      revision: Generated<number>;
    };
    cutiBersamaChoices: Owned & { fromYear: number; observed: boolean };
  }
}
