import type { Wording } from '@cloud-hr/rules/text';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Touchable } from '../actions/Touchable';
import { Text } from '../content/Text';
import { arrowKeys } from '../desktop';
import { Divider, Row } from '../layout/Stack';
import { useIsWide } from '../layout/useIsWide';
import { useColors } from '../theme/Preferences';
import { space, TOUCH_SIZE } from '../theme/tokens';
import { useUrlParam } from './useUrlParam';

export interface TabState<Key extends string> {
  tabs: [Key, Wording][];
  current: Key;
}

/** Tabs kept in the address. `false` hides one, and the first is the default. */
export function useTabs<Key extends string>(labels: Record<Key, Wording | false>): TabState<Key> {
  const [chosen] = useUrlParam<Key>('tab');
  const tabs = Object.entries(labels).filter(([, label]) => label) as [Key, Wording][];
  const keys = tabs.map(([key]) => key);
  return { tabs, current: keys.find((key) => key === chosen) ?? (keys[0] as Key) };
}

export function Tabs<Key extends string>({ tabs, current }: TabState<Key>) {
  const { accent } = useColors();
  const isWide = useIsWide();
  const strip = useRef<ScrollView>(null);
  const [starts, setStarts] = useState<Partial<Record<Key, number>>>({});
  const start = starts[current] ?? 0;
  // A link can open a tab that lies beyond the edge of a phone.
  useEffect(() => void strip.current?.scrollTo({ x: Math.max(0, start - space(24)), animated: false }), [start]);
  return (
    <View>
      <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false}>
        <Row {...arrowKeys} role="tablist" gap={0}>
          {tabs.map(([key, label]) => (
            <Touchable
              key={key}
              role="tab"
              aria-selected={key === current}
              onLayout={({ nativeEvent: { layout } }) => setStarts((known) => ({ ...known, [key]: layout.x }))}
              // A search or an order belongs to the list of the tab that is being left.
              onPress={() => router.setParams({ tab: key, search: undefined, sort: undefined, order: undefined })}
              style={{
                minHeight: TOUCH_SIZE,
                justifyContent: 'center',
                paddingHorizontal: space(isWide ? 3 : 2),
                borderBottomWidth: 2,
                borderColor: key === current ? accent : 'transparent',
              }}
            >
              <Text strong color={key === current ? 'accent' : 'muted'}>
                {label}
              </Text>
            </Touchable>
          ))}
        </Row>
      </ScrollView>
      <Divider />
    </View>
  );
}
