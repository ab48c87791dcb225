import { joinWordings } from '@cloud-hr/rules/text';
import { api, useRead } from '#data';
import { ProgressBar, Stack, Text } from '#ui';
import { text } from './text';

export function Progress({ fileId }: { fileId: string }) {
  const progress = useRead(api.imports.getProgress, { fileId }, { live: true, pollWhile: () => true });
  const { stage = 'reading', percent = 0 } = progress.data ?? {};
  return (
    <Stack gap={1} aria-busy>
      <Text variant="small" color="muted">
        {joinWordings([text.stages[stage], percent > 0 && `${percent}%`], ' ')}
      </Text>
      <ProgressBar label={text.stages[stage]} value={percent} max={100} />
    </Stack>
  );
}
