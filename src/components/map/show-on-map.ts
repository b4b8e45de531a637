import { router } from 'expo-router';

/** Opens the map with the pin of `pinId` selected. */
export function showOnMap(pinId: string): void {
  router.push({ pathname: '/locate', params: { pinId } });
}
