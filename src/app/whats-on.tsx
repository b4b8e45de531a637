import { useLocalSearchParams } from 'expo-router';

import { WhatsOnScreen } from '@/components/listings/whats-on-screen';

export default function WhatsOnRoute() {
  return <WhatsOnScreen initialTab={useLocalSearchParams<{ tab?: string }>().tab} />;
}
