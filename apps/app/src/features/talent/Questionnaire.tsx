import { joinWordings, type Wording } from '@cloud-hr/rules/text';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Card, commonText, Notice, Screen, space, Text, useColors, type Action, type Actions } from '#ui';
import { Progress } from './Progress';
import { text } from './text';
import type { DraftState } from './useDraft';

interface Prompt {
  id: string;
  title: Wording;
  subtitle?: Wording;
  isAnswered: boolean;
  content: ReactNode;
}

export interface Heading {
  title: Wording;
  subtitle: Wording;
  back: string;
  more: Actions;
}

interface QuestionnaireProps extends Heading {
  draft: DraftState;
  intro?: ReactNode;
  prompts: Prompt[];
  /** Pressed only once every prompt is answered. Before that, the first one left is brought into view. */
  submit: Action;
  children?: ReactNode;
}

/** A screen of questions, whose progress and saving stay in view while they scroll. */
export function Questionnaire({ draft, intro, prompts, submit, children, ...screen }: QuestionnaireProps) {
  const { danger } = useColors();
  const [wasTried, setTried] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const firstLeft = useRef<View>(null);
  const left = prompts.filter(({ isAnswered }) => !isAnswered);

  function trySubmit() {
    draft.saveNow();
    setTried(true);
    if (left.length === 0) submit.onPress?.();
    else if (content.current)
      firstLeft.current?.measureLayout(content.current, (_, y) => scroller.current?.scrollTo({ y }));
  }

  return (
    <Screen fill narrow {...screen} action={{ ...submit, onPress: trySubmit }}>
      <Progress
        label={joinWordings([text.answered, text.draft[draft.status]])}
        done={prompts.length - left.length}
        all={prompts.length}
      />
      {draft.failure && (
        <Notice tone="warning" action={draft.failure.isPassing && { label: commonText.retry, onPress: draft.saveNow }}>
          {draft.failure.message}
        </Notice>
      )}
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
        <View ref={content} collapsable={false} style={{ gap: space(4), paddingBottom: space(2) }}>
          {intro}
          {prompts.map((prompt) => {
            const isMissing = wasTried && !prompt.isAnswered;
            return (
              <View key={prompt.id} ref={prompt === left[0] ? firstLeft : undefined} collapsable={false} role="group">
                <Card title={prompt.title} subtitle={prompt.subtitle} style={isMissing && { borderColor: danger }}>
                  {isMissing && (
                    <View role="alert">
                      <Text strong color="danger">
                        {text.needsAnswer}
                      </Text>
                    </View>
                  )}
                  {prompt.content}
                </Card>
              </View>
            );
          })}
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}
