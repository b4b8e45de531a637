import { useLocalSearchParams } from 'expo-router';

import { ExhibitionDetailScreen } from '@/components/listings/exhibition-detail-screen';
import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { useListedExhibition } from '@/hooks/use-listings';

export default function ExhibitionDetailRoute() {
  const { exhibitionId } = useLocalSearchParams<{ exhibitionId: string }>();
  const exhibition = useListedExhibition(exhibitionId);
  return exhibition ? <ExhibitionDetailScreen exhibition={exhibition} /> : <NotFoundScreen />;
}
