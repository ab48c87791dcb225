import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useEffectEvent } from 'react';
import { api, usePagedList } from '#data';
import { IconButton, Row, Text } from '#ui';
import { text } from './text';

/** Walks through a run's payslips in the order, and within the search, of the list that this one was opened from. */
export function PayslipStepper({ runId, payslipId }: { runId: string; payslipId: string }) {
  const { data: slips = [], paged } = usePagedList(api.payroll.listRunPayslips, { id: runId });
  const place = slips.findIndex(({ id }) => id === payslipId);
  const isLastLoaded = place === slips.length - 1;
  const loadMore = useEffectEvent(() => paged?.loadMore?.());
  useEffect(() => {
    if (isLastLoaded) loadMore();
  }, [isLastLoaded, place]);

  if (place < 0 || !paged || paged.total < 2) return null;
  function stepBy(step: number) {
    const next = slips[place + step];
    return { disabled: !next, onPress: () => router.setParams({ payslipId: next?.id }) };
  }
  return (
    <Row gap={0}>
      <IconButton icon={ChevronLeft} label={text.previous} {...stepBy(-1)} />
      <Text variant="small" color="muted">
        {text.placeOf(place + 1, paged.total)}
      </Text>
      <IconButton icon={ChevronRight} label={text.next} {...stepBy(1)} />
    </Row>
  );
}
