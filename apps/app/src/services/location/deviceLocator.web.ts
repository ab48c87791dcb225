import type { Locator } from './locator';

/** On the web expo-location keeps quiet about failures and hands out remembered positions. */
export const deviceLocator: Locator = {
  watch(onFix, onProblem) {
    const id = navigator.geolocation.watchPosition(
      ({ coords }) => onFix({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, mocked: null }),
      (error) => onProblem(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
      { enableHighAccuracy: true, maximumAge: 0 },
    );
    return () => navigator.geolocation.clearWatch(id);
  },
};
