import { CameraView, type CameraCapturedPicture } from 'expo-camera';
import { createRef } from 'react';
import { shrinkSelfie } from './shrinkSelfie';

const WARM_UP = { leastMs: 500, tries: 40, pauseMs: 100 };

const pause = (ms: number) => new Promise((resume) => setTimeout(resume, ms));

/** A frame of one colour compresses to almost nothing. */
const isBlank = ({ uri, width, height }: CameraCapturedPicture) => uri.length < (width * height) / 30;

const view = createRef<CameraView>();
let exposureSet: Promise<unknown> = Promise.resolve();

export function Viewfinder() {
  return (
    <CameraView
      ref={view}
      facing="front"
      style={{ flex: 1 }}
      onCameraReady={() => (exposureSet = pause(WARM_UP.leastMs))}
    />
  );
}

/** A camera that has just opened gives no picture and then a black one, so a quick tap waits for a real one. */
export async function takeSelfie(): Promise<string> {
  let photo: CameraCapturedPicture | undefined;
  for (let tried = 0; tried < WARM_UP.tries; tried++) {
    await exposureSet;
    photo = await view.current?.takePictureAsync({ imageType: 'jpg' }).catch(() => undefined);
    if (photo && !isBlank(photo)) break;
    await pause(WARM_UP.pauseMs);
  }
  if (!photo) throw new Error('The camera gave no picture');
  return shrinkSelfie(photo);
}
