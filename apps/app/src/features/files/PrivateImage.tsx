import type { Endpoint, InputOf } from '@cloud-hr/contract/core';
import type { Wording } from '@cloud-hr/rules/text';
import { useQuery } from '@tanstack/react-query';
import { Image, type DimensionValue } from 'react-native';
import { toLoadable, useCall } from '#data';
import { toDataUri } from '#services';
import { Loaded, radius, Stack, useColors, useSay } from '#ui';

interface PrivateImageProps<Op extends Endpoint> {
  /** An operation that gives an image file. */
  operation: Op;
  input: InputOf<Op>;
  label: Wording;
  width?: DimensionValue;
  height: number;
}

/** A picture that only the API's access check can hand out. It is never saved on the device. */
export function PrivateImage<Op extends Endpoint>({
  operation,
  input,
  label,
  width = '100%',
  height,
}: PrivateImageProps<Op>) {
  const [call, say] = [useCall(), useSay()];
  const query = useQuery({
    queryKey: [operation.name, input],
    queryFn: async ({ signal }) => toDataUri((await call(operation, input, signal)) as File),
    meta: { saved: false },
    staleTime: Infinity,
    gcTime: 60_000,
  });
  return (
    <Stack
      justify="center"
      style={{
        width,
        height,
        borderRadius: radius.control,
        overflow: 'hidden',
        backgroundColor: useColors().wash.neutral,
      }}
    >
      <Loaded query={toLoadable(query.data, query)}>
        {(uri) => <Image source={{ uri }} aria-label={say(label)} resizeMode="contain" style={{ flex: 1 }} />}
      </Loaded>
    </Stack>
  );
}
