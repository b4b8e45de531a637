import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { ScrollScreen } from '@/components/navigation/screen';
import { EnterCodeButton } from '@/components/scanner/manual-entry-buttons';
import { Text } from '@/components/ui/text';
import { useUnlocks } from '@/hooks/use-artworks';
import { useArtworkIndex } from '@/hooks/use-catalog';
import { unlockStrings } from '@/i18n/artworks';
import { isArtworkLocked } from '@/lib/artworks/unlocks';

import { ArtworkDetailScreen } from './artwork-detail-screen';
import { ArtworkIndexFallback } from './artwork-index-fallback';
import { LockedWorkCard } from './locked-work-card';
import { ScanButton } from './scan-button';

/** Every link to an artwork passes through here, so none can open a locked work. */
export function ArtworkScreen({ artworkId }: { artworkId: string }) {
  const artworkIndex = useArtworkIndex();
  const unlocks = useUnlocks();
  if (!artworkIndex) {
    return (
      <ScrollScreen>
        <ArtworkIndexFallback shape="detail" />
      </ScrollScreen>
    );
  }

  const artwork = artworkIndex.artworksById.get(artworkId);
  if (!artwork) return <NotFoundScreen />;
  if (!isArtworkLocked(artwork, unlocks)) return <ArtworkDetailScreen artwork={artwork} />;
  return (
    <ScrollScreen title={unlockStrings.lockedTitle}>
      <Text tone="secondaryText">{unlockStrings.lockedMessage}</Text>
      <LockedWorkCard artwork={artwork} />
      <ScanButton />
      <EnterCodeButton />
    </ScrollScreen>
  );
}
