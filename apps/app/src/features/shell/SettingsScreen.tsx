import { Screen } from '#ui';
import { DestinationCards } from './DestinationCards';
import { Guarded } from './Guarded';
import { settings } from './settings';
import { text } from './text';

export function SettingsScreen() {
  return (
    <Guarded>
      <Screen title={text.settings}>
        <DestinationCards groups={settings} />
      </Screen>
    </Guarded>
  );
}
