import { Slot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AccountDataProvider, SessionProvider } from '#data';
import { OverlaysProvider, PreferencesProvider, useColors, usePreferences } from '#ui';

function Ground() {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={{ flex: 1, backgroundColor: useColors().ground, paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <StatusBar style={usePreferences().scheme === 'dark' ? 'light' : 'dark'} />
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
