import { useLocalSearchParams } from 'expo-router';

import { LocationScreen } from '@/components/map/location-screen';

export default function LocationRoute() {
  return <LocationScreen pinId={useLocalSearchParams<{ pinId: string }>().pinId} />;
}
