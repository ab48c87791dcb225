import { useUrlPeriod } from '#data';
import { UnitFilter } from '#features/people';
import { MonthStepper, useUrlParam } from '#ui';

export function useMonthFilters() {
  const [[period, setPeriod], [orgUnitId, setUnit]] = [useUrlPeriod(), useUrlParam('unit')];
  const filters = (
    <>
      <MonthStepper value={period} onChange={setPeriod} />
      <UnitFilter value={orgUnitId} onChange={setUnit} />
    </>
  );
  return { period, orgUnitId, filters, isFiltered: orgUnitId !== undefined };
}
