import * as Location from 'expo-location';
import type { LocationAdapter } from '../location';

const MAX_POSITION_AGE_MS = 10 * 60_000;

export function createNativeLocation(): LocationAdapter {
  return {
    hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
    async requestPosition() {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (!granted) return { status: 'denied' };
      try {
        const { coords } =
          (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
          (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
        return { status: 'found', position: { latitude: coords.latitude, longitude: coords.longitude } };
      } catch {
        // Location services are switched off, or there is no fix.
        return { status: 'unavailable' };
      }
    },
  };
}
