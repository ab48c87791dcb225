import { clockKindLabels, dayStatusLabels } from '@cloud-hr/rules/attendance';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatClockTime } from '@cloud-hr/rules/time';
import { api, useRead } from '#data';
import { Chip, commonText, Facts, Loaded } from '#ui';
import { describeShift, statusTones } from './describe';
import { text } from './text';

/** The day as it stands, for whoever decides a request to correct it. */
export function CorrectionPanel({ requestId }: { requestId: string }) {
  return (
    <Loaded query={useRead(api.attendance.getRequestedDay, { id: requestId })}>
      {(day) => {
        const clocks = day.records.map(({ kind, at, zone }) =>
          joinWordings([clockKindLabels[kind], formatClockTime(at, zone)], ' '),
        );
        return (
          <Facts
            facts={[
              [text.shift, describeShift(day)],
              [text.recorded, clocks.length > 0 ? joinWordings(clocks, '\n') : commonText.none],
              [
                commonText.status,
                <Chip key="status" label={dayStatusLabels[day.status]} tone={statusTones[day.status]} />,
              ],
            ]}
          />
        );
      }}
    </Loaded>
  );
}
