import { useLocalSearchParams } from 'expo-router';

import { EventDetailScreen } from '@/components/listings/event-detail-screen';
import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { useScheduledEvent } from '@/hooks/use-listings';

export default function EventDetailRoute() {
  const event = useScheduledEvent(useLocalSearchParams<{ eventId: string }>().eventId);
  return event ? <EventDetailScreen event={event} /> : <NotFoundScreen />;
}
