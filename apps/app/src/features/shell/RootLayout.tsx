import { Slot } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AccountDataProvider, SessionProvider } from '#data';
import { OverlaysProvider, PreferencesProvider, useColors } from '#ui';

function Ground() {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={{ flex: 1, backgroundColor: useColors().ground, paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <OverlaysProvider>
        <Slot />
      </OverlaysProvider>
    </View>
  );
}

export function RootLayout() {
  return (
    <PreferencesProvider>
      <SessionProvider>
        <AccountDataProvider>
          <Ground />
        </AccountDataProvider>
      </SessionProvider>
    </PreferencesProvider>
  );
}
