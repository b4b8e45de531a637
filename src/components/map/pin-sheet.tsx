import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { CatalogImage } from '@/components/catalog/catalog-image';
import { IconButton } from '@/components/ui/icon-button';
import { SheetPanel } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useMuseumDate } from '@/hooks/use-app-status';
import { useBackPress } from '@/hooks/use-back-press';
import { IsTabScreenContext, useBottomInset } from '@/hooks/use-bottom-inset';
import { useCatalog } from '@/hooks/use-catalog';
import { commonStrings } from '@/i18n/common';
import type { MapFeature } from '@/lib/map/map-features';
import { radii, spacing } from '@/theme/metrics';

import { describeFeatureLocation, summarizeFeature } from './feature-appearance';
import { FeatureSymbol } from './feature-symbol';
import { PinActions } from './pin-actions';

const PICTURE_SIDE = 64;
const HANDLE_HEIGHT = 28;

type Props = {
  feature: MapFeature;
  maxHeight: number;
  onNextStop?: () => void;
  /** Reports the height that the sheet covers. */
  onHeightChange(height: number): void;
  onClose(): void;
};

/** Not modal: the plan stays usable above it, and the floating bars stay over it. */
export function PinSheet({ feature, maxHeight, onNextStop, onHeightChange, onClose }: Props) {
  const { title, eyebrow, image } = summarizeFeature(feature, useMuseumDate());
  const location = describeFeatureLocation(feature, useCatalog().museum);
  const paddingBottom = useBottomInset() + spacing.sm;
  // A pushed map was opened for its pin, so there the back button leaves the screen.
  const isTabScreen = use(IsTabScreenContext);
  useBackPress(onClose, useIsFocused() && isTabScreen);
  useAnnouncement(`${title}, ${location}`);

  return (
    <SheetPanel maxDynamicContentSize={maxHeight} onClose={onClose}>
      <BottomSheetScrollView>
        <View
          role="region"
          aria-label={title}
          onAccessibilityEscape={onClose}
          onLayout={({ nativeEvent }) =>
            onHeightChange(Math.min(nativeEvent.layout.height + HANDLE_HEIGHT, maxHeight))
          }
          style={[styles.content, { paddingBottom }]}
        >
          <View style={styles.summary}>
            {image?.imageUrl ? (
              <CatalogImage image={image} size="thumbnail" isDecorative style={styles.picture} />
            ) : (
              <FeatureSymbol feature={feature} size={PICTURE_SIDE} style={styles.picture} />
            )}
            <View style={styles.texts}>
              <View style={styles.besideCloseButton}>
                <Text variant="eyebrow" tone="accent">
                  {eyebrow}
                </Text>
                <Text role="heading" variant="subtitle" numberOfLines={2}>
                  {title}
                </Text>
              </View>
              <Text variant="small" tone="secondaryText">
                {location}
              </Text>
            </View>
            <IconButton
              icon="close"
              tone="secondaryText"
              label={commonStrings.close}
              onPress={onClose}
              style={styles.closeButton}
            />
          </View>
          <PinActions feature={feature} onNextStop={onNextStop} />
        </View>
      </BottomSheetScrollView>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  picture: { width: PICTURE_SIDE, height: PICTURE_SIDE, borderRadius: radii.md },
  texts: { flex: 1 },
  besideCloseButton: { paddingRight: spacing.xxl },
  closeButton: { position: 'absolute', top: 0, right: -spacing.md },
});
