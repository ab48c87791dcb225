import ScanFace from 'lucide-react-native/icons/scan-face';
import { Suspense } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '#services';
import { Avatar, palettes, radius, Stack, Text, useColors } from '#ui';
import { text } from './text';

/** What the title, the time, the place, the button and the tab bar take of a phone. */
const AROUND_FRAME = 424;

export function SelfieFrame({ isReady, checksFace }: { isReady: boolean; checksFace: boolean }) {
  const { Viewfinder } = useServices().camera;
  const { wash } = useColors();
  const height = Math.min(280, Math.max(140, useWindowDimensions().height - AROUND_FRAME));
  const guide = {
    width: height * 0.6,
    height: height * 0.8,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: palettes.light.card,
  };
  return (
    <Stack gap={2} align="center">
      {Viewfinder ? (
        <View
          aria-hidden
          style={{
            width: '100%',
            maxWidth: 420,
            height,
            borderRadius: radius.control,
            overflow: 'hidden',
            backgroundColor: wash.neutral,
          }}
        >
          <Suspense>{isReady && <Viewfinder />}</Suspense>
          <Stack align="center" justify="center" padding={3} style={StyleSheet.absoluteFill}>
            {isReady ? (
              checksFace && <View style={guide} />
            ) : (
              <Text color="muted" align="center">
                {text.camera.starting}
              </Text>
            )}
          </Stack>
        </View>
      ) : (
        <>
          <Avatar icon={ScanFace} size={72} />
          <Text align="center">{text.camera.opensHint}</Text>
        </>
      )}
      {checksFace && (
        <Text variant="small" color="muted" align="center">
          {text.camera.faceHint}
        </Text>
      )}
    </Stack>
  );
}
