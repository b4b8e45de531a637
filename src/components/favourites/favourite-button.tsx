import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { PendingBadge } from '@/components/account/pending-badge';
import { IconButton } from '@/components/ui/icon-button';
import { useProfile, useSignInPrompt } from '@/hooks/use-account';
import { useFavourites } from '@/hooks/use-favourites';
import { useQueueChange } from '@/hooks/use-offline-queue';
import { useServices } from '@/hooks/use-services';
import { useToast } from '@/hooks/use-toast';
import { favouriteStrings } from '@/i18n/favourites';
import { spacing } from '@/theme/metrics';

export function FavouriteButton({ artworkId }: { artworkId: string }) {
  const { haptics } = useServices().device;
  const isSignedIn = useProfile() !== null;
  const favourite = useFavourites().find((candidate) => candidate.artworkId === artworkId);
  const changeQueue = useQueueChange();
  const showToast = useToast();

  const addAfterSignIn = useCallback(async () => {
    const isStored = await changeQueue((queue) => queue.setFavourite(artworkId, true));
    if (isStored) showToast({ icon: 'heart', title: favouriteStrings.added });
  }, [artworkId, changeQueue, showToast]);
  const promptSignIn = useSignInPrompt({ reason: 'favourite', artworkId }, addAfterSignIn);

  async function toggleFavourite(): Promise<void> {
    const isStored = await changeQueue((queue) => queue.setFavourite(artworkId, !favourite));
    if (isStored && !favourite) haptics.notify('success');
  }

  return (
    <View style={styles.row}>
      {favourite?.isPending && <PendingBadge />}
      <IconButton
        icon={favourite ? 'heart' : 'heart-outline'}
        label={favourite ? favouriteStrings.remove : favouriteStrings.add}
        variant="glass"
        tone={favourite ? 'accent' : 'text'}
        onPress={isSignedIn ? toggleFavourite : promptSignIn}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
