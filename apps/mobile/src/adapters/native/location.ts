import * as Location from 'expo-location';
import type { LocationAdapter, PositionResult } from '../location';

const MAX_POSITION_AGE_MS = 10 * 60_000;
const POSITION_TIMEOUT_MS = 15_000;

export function createNativeLocation(): LocationAdapter {
  return {
    hasPermission,
    async requestPosition() {
      // On Android a request can pause the app even without a prompt, so it is skipped once granted.
      const isGranted = (await hasPermission()) || (await Location.requestForegroundPermissionsAsync()).granted;
      if (!isGranted) return { status: 'denied' };

      // expo-location has no timeout, and indoors a fix may never arrive.
      const timeout = new Promise<PositionResult>((resolve) => {
        setTimeout(() => resolve({ status: 'unavailable' }), POSITION_TIMEOUT_MS);
      });
      return Promise.race([findPosition(), timeout]);
    },
  };
}

async function hasPermission(): Promise<boolean> {
  return (await Location.getForegroundPermissionsAsync()).granted;
}

async function findPosition(): Promise<PositionResult> {
  try {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        // Screens also request the position without a tap, so Android's settings dialog must stay closed.
        mayShowUserSettingsDialog: false,
      }));
    return { status: 'found', position: { latitude: coords.latitude, longitude: coords.longitude } };
  } catch {
    // Location services are switched off, or there is no fix.
    return { status: 'unavailable' };
  }
}
