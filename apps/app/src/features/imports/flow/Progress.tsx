import type { ImportStage } from '@cloud-hr/contract/imports';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api, useCall } from '#data';
import { Card, ProgressBar, Row, Stack, Text } from '#ui';
import { text } from './text';

/** The stretch of the bar that each stage fills. */
const stretches: Record<ImportStage, [from: number, to: number]> = {
  reading: [5, 15],
  checking: [15, 45],
  matching: [45, 100],
  saving: [45, 100],
};

/** Never goes back, though the server knows nothing of work that has just ended. */
function useProgress(fileId: string | null) {
  const call = useCall();
  const { data } = useQuery({
    queryKey: [api.imports.getProgress.name, fileId],
    queryFn: fileId ? ({ signal }) => call(api.imports.getProgress, { fileId }, signal) : skipToken,
    refetchInterval: 700,
    meta: { saved: false },
    gcTime: 0,
  });
  const [reached, setReached] = useState({ label: text.uploading, percent: 0 });
  const { stage = 'reading', percent: ofStage = 0 } = data ?? {};
  const [from, to] = stretches[stage];
  const percent = Math.round(from + ((to - from) * ofStage) / 100);
  if (fileId && percent > reached.percent) setReached({ label: text.stages[stage], percent });
  return reached;
}

interface ProgressProps {
  /** Null while the file is on its way. */
  fileId: string | null;
  fileName: string;
  isSaving: boolean;
}

export function Progress({ fileId, fileName, isSaving }: ProgressProps) {
  const { label, percent } = useProgress(fileId);
  return (
    <Card title={fileName} subtitle={isSaving ? text.savingHint : text.checkingHint}>
      <Stack gap={2} aria-busy>
        <Row>
          <Stack grow>
            <Text>{label}</Text>
          </Stack>
          <Text strong>{`${percent}%`}</Text>
        </Row>
        <ProgressBar label={label} value={percent} max={100} />
      </Stack>
    </Card>
  );
}
