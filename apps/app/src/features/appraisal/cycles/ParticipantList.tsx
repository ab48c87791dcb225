import { appraisalStatusLabels, type CycleRow } from '@cloud-hr/contract/appraisal';
import { joinWordings } from '@cloud-hr/rules/text';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { api, usePagedList } from '#data';
import { UnitFilter } from '#features/people';
import { commonText, DataList, optionsFrom, Select, useUrlChoice, useUrlParam } from '#ui';
import { employeeColumns, raterColumn, resultColumns } from '../columns';
import { useReview } from '../review/useReview';
import { text as appraisalText } from '../text';
import { text } from './text';

const statuses = {
  draft: appraisalText.withRater,
  submitted: appraisalText.withHr,
  finalized: appraisalStatusLabels.finalized,
  withoutRater: appraisalText.raterConcern.missing,
};

export function ParticipantList({ cycle }: { cycle: CycleRow }) {
  const [status, setStatus] = useUrlChoice('status', statuses);
  const [orgUnitId, setUnit] = useUrlParam('unit');
  const source = usePagedList(api.appraisal.list, { cycleId: cycle.id, status, orgUnitId, sort: 'fullName' });
  const review = useReview(source.data);
  return (
    <>
      <DataList
        searchable
        title={joinWordings([appraisalText.results, cycle.period], ' ')}
        source={source}
        columns={[...employeeColumns, raterColumn, ...resultColumns(null)]}
        filters={
          <>
            <UnitFilter value={orgUnitId} onChange={setUnit} />
            <Select
              label={commonText.status}
              blank={commonText.allStatuses}
              options={optionsFrom(statuses)}
              value={status}
              onChange={setStatus}
            />
          </>
        }
        isFiltered={Boolean(status ?? orgUnitId)}
        onOpen={({ id }) => router.push(`/appraisals/${id}`)}
        actions={cycle.status === 'open' ? (row) => [...review.actionsFor(row), review.removing(row)] : undefined}
        empty={{ icon: Users, title: text.nobody }}
      />
      {review.dialog}
    </>
  );
}
