import { CameraType, launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import type { Camera } from './camera';
import { shrinkSelfie } from './shrinkSelfie';

export const deviceCamera: Camera = {
  ask: async () => ((await requestCameraPermissionsAsync()).granted ? 'ready' : 'denied'),
  async takeSelfie() {
    const [photo] = (await launchCameraAsync({ cameraType: CameraType.front })).assets ?? [];
    return photo ? shrinkSelfie(photo) : null;
  },
  openSettings: () => Linking.openSettings(),
};
