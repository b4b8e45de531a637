import { useState } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, View } from 'react-native';

import { SyncStatus } from '@/components/catalog/sync-status';
import { Screen, useScreenContentStyle } from '@/components/navigation/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-app-status';
import { commonStrings } from '@/i18n/common';
import { mapStrings } from '@/i18n/map';
import type { MapFeature } from '@/lib/map/map-features';
import { spacing } from '@/theme/metrics';
import { textVariants } from '@/theme/typography';
import type { MapFloor } from '@/types/catalog';

import { FeatureList } from './feature-list';
import { FloorPlan } from './floor-plan';
import { FloorSwitcher } from './floor-switcher';
import { useFloorImage } from './use-floor-image';
import type { MapSelection } from './use-map-selection';

type Props = { floor: MapFloor; features: MapFeature[]; selection: MapSelection };

/** One floor, as a plan or a list, under the floor switcher. */
export function FloorScreen({ floor, features, selection }: Props) {
  const [isListView, setIsListView] = useState(false);
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  const image = useFloorImage(floor);
  const isOnline = useIsOnline();
  const stopFeatures = features.filter((feature) => feature.kind === 'stop');
  const selectedStopIndex = stopFeatures.findIndex(
    ({ id }) => id === selection.selectedFeature?.id,
  );
  const tourTitle = stopFeatures[0]?.content.tour.title;
  // An unnamed floor keeps the line, so that the switcher does not move under the finger.
  const hasSubtitle = tourTitle !== undefined || selection.floors.some(({ name }) => name !== '');

  function renderBody() {
    if (isListView) {
      return (
        <FeatureList
          selection={selection}
          onSelect={(feature) => {
            selection.selectFeature(feature);
            setIsListView(false);
          }}
        />
      );
    }
    // A selected pin keeps its sheet, which says where it is even without the plan.
    if (!image.isStored && !isOnline && !selection.selectedFeature) {
      return <MissingPlan onShowList={() => setIsListView(true)} />;
    }
    return (
      size && (
        <FloorPlan
          image={image}
          size={size}
          selection={selection}
          nextStopFeature={selectedStopIndex >= 0 ? stopFeatures[selectedStopIndex + 1] : undefined}
        />
      )
    );
  }

  return (
    <Screen
      title={commonStrings.floor(floor.level)}
      actions={
        <IconButton
          icon={isListView ? 'map-outline' : 'list'}
          variant="glass"
          label={isListView ? mapStrings.showPlan : mapStrings.showList}
          onPress={() => setIsListView(!isListView)}
        />
      }
    >
      {hasSubtitle && (
        <Text variant="smallLabel" tone="accent" numberOfLines={1} style={styles.subtitle}>
          {tourTitle ?? floor.name}
        </Text>
      )}
      <FloorSwitcher
        levels={selection.floors.map(({ level }) => level)}
        selectedLevel={floor.level}
        markedLevels={new Set(stopFeatures.map(({ pin }) => pin.level))}
        onSelect={selection.selectFloor}
      />
      <View
        testID="map-area"
        // A hidden tab is laid out with no size, from which no zoom level can be derived.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
        style={styles.body}
      >
        {renderBody()}
      </View>
    </Screen>
  );
}

function MissingPlan({ onShowList }: { onShowList(): void }) {
  const { title, message, action } = mapStrings.planMissing;
  return (
    <ScrollView contentContainerStyle={useScreenContentStyle()}>
      <EmptyState
        icon="cloud-offline-outline"
        title={title}
        message={message}
        action={{ label: action, onPress: onShowList }}
      />
      <SyncStatus />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  subtitle: {
    minHeight: textVariants.smallLabel.lineHeight,
    marginTop: -spacing.md,
    marginBottom: spacing.sm,
    marginHorizontal: spacing.gutter,
  },
  body: { flex: 1, marginTop: spacing.md, overflow: 'hidden' },
});
