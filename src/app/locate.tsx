import { useLocalSearchParams } from 'expo-router';

import { MapScreen } from '@/components/map/map-screen';
import type { MapTarget } from '@/hooks/use-map-content';

export default function LocateRoute() {
  return <MapScreen target={useLocalSearchParams<MapTarget>()} />;
}
