import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useEffectEvent } from 'react';
import { AppState, View } from 'react-native';
import { api, useCompany, useRead } from '#data';
import { IconButton, radius, space, Text, useColors } from '#ui';
import { text } from './text';

const RECOUNT_MS = 60_000;
const MOST_SHOWN = 99;

const badge = {
  position: 'absolute',
  top: space(1),
  left: space(6),
  minWidth: space(4),
  paddingHorizontal: space(1),
  borderRadius: radius.round,
  pointerEvents: 'none',
} as const;

function CountedBell() {
  const { danger } = useColors();
  const count = useRead(api.notifications.countUnread, {});
  const recount = useEffectEvent(() => AppState.currentState === 'active' && count.reload?.());
  useEffect(() => {
    const timer = setInterval(() => recount(), RECOUNT_MS);
    return () => clearInterval(timer);
  }, []);

  const unread = count.data?.unread ?? 0;
  return (
    <View>
      <IconButton href="/notifications" icon={Bell} label={unread > 0 ? text.withUnread(unread) : text.title} />
      {unread > 0 && (
        <View aria-hidden style={[badge, { backgroundColor: danger }]}>
          <Text variant="tiny" strong color="inverse" align="center">
            {unread > MOST_SHOWN ? `${MOST_SHOWN}+` : unread}
          </Text>
        </View>
      )}
    </View>
  );
}

/** A leaver has no notification centre. */
export function NotificationBell() {
  return useCompany().can('company.read') ? <CountedBell /> : null;
}
