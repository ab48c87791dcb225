import { reloadAppAsync } from 'expo';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { commonText, Empty, PreferencesProvider, Stack, useColors } from '#ui';
import { text } from './text';

function Crash() {
  return (
    <Stack grow justify="center" style={{ backgroundColor: useColors().ground }}>
      <Empty
        icon={CircleAlert}
        tone="warning"
        title={text.crashed}
        hint={text.crashedHint}
        action={{ label: commonText.retry, onPress: reloadAppAsync }}
      />
    </Stack>
  );
}

/** It takes the place of the root layout, and so of that layout's language and appearance. */
export function CrashScreen() {
  return (
    <PreferencesProvider>
      <Crash />
    </PreferencesProvider>
  );
}
