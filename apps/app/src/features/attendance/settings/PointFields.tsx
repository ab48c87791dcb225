import { isOnEarth, siteLabels } from '@cloud-hr/contract/attendance';
import { type GeoPoint, type Metres, readPastedPoint } from '@cloud-hr/rules/attendance';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { LOCATING_PATIENCE_MS, useServices } from '#services';
import { Button, Columns, type Form, Icon, Notice, NumberField, Stack, Text, TextInput } from '#ui';
import { SiteMap } from '../map/SiteMap';
import { text } from './text';

const words = text.sites;

function MyLocationButton({ onFound }: { onFound(point: GeoPoint): void }) {
  const { locator } = useServices();
  const [search, setSearch] = useState<'idle' | 'looking' | 'failed'>('idle');
  const finish = useEffectEvent((point: GeoPoint) => {
    setSearch('idle');
    onFound(point);
  });
  useEffect(() => {
    if (search !== 'looking') return;
    const timer = setTimeout(() => setSearch('failed'), LOCATING_PATIENCE_MS);
    const stop = locator.watch(
      (fix) => finish(fix),
      () => setSearch('failed'),
    );
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [search, locator]);
  return (
    <>
      <Button
        icon={LocateFixed}
        label={words.useMine}
        busy={search === 'looking'}
        onPress={() => setSearch('looking')}
      />
      {search === 'failed' && <Notice tone="warning">{words.notFound}</Notice>}
    </>
  );
}

function PasteBox({ onRead }: { onRead(point: GeoPoint): void }) {
  const [pasted, setPasted] = useState<string | null>(null);
  const isUnreadable = pasted !== null && !readPastedPoint(pasted);

  function read(next: string | null) {
    setPasted(next);
    const point = readPastedPoint(next ?? '');
    if (point) onRead(point);
  }

  return (
    <Stack gap={1}>
      <TextInput
        kind="url"
        label={words.paste}
        placeholder={words.paste}
        prefix={<Icon icon={ClipboardPaste} size={18} />}
        value={pasted}
        onChange={read}
      />
      <Text variant="small" color={isUnreadable ? 'warning' : 'muted'}>
        {words.pasteHint}
      </Text>
    </Stack>
  );
}

interface PointFieldsProps<Values extends GeoPoint> {
  form: Form<Values>;
  radiusM: Metres;
  offersMyLocation?: boolean;
}

/** Typed coordinates and a pin on the map, each following the other. */
export function PointFields<Values extends GeoPoint>({
  radiusM,
  offersMyLocation,
  ...props
}: PointFieldsProps<Values>) {
  // The form's types cannot find field names in a type parameter.
  const form = props.form as unknown as Form<GeoPoint>;
  const [lat, lng] = useWatch({ control: form.control, name: ['lat', 'lng'] });
  const isPlaced = isOnEarth(lat, lng);

  function place(point: GeoPoint) {
    for (const axis of ['lat', 'lng'] as const)
      form.setValue(axis, Number(point[axis].toFixed(6)), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <Columns minWidth={120}>
        <NumberField signed form={form} name="lat" label={siteLabels.lat} hint={words.latHint} />
        <NumberField signed form={form} name="lng" label={siteLabels.lng} hint={words.lngHint} />
      </Columns>
      <PasteBox onRead={place} />
      {offersMyLocation && <MyLocationButton onFound={place} />}
      <SiteMap fence={isPlaced ? { lat, lng, radiusM } : null} onPick={place} />
    </>
  );
}
