import type { LocationAdapter, Position, PositionResult } from '../../src/adapters/location';

const MUNICH: Position = { latitude: 48.1372, longitude: 11.5755 };

export type FakeLocation = LocationAdapter & { setResult: (result: PositionResult) => void };

/** The permission is undecided until the first request, which returns the centre of Munich. */
export function createFakeLocation(): FakeLocation {
  let result: PositionResult = { status: 'found', position: MUNICH };
  let wasRequested = false;
  return {
    hasPermission: () => Promise.resolve(wasRequested && result.status !== 'denied'),
    requestPosition() {
      wasRequested = true;
      return Promise.resolve(result);
    },
    setResult(newResult) {
      result = newResult;
      wasRequested = true;
    },
  };
}
