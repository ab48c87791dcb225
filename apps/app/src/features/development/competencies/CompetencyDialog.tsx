import { competencyLabels, MAX_LEVELS, MIN_LEVELS, type Competency } from '@cloud-hr/contract/development';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { api, useOperationForm } from '#data';
import { Button, commonText, FormDialog, Row, TextField, useSay, useIsWide } from '#ui';
import { text, usualLevels } from './text';

export function CompetencyDialog({ competency, onClose }: { competency?: Competency; onClose(): void }) {
  const say = useSay();
  const form = useOperationForm(competency ? api.development.updateCompetency : api.development.createCompetency, {
    values: competency ?? { levelDescriptions: usualLevels.map(say) },
    done: commonText.saved,
    onDone: onClose,
  });
  const isWide = useIsWide();
  const levels = form.watch('levelDescriptions');
  const setLevels = (next: string[]) => form.setValue('levelDescriptions', next, { shouldDirty: true });
  return (
    <FormDialog form={form} title={competency ? text.edit : text.add} onClose={onClose}>
      <TextField form={form} name="name" label={competencyLabels.name} />
      <TextField form={form} name="description" label={competencyLabels.description} kind="multiline" optional />
      {levels.map((_, n) => (
        <TextField
          key={n}
          form={form}
          name={`levelDescriptions.${n}`}
          label={text.level(n + 1)}
          kind={isWide ? undefined : 'multiline'}
        />
      ))}
      <Row wrap>
        {levels.length < MAX_LEVELS && (
          <Button variant="plain" icon={Plus} label={text.addLevel} onPress={() => setLevels([...levels, ''])} />
        )}
        {levels.length > MIN_LEVELS && (
          <Button
            variant="plain"
            icon={Minus}
            label={text.removeLevel(levels.length)}
            onPress={() => setLevels(levels.slice(0, -1))}
          />
        )}
      </Row>
    </FormDialog>
  );
}
