import type { Wording } from '@cloud-hr/rules/text';
import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { Touchable } from '../actions/Touchable';
import { Text } from '../content/Text';
import { Divider, Row } from '../layout/Stack';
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
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row role="tablist" gap={0}>
          {tabs.map(([key, label]) => (
            <Touchable
              key={key}
              role="tab"
              aria-selected={key === current}
              // A search or an order belongs to the list of the tab that is being left.
              onPress={() => router.setParams({ tab: key, search: undefined, sort: undefined, order: undefined })}
              style={{
                minHeight: TOUCH_SIZE,
                justifyContent: 'center',
                paddingHorizontal: space(3),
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
