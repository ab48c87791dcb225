import type { Device } from '@cloud-hr/contract/auth';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatInstant } from '@cloud-hr/rules/time';
import LogOut from 'lucide-react-native/icons/log-out';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { api, useAction, useCompany, useRead, useSession } from '#data';
import { Button, Card, Chip, ListRow, Loaded } from '#ui';
import { text } from './text';

const everywhere = { ...text.signOutEverywhereQuestion, action: text.signOutEverywhere, danger: true };

function DeviceRow({ id, name, ip, seenAt, isCurrent }: Device) {
  const signOut = useAction(api.auth.signOutDevice, { done: text.deviceSignedOut });
  return (
    <ListRow
      icon={/Android|iOS/.test(name ?? '') ? Smartphone : Monitor}
      title={name ?? text.unknownDevice}
      detail={joinWordings([formatInstant(seenAt, useCompany().timeZone), ip])}
      aside={isCurrent && <Chip tone="accent" label={text.thisDevice} />}
      actions={
        isCurrent ? undefined : [{ label: text.signOutDevice, icon: LogOut, onPress: () => signOut.run({ id }) }]
      }
    />
  );
}

export function DevicesCard() {
  const devices = useRead(api.auth.listDevices, {});
  const signOut = useAction(api.auth.signOutEverywhere, { quiet: true, onDone: useSession().signOut });
  return (
    <Card title={text.devices}>
      <Loaded query={devices}>{(all) => all.map((device) => <DeviceRow key={device.id} {...device} />)}</Loaded>
      <Button
        danger
        variant="plain"
        label={text.signOutEverywhere}
        busy={signOut.busy}
        onPress={() => signOut.run({}, everywhere)}
      />
    </Card>
  );
}
