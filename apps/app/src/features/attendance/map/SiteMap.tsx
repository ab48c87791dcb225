import { lazy, Suspense, useEffect, useState, type ComponentType } from 'react';
import { View } from 'react-native';
import { api, useRead, useSession } from '#data';
import { radius, Stack, Text, useColors, usePreferences } from '#ui';
import type { LiveMapProps } from './mapLayers';
import { boundsOf, shapesOf, type Scene } from './mapScene';
import { Sketch } from './Sketch';

const pinHint = { id: 'Ketuk peta untuk menaruh pin.', en: 'Tap the map to drop the pin.' };

function NotLoaded({ onFail }: LiveMapProps) {
  useEffect(onFail, [onFail]);
  return null;
}

// MapLibre is large, so it is fetched only when there is a map to show.
const LiveMap = lazy<ComponentType<LiveMapProps>>(() =>
  import('./LiveMap').then(
    ({ LiveMap }) => ({ default: LiveMap }),
    () => ({ default: NotLoaded }),
  ),
);

/** A site's area on the map, or a sketch of it where the map is not set up or cannot be reached. */
export function SiteMap(scene: Scene) {
  const styleUrl = useRead(api.attendance.getMap, {}).data?.styleUrl;
  const [{ scheme }, colors, { isServerAway }] = [usePreferences(), useColors(), useSession()];
  const [hasFailed, setFailed] = useState(false);
  const sketch = scene.fence && <Sketch fence={scene.fence} position={scene.position} />;
  if (!styleUrl || hasFailed || isServerAway) return sketch;
  return (
    <Suspense fallback={sketch}>
      <Stack gap={1}>
        <View
          style={{
            height: scene.onPick ? 280 : 160,
            borderRadius: radius.control,
            overflow: 'hidden',
            backgroundColor: colors.wash.neutral,
          }}
        >
          <LiveMap
            shapes={shapesOf(scene, colors)}
            bounds={boundsOf(scene)}
            onPick={scene.onPick}
            styleUrl={`${styleUrl}&color-scheme=${scheme === 'dark' ? 'Dark' : 'Light'}`}
            onFail={() => setFailed(true)}
          />
        </View>
        {scene.onPick && (
          <Text variant="small" color="muted">
            {pinHint}
          </Text>
        )}
      </Stack>
    </Suspense>
  );
}
