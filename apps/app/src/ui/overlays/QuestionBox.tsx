import type { Wording } from '@cloud-hr/rules/text';
import { ScrollView } from 'react-native';
import { Button } from '../actions/Button';
import { Text } from '../content/Text';
import { uiText } from '../text';
import { space } from '../theme/tokens';
import { DialogButtons } from './DialogFrame';
import { Surface } from './Surface';

export interface Question {
  title: Wording;
  /** What will follow. */
  body: Wording;
  action: Wording;
  danger?: boolean;
}

export type OpenQuestion = Question & { answer(yes: boolean): void };

/** The way out is not called "Cancel", since the action itself may be to cancel something. */
export function QuestionBox({ title, body, action, danger, answer }: OpenQuestion) {
  return (
    <Surface label={title} width={460} onClose={() => answer(false)}>
      <ScrollView contentContainerStyle={{ padding: space(5), paddingBottom: space(1), gap: space(2) }}>
        <Text variant="heading" headingLevel={1}>
          {title}
        </Text>
        <Text color="neutral">{body}</Text>
      </ScrollView>
      <DialogButtons>
        <Button label={uiText.goBack} onPress={() => answer(false)} />
        <Button variant="primary" label={action} danger={danger} onPress={() => answer(true)} />
      </DialogButtons>
    </Surface>
  );
}
