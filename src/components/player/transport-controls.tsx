import { StyleSheet, View } from 'react-native';

import { GoldIcon } from '@/components/ui/gold-icon';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useServices } from '@/hooks/use-services';
import { playerStrings } from '@/i18n/player';
import { type NowPlaying, SKIP_INTERVAL_SEC } from '@/lib/playback/playback-controller';
import { spacing } from '@/theme/metrics';

import { usePlayToggle } from './use-play-toggle';

const CONTROL_SIZES = {
  regular: { playButton: 72, button: 48, icon: 24 },
  large: { playButton: 84, button: 52, icon: 30 },
};

type Props = { nowPlaying: NowPlaying; size?: keyof typeof CONTROL_SIZES };

export function TransportControls({ nowPlaying: { stops, stopIndex }, size = 'regular' }: Props) {
  const { playback } = useServices();
  const playToggle = usePlayToggle();
  const controlSizes = CONTROL_SIZES[size];
  const buttonStyle = { width: controlSizes.button, height: controlSizes.playButton };

  function renderSkipButton(offsetSec: number, label: string) {
    return (
      <Touchable
        aria-label={label}
        onPress={() => playback.skipBy(offsetSec)}
        style={[styles.skipButton, buttonStyle]}
      >
        <View style={offsetSec < 0 && styles.mirrored}>
          <Icon name="refresh-outline" size={controlSizes.icon * 1.6} />
        </View>
        <Text
          variant="captionLabel"
          allowFontScaling={false}
          style={[styles.skipLabel, { paddingTop: controlSizes.icon / 4 }]}
        >
          {SKIP_INTERVAL_SEC}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="play-skip-back"
        iconSize={controlSizes.icon}
        label={playerStrings.previous}
        disabled={stopIndex === 0}
        onPress={() => playback.playAdjacentStop(-1)}
        style={buttonStyle}
      />
      {renderSkipButton(-SKIP_INTERVAL_SEC, playerStrings.skipBack)}
      <Touchable aria-label={playToggle.label} onPress={playToggle.onPress}>
        <GoldIcon name={playToggle.icon} size={controlSizes.playButton} />
      </Touchable>
      {renderSkipButton(SKIP_INTERVAL_SEC, playerStrings.skipForward)}
      <IconButton
        icon="play-skip-forward"
        iconSize={controlSizes.icon}
        label={playerStrings.next}
        disabled={stopIndex === stops.length - 1}
        onPress={() => playback.playAdjacentStop(1)}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
  skipButton: { alignItems: 'center', justifyContent: 'center' },
  skipLabel: { position: 'absolute' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
