import type { ReactNode } from 'react';
import type { MapAdapter, MapViewProps } from '../../src/adapters/map';
import { FakeMapView } from './FakeMapView';

/** 'unavailable' is an Android build without an API key; a 'failing' map throws when it renders. */
type MapCondition = 'working' | 'unavailable' | 'failing';

export type FakeMap = MapAdapter & { setCondition: (condition: MapCondition) => void };

export function createFakeMap(): FakeMap {
  let condition: MapCondition = 'working';

  function MapView(props: MapViewProps): ReactNode {
    if (condition === 'failing') throw new Error('The fake map is in condition "failing"');
    return <FakeMapView {...props} />;
  }

  return {
    isAvailable: () => condition !== 'unavailable',
    MapView,
    getDirectionsUrl: ({ latitude, longitude }) => `geo:${latitude},${longitude}`,
    setCondition(newCondition) {
      condition = newCondition;
    },
  };
}
