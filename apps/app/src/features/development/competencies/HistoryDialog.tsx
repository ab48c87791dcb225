import { levelLabels, levelSourceLabels, type EmployeeCompetency } from '@cloud-hr/contract/development';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDate } from '@cloud-hr/rules/time';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Pencil from 'lucide-react-native/icons/pencil';
import { Chip, Dialog, Divider, ListRow, Section, Stack, Text, Timeline } from '#ui';
import { levelOptions } from './levels';
import { text } from './text';

const icons = { assessment: ClipboardCheck, program: GraduationCap, manual: Pencil };

export function HistoryDialog({ competency, onClose }: { competency: EmployeeCompetency; onClose(): void }) {
  const { name, description, actual, target, history } = competency;
  const steps = history.map(({ level, date, source, note, recordedBy }) => ({
    icon: icons[source],
    title: text.level(level),
    detail: joinWordings([formatDate(date), levelSourceLabels[source], recordedBy]),
    content: note ? <Text>{note}</Text> : null,
  }));
  return (
    <Dialog title={name} onClose={onClose}>
      {description ? <Text>{description}</Text> : null}
      <Stack gap={0}>
        {levelOptions(competency).map(({ value, label, detail }) => (
          <ListRow
            key={value}
            title={label}
            detail={detail}
            aside={
              <Stack gap={1} align="flex-end">
                {value === actual && <Chip tone="accent" label={levelLabels.actual} />}
                {value === target && <Chip label={text.target} />}
              </Stack>
            }
          />
        ))}
      </Stack>
      <Divider />
      <Section title={text.history}>
        {steps.length > 0 ? <Timeline steps={steps} /> : <Text color="muted">{text.unassessed}</Text>}
      </Section>
    </Dialog>
  );
}
