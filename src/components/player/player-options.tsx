import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon, type IconName } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { usePreference } from '@/hooks/use-preference';
import { useServices } from '@/hooks/use-services';
import { playerStrings } from '@/i18n/player';
import { sizes, spacing } from '@/theme/metrics';
import type { Stop } from '@/types/catalog';

import { SpeedChoices } from './speed-choices';

// Icons and the speed's text differ in height, which would misalign their labels.
const SYMBOL_HEIGHT = 24;

export function PlayerOptions({ stop }: { stop: Stop }) {
  const { earpiece } = useServices();
  const { isAvailable, isEarpieceOn } = useStore(earpiece.store);
  const [isRaiseToEarEnabled, setIsRaiseToEarEnabled] = usePreference('isRaiseToEarEnabled');
  const [isAutoAdvanceEnabled, setIsAutoAdvanceEnabled] = usePreference('isAutoAdvanceEnabled');
  const [playbackRate] = usePreference('playbackRate');
  const [isSpeedOpen, setIsSpeedOpen] = useState(false);

  return (
    <View style={styles.row}>
      <OptionSwitch
        icon="ear"
        label={playerStrings.raiseToEar}
        isOn={isRaiseToEarEnabled}
        onChange={setIsRaiseToEarEnabled}
      />
      <OptionSwitch
        icon="call"
        label={playerStrings.earpiece}
        isOn={isEarpieceOn}
        disabled={!isAvailable}
        onChange={(isOn) => earpiece.setEarpieceSwitch(isOn)}
      />
      <OptionSwitch
        icon="play-forward"
        label={playerStrings.autoAdvance}
        isOn={isAutoAdvanceEnabled}
        onChange={setIsAutoAdvanceEnabled}
      />
      <Option
        label={playerStrings.speed}
        aria-label={`${playerStrings.speedValue(playbackRate)} ${playerStrings.speed}`}
        onPress={() => setIsSpeedOpen(true)}
      >
        <Text variant="button">{playerStrings.speedValue(playbackRate)}</Text>
      </Option>
      <Option
        label={playerStrings.locate}
        disabled={!stop.pinId}
        onPress={() =>
          router.push({ pathname: '/locate', params: { tourId: stop.tourId, stopId: stop.id } })
        }
      >
        <Icon name="location-outline" />
      </Option>
      {isSpeedOpen && (
        <Sheet title={playerStrings.speed} onClose={() => setIsSpeedOpen(false)}>
          <SpeedChoices onChosen={() => setIsSpeedOpen(false)} />
        </Sheet>
      )}
    </View>
  );
}

type OptionSwitchProps = {
  icon: Extract<IconName, 'ear' | 'call' | 'play-forward'>;
  label: string;
  isOn: boolean;
  disabled?: boolean;
  onChange(isOn: boolean): void;
};

function OptionSwitch({ icon, isOn, onChange, ...props }: OptionSwitchProps) {
  return (
    <Option role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} {...props}>
      <Icon name={isOn ? icon : `${icon}-outline`} tone={isOn ? 'accent' : 'text'} />
    </Option>
  );
}

function Option({ label, children, ...props }: TouchableProps & { label: string }) {
  return (
    <Touchable aria-label={label} style={styles.option} {...props}>
      <View style={styles.symbol}>{children}</View>
      <Text variant="caption" tone={props['aria-checked'] ? 'accent' : 'secondaryText'} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    rowGap: spacing.md,
  },
  option: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
  },
  symbol: { minHeight: SYMBOL_HEIGHT, justifyContent: 'center' },
});
