import type { Wording } from '@cloud-hr/rules/text';
import { addPeriods, formatPeriod, type Period } from '@cloud-hr/rules/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { IconButton } from '../actions/IconButton';
import { Text } from '../content/Text';
import { Row } from '../layout/Stack';
import { useCardStyle } from '../layout/useCardStyle';
import { uiText } from '../text';
import { radius } from '../theme/tokens';

interface StepperProps {
  shown: Wording;
  previous: Wording;
  next: Wording;
  /** Enough for the longest value, so that the arrows stay where they are. */
  minWidth?: number;
  onStep(by: number): void;
}

export function Stepper({ shown, previous, next, minWidth = 224, onStep }: StepperProps) {
  return (
    <Row
      justify="space-between"
      aria-live="polite"
      style={[useCardStyle(), { borderRadius: radius.control, minWidth }]}
    >
      <IconButton label={previous} icon={ChevronLeft} onPress={() => onStep(-1)} />
      <Text strong>{shown}</Text>
      <IconButton label={next} icon={ChevronRight} onPress={() => onStep(1)} />
    </Row>
  );
}

export function MonthStepper({ value, onChange }: { value: Period; onChange(period: Period): void }) {
  return (
    <Stepper
      shown={formatPeriod(value)}
      previous={uiText.previousMonth}
      next={uiText.nextMonth}
      onStep={(by) => onChange(addPeriods(value, by))}
    />
  );
}

export function YearStepper({ value, onChange }: { value: number; onChange(year: number): void }) {
  return (
    <Stepper
      shown={String(value)}
      minWidth={150}
      previous={uiText.previousYear}
      next={uiText.nextYear}
      onStep={(by) => onChange(value + by)}
    />
  );
}
