import { useState } from 'react';

import { useCatalog } from '@/hooks/use-catalog';
import type { MapContent, MapFeature } from '@/lib/map/map-features';
import type { Wing } from '@/types/catalog';

export type MapSelection = ReturnType<typeof useMapSelection>;

/** The floor, wing filter and feature that the visitor has chosen. A selected feature is visible. */
export function useMapSelection({ features, initialFeatureId }: MapContent) {
  const floors = [...useCatalog().mapFloors].sort((left, right) => left.level - right.level);
  const [selectedId, setSelectedId] = useState(initialFeatureId);
  const selectedFeature = features.find(({ id }) => id === selectedId);
  const [chosenLevel, setChosenLevel] = useState(
    (selectedFeature ?? features.find(({ kind }) => kind === 'stop'))?.pin.level,
  );
  const [chosenWing, setChosenWing] = useState<Wing | null>(null);

  // A sync may move the selected pin, so the floor and the filter follow it on every render.
  const level = selectedFeature?.pin.level ?? chosenLevel;
  const wing = selectedFeature && selectedFeature.pin.wing !== chosenWing ? null : chosenWing;
  const floor = floors.find((candidate) => candidate.level === level) ?? floors[0];

  return {
    floors,
    floor,
    wing,
    selectedFeature,
    visibleFeatures: features.filter(
      ({ pin }) => pin.level === floor?.level && (wing === null || pin.wing === wing),
    ),
    selectFloor(newLevel: number): void {
      setSelectedId(undefined);
      setChosenLevel(newLevel);
    },
    selectWing(newWing: Wing | null): void {
      setSelectedId(undefined);
      setChosenWing(newWing);
    },
    selectFeature({ id, pin }: MapFeature): void {
      setSelectedId(id);
      setChosenLevel(pin.level);
      if (pin.wing !== chosenWing) setChosenWing(null);
    },
    clearSelection: () => setSelectedId(undefined),
  };
}
