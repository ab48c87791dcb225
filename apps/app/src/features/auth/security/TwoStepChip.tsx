import { Chip } from '#ui';
import { text } from './text';

export function TwoStepChip({ isOn }: { isOn: boolean }) {
  return <Chip label={isOn ? text.on : text.off} tone={isOn ? 'success' : 'neutral'} />;
}
