import { useLocalSearchParams } from 'expo-router';

import { ArtworkScreen } from '@/components/artworks/artwork-screen';

export default function ArtworkRoute() {
  return <ArtworkScreen artworkId={useLocalSearchParams<{ artworkId: string }>().artworkId} />;
}
