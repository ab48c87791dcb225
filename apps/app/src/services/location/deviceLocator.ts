import { Accuracy, requestForegroundPermissionsAsync, watchPositionAsync, type LocationObject } from 'expo-location';
import { Linking } from 'react-native';
import type { Locator } from './locator';

const RECENT_MS = 30_000;

export const deviceLocator: Locator = {
  watch(onFix, onProblem) {
    let firstTimestamp: number | undefined;

    // A phone may open with its last known position. One that follows it is new, even if the phone's time is wrong.
    function report({ coords, timestamp, mocked }: LocationObject) {
      firstTimestamp ??= timestamp;
      if (timestamp <= firstTimestamp && Date.now() - timestamp > RECENT_MS) return;
      onFix({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, mocked: mocked ?? null });
    }

    async function start() {
      if (!(await requestForegroundPermissionsAsync()).granted) return onProblem('denied');
      return watchPositionAsync({ accuracy: Accuracy.High, timeInterval: 2000, distanceInterval: 0 }, report);
    }

    const watching = start().catch(() => onProblem('unavailable'));
    return () => void watching.then((subscription) => subscription?.remove());
  },
  openSettings: () => Linking.openSettings(),
};
