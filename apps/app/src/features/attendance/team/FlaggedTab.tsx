import { reviewLabels, type ListedRecord } from '@cloud-hr/contract/attendance';
import { clockFlagLabels, clockKindLabels } from '@cloud-hr/rules/attendance';
import { formatInstant } from '@cloud-hr/rules/time';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { api, usePagedList } from '#data';
import { personColumns } from '#features/people';
import { Chips, commonText, DataList, optionsFrom, Select, useUrlChoice, type Column } from '#ui';
import { describeDistance, describeFlags } from '../describe';
import { chipOf } from '../FlagChips';
import { text as historyText } from '../history/text';
import { ReviewDialog } from './ReviewDialog';
import { text } from './text';

const words = text.flagged;

const columns: Column<ListedRecord>[] = [
  ...personColumns(({ employee }: ListedRecord) => employee),
  {
    title: words.clock,
    value: ({ at, zone }) => formatInstant(at, zone),
    sortValue: ({ at }) => at,
    detail: ({ kind }) => clockKindLabels[kind],
    width: 2,
  },
  {
    title: historyText.evidence.place,
    value: ({ distanceM, siteName }) => (distanceM === null ? null : describeDistance(distanceM, siteName)),
    sortValue: ({ distanceM }) => distanceM,
    width: 2,
  },
  {
    title: words.flags,
    value: ({ flags }) => describeFlags(flags),
    render: ({ flags }) => <Chips chips={flags.map(chipOf)} />,
    width: 2,
  },
];

export function FlaggedTab() {
  const [[review = 'pending', setReview], [flag, setFlag]] = [
    useUrlChoice('review', reviewLabels),
    useUrlChoice('flag', clockFlagLabels),
  ];
  const [opened, open] = useState<ListedRecord>();
  const clocks = usePagedList(api.attendance.listFlagged, { review, flag });

  /** Working through the queue takes one tap a clock. */
  function openNext() {
    const queue = review === 'pending' ? (clocks.data ?? []) : [];
    open(queue[queue.findIndex(({ id }) => id === opened?.id) + 1]);
  }

  return (
    <>
      <DataList
        title={words.title}
        source={clocks}
        columns={columns}
        onOpen={open}
        isFiltered={review !== 'pending' || flag !== undefined}
        empty={{ icon: CircleCheck, tone: 'success', title: words.none, hint: words.noneHint }}
        filters={
          <>
            <Select label={commonText.status} options={optionsFrom(reviewLabels)} value={review} onChange={setReview} />
            <Select
              label={words.flags}
              blank={words.allFlags}
              options={optionsFrom(clockFlagLabels)}
              value={flag}
              onChange={setFlag}
            />
          </>
        }
      />
      {opened && <ReviewDialog key={opened.id} record={opened} onDecided={openNext} onClose={() => open(undefined)} />}
    </>
  );
}
