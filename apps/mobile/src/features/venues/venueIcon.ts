import type { Venue } from '@table-tennis/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import Shield from 'lucide-react-native/icons/shield';
import Trees from 'lucide-react-native/icons/trees';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { IconSource } from '../../ui';

export function getVenueIcon({ clubId, isIndoor }: Venue): IconSource {
  if (clubId !== null) return Shield;
  if (isIndoor === null) return MapPin;
  return isIndoor ? Warehouse : Trees;
}
