import { useLocalSearchParams } from 'expo-router';

import { DineAndShopScreen } from '@/components/outlets/dine-and-shop-screen';

export default function DineAndShopRoute() {
  const { outletId } = useLocalSearchParams<{ outletId?: string }>();
  return <DineAndShopScreen firstOutletId={outletId} />;
}
