import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** All that the face check looks at. It comes to about 40 kB, which a weak signal can carry. */
const LONGEST_SIDE = 640;

export async function shrinkSelfie({
  uri,
  width,
  height,
}: {
  uri: string;
  width: number;
  height: number;
}): Promise<string> {
  const size =
    width > height
      ? { width: Math.min(width, LONGEST_SIDE) }
      : { height: Math.min(height || LONGEST_SIDE, LONGEST_SIDE) };
  const image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7 });
  return saved.uri;
}
