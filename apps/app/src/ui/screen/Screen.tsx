import type { Wording } from '@cloud-hr/rules/text';
import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useEffect, useRef, type ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { Button } from '../actions/Button';
import { IconButton } from '../actions/IconButton';
import { Menu } from '../actions/Menu';
import type { Action, Actions } from '../actions/Touchable';
import { Avatar } from '../content/Avatar';
import { Chip, type ChipProps } from '../content/Chip';
import type { Glyph } from '../content/Icon';
import { Text } from '../content/Text';
import { startTabbingAt } from '../desktop';
import { Row, Stack } from '../layout/Stack';
import { useIsWide } from '../layout/useIsWide';
import { commonText } from '../text';
import { useColors, useSay } from '../theme/Preferences';
import { space } from '../theme/tokens';
import { AboveKeyboard } from './AboveKeyboard';
import { FillContext } from './FillContext';
import { usePullToRefresh } from './refreshing';
import { usePageTitle } from './usePageTitle';
import { useUrlParam } from './useUrlParam';

interface ScreenProps {
  title: Wording;
  subtitle?: Wording;
  /** For a screen about one person: their name, whose initials stand before the title. */
  avatar?: string;
  /** Where Back leads when this screen was opened directly. */
  back?: string;
  /** The one primary action: beside the title on a wide screen, under the thumb on a phone. */
  action?: Action | false;
  /** A second action that should be in view. A phone shows its icon only. */
  otherAction?: (Action & { icon: Glyph }) | false;
  /** Further actions, in a menu. */
  more?: Actions;
  /** Beside the title on a wide screen, and under it on a phone. */
  status?: ChipProps | false;
  /** Sits beside the title: a stepper, a bell. */
  aside?: ReactNode;
  /** For forms and reading. */
  narrow?: boolean;
  /** For a screen that is one long list: the list scrolls, not the screen. */
  fill?: boolean;
  children: ReactNode;
}

/** The characters that a phone's title has room for in the large type. */
const LONG_TITLE = 26;

export function goBack(fallback: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** A save can lead on to another tab while the screen is scrolled down. */
function useTopOfEachTab() {
  const scroller = useRef<ScrollView>(null);
  const [tab] = useUrlParam('tab');
  useEffect(() => {
    if (tab) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [tab]);
  return scroller;
}

export function Screen({
  title,
  subtitle,
  avatar,
  back,
  action,
  otherAction,
  more = [],
  status,
  aside,
  narrow,
  fill = false,
  children,
}: ScreenProps) {
  const isWide = useIsWide();
  const { ground, line } = useColors();
  const scroller = useTopOfEachTab();
  const pullToRefresh = usePullToRefresh();
  const heading = useSay()(title);
  usePageTitle(heading);
  const margin = space(isWide ? 6 : 4);
  const column = {
    width: '100%',
    maxWidth: narrow ? 760 : 1320,
    alignSelf: 'center',
    paddingHorizontal: margin,
  } as const;
  const body = { ...column, gap: space(4), paddingBottom: margin };
  const chip = status && <Chip {...status} />;
  const primary = action && <Button variant="primary" {...action} />;

  return (
    <AboveKeyboard role="main" style={{ flex: 1, backgroundColor: ground }}>
      <Row ref={startTabbingAt} style={[column, { minHeight: space(isWide ? 22 : 16), paddingVertical: space(2) }]}>
        {back !== undefined && (
          <View style={{ marginLeft: -space(3), marginRight: -space(1) }}>
            <IconButton label={commonText.back} icon={ArrowLeft} onPress={() => goBack(back)} />
          </View>
        )}
        {isWide && avatar !== undefined && (
          <View style={{ marginRight: space(1) }}>
            <Avatar name={avatar} size={52} />
          </View>
        )}
        <Stack grow gap={0}>
          <Text variant={isWide || heading.length <= LONG_TITLE ? 'title' : 'heading'} headingLevel={1} lines={2}>
            {title}
          </Text>
          <Row wrap style={{ rowGap: space(0.5) }}>
            {subtitle !== undefined && (
              <Text variant="small" color="muted" lines={3}>
                {subtitle}
              </Text>
            )}
            {!isWide && chip}
          </Row>
        </Stack>
        {isWide && chip}
        {aside}
        {otherAction && (isWide ? <Button {...otherAction} /> : <IconButton {...otherAction} />)}
        <Menu actions={more} />
        {isWide && primary}
      </Row>
      <FillContext value={fill}>
        {fill ? (
          <View style={[body, { flex: 1 }, !isWide && { paddingBottom: 0 }]}>{children}</View>
        ) : (
          <ScrollView
            ref={scroller}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={body}
            refreshControl={<RefreshControl {...pullToRefresh} />}
          >
            {children}
          </ScrollView>
        )}
      </FillContext>
      {!isWide && primary && (
        <View style={[column, { paddingVertical: space(2), borderTopWidth: 1, borderColor: line }]}>{primary}</View>
      )}
    </AboveKeyboard>
  );
}
