import type { Wording } from '@cloud-hr/rules/text';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';
import { Touchable } from '../actions/Touchable';
import { Icon } from '../content/Icon';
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
  const [chosen] = useUrlParam('tab');
  const tabs = Object.entries(labels).filter(([, label]) => label) as [Key, Wording][];
  const keys = tabs.map(([key]) => key);
  return { tabs, current: keys.find((key) => key === chosen) ?? (keys[0] as Key) };
}

/** A search or an order belongs to the list of the tab that is being left. */
export function showTab(tab: string, filters?: Record<string, string | undefined>): void {
  router.setParams({ tab, search: undefined, sort: undefined, order: undefined, ...filters });
}

const arrow = { width: space(7), height: TOUCH_SIZE, alignItems: 'flex-end', justifyContent: 'center' } as const;

/** When a tab happens to end at the edge, nothing else shows that more follow. */
function useOverflow() {
  const [room, setRoom] = useState(Infinity);
  const [width, setWidth] = useState(0);
  const [isAtEnd, setAtEnd] = useState(false);
  const watch: ScrollViewProps = {
    scrollEventThrottle: 100,
    onContentSizeChange: (next) => setWidth(next),
    onScroll: ({ nativeEvent }) => setAtEnd(nativeEvent.contentOffset.x >= width - room),
  };
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) => setRoom(nativeEvent.layout.width);
  return { watch, onLayout, width, isAtEnd, isTooWide: width > room + space(2) };
}

export function Tabs<Key extends string>({ tabs, current }: TabState<Key>) {
  const { accent } = useColors();
  const isWide = useIsWide();
  const overflow = useOverflow();
  const strip = useRef<ScrollView>(null);
  const [starts, setStarts] = useState<Partial<Record<Key, number>>>({});
  const start = starts[current] ?? 0;
  // A link can open a tab that lies beyond the edge of a phone.
  useEffect(
    () => void strip.current?.scrollTo({ x: Math.max(0, start - space(24)), animated: false }),
    [start, overflow.isTooWide],
  );
  return (
    <View>
      <Row gap={0} onLayout={overflow.onLayout}>
        <ScrollView {...overflow.watch} ref={strip} horizontal showsHorizontalScrollIndicator={false}>
          <Row {...arrowKeys} role="tablist" gap={0}>
            {tabs.map(([key, label]) => (
              <Touchable
                key={key}
                role="tab"
                aria-selected={key === current}
                onLayout={({ nativeEvent: { layout } }) => setStarts((known) => ({ ...known, [key]: layout.x }))}
                onPress={() => showTab(key)}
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
        {overflow.isTooWide && (
          <Touchable
            aria-hidden
            tabIndex={-1}
            hitSlop={space(2)}
            style={arrow}
            onPress={() => strip.current?.scrollTo({ x: overflow.isAtEnd ? 0 : overflow.width })}
          >
            <Icon icon={overflow.isAtEnd ? ChevronLeft : ChevronRight} />
          </Touchable>
        )}
      </Row>
      <Divider />
    </View>
  );
}
