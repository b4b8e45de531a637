import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PendingBadge } from '@/components/account/pending-badge';
import { SignedOutScreen } from '@/components/account/signed-out-screen';
import { ArtworkGrid } from '@/components/artworks/artwork-grid';
import { ArtworkIndexFallback } from '@/components/artworks/artwork-index-fallback';
import { Screen, ScrollScreen } from '@/components/navigation/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { useAccountRefreshOnFocus, useAccountState, useProfile } from '@/hooks/use-account';
import { useFavouriteArtworks, useFavourites } from '@/hooks/use-favourites';
import { useQueueChange } from '@/hooks/use-offline-queue';
import { useServices } from '@/hooks/use-services';
import { useToast } from '@/hooks/use-toast';
import { commonStrings } from '@/i18n/common';
import { favouriteStrings } from '@/i18n/favourites';
import { spacing } from '@/theme/metrics';
import type { Artwork } from '@/types/catalog';

export function FavouritesScreen() {
  const { title } = favouriteStrings;
  const isSignedIn = useProfile() !== null;
  const artworks = useFavouriteArtworks();
  const pendingIds = useFavourites().flatMap(({ artworkId, isPending }) =>
    isPending ? artworkId : [],
  );
  useAccountRefreshOnFocus();

  if (!isSignedIn) {
    return (
      <SignedOutScreen title={title} icon="heart-outline" invitation={favouriteStrings.signedOut} />
    );
  }
  if (!artworks) {
    return (
      <ScrollScreen title={title}>
        <ArtworkIndexFallback shape="grid" />
      </ScrollScreen>
    );
  }
  return (
    <Screen title={title}>
      <ArtworkGrid
        artworks={artworks}
        emptyState={<EmptyList />}
        renderCornerControl={(artwork) => (
          <View style={styles.corner}>
            <RemoveButton artwork={artwork} />
            {pendingIds.includes(artwork.id) && <PendingBadge />}
          </View>
        )}
      />
    </Screen>
  );
}

/** On a new phone, the list is also empty until the account's favourites have arrived. */
function EmptyList() {
  const { accountSync } = useServices();
  const isLoaded = useAccountState((state) => state.favourites !== null);
  const isWaitingToRetry = useStore(accountSync.store, (state) => state.isWaitingToRetry);

  if (isLoaded) {
    return (
      <EmptyState
        icon="heart-outline"
        {...favouriteStrings.empty}
        action={{ label: favouriteStrings.explore, onPress: () => router.push('/search') }}
      />
    );
  }
  if (!isWaitingToRetry) return <ArtworkIndexFallback shape="grid" />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      {...favouriteStrings.loadFailed}
      action={{ label: commonStrings.tryAgain, onPress: () => accountSync.requestRefresh() }}
    />
  );
}

function RemoveButton({ artwork }: { artwork: Artwork }) {
  const changeQueue = useQueueChange();
  const showToast = useToast();
  const setFavourite = (isSaved: boolean) =>
    changeQueue((queue) => queue.setFavourite(artwork.id, isSaved));

  async function removeFavourite(): Promise<void> {
    if (!(await setFavourite(false))) return;
    showToast({
      icon: 'heart-dislike',
      title: favouriteStrings.removed,
      action: { label: favouriteStrings.undo, onPress: () => void setFavourite(true) },
    });
  }

  return (
    <IconButton
      icon="heart"
      label={favouriteStrings.removeArtwork(artwork.title)}
      variant="glass"
      tone="accent"
      onPress={removeFavourite}
    />
  );
}

const styles = StyleSheet.create({
  corner: { flexDirection: 'row-reverse', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
});
