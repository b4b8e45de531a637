import { useLocalSearchParams } from 'expo-router';

import { SearchScreen } from '@/components/search/search-screen';

export default function SearchRoute() {
  const { exhibitionId } = useLocalSearchParams<{ exhibitionId?: string }>();
  return <SearchScreen key={exhibitionId} initialExhibitionId={exhibitionId} />;
}
