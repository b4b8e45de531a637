import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { TourDetailScreen } from '@/components/tours/tour-detail-screen';
import { useTourContent } from '@/hooks/use-tours';

export default function TourDetailRoute() {
  const content = useTourContent(useLocalSearchParams<{ tourId: string }>().tourId);
  return content ? <TourDetailScreen content={content} /> : <NotFoundScreen />;
}
