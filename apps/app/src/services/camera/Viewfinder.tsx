import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { shrinkSelfie } from './shrinkSelfie';

const WARM_UP = { tries: 50, pauseMs: 100 };

const view = createRef<CameraView>();

export function Viewfinder() {
  return <CameraView ref={view} facing="front" style={{ flex: 1 }} />;
}

/** The camera has no picture for a moment after it opens, so a quick tap waits for one. */
export async function takeSelfie(): Promise<string> {
  for (let tried = 0; tried < WARM_UP.tries; tried++) {
    const photo = await view.current?.takePictureAsync({ imageType: 'jpg' }).catch(() => undefined);
    if (photo) return shrinkSelfie(photo);
    await new Promise((resume) => setTimeout(resume, WARM_UP.pauseMs));
  }
  throw new Error('The camera gave no picture');
}
