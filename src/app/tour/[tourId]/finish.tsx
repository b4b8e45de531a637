import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { TourFinishScreen } from '@/components/tours/tour-finish-screen';
import { useTourContent } from '@/hooks/use-tours';

export default function TourFinishRoute() {
  const content = useTourContent(useLocalSearchParams<{ tourId: string }>().tourId);
  return content ? <TourFinishScreen content={content} /> : <NotFoundScreen />;
}
