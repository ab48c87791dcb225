import { reloadAppAsync } from 'expo';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { commonText, Empty, Stack, useColors } from '#ui';
import { text } from './text';

export function CrashScreen() {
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
