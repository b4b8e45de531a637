import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import { ScrollScreen } from '@/components/navigation/screen';
import { SpeedChoices } from '@/components/player/speed-choices';
import { Chip } from '@/components/ui/chip';
import { ListGroup } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { usePreference } from '@/hooks/use-preference';
import { playerStrings } from '@/i18n/player';
import { settingsStrings } from '@/i18n/settings';
import { preferencesSchema } from '@/lib/preferences/preferences';
import { spacing } from '@/theme/metrics';

import { AboutSection } from './about-section';
import { PrivacySection } from './privacy-section';
import { SwitchRow } from './switch-row';

export function SettingsScreen() {
  const version = Constants.expoConfig?.version;
  return (
    <ScrollScreen title={settingsStrings.title}>
      <AppearanceSection />
      <PlaybackSection />
      <AboutSection />
      <PrivacySection />
      {version && (
        <Text variant="caption" tone="secondaryText" isCentered>
          {settingsStrings.version(version)}
        </Text>
      )}
    </ScrollScreen>
  );
}

function AppearanceSection() {
  const [appearance, setAppearance] = usePreference('appearance');
  return (
    <>
      <SectionHeader title={settingsStrings.appearance} />
      <View role="radiogroup" aria-label={settingsStrings.appearance} style={styles.choices}>
        {preferencesSchema.shape.appearance.options.map((option) => (
          <Chip
            key={option}
            label={settingsStrings.appearances[option]}
            isSelected={option === appearance}
            onPress={() => setAppearance(option)}
            style={styles.choice}
          />
        ))}
      </View>
    </>
  );
}

function PlaybackSection() {
  const [isRaiseToEarEnabled, setIsRaiseToEarEnabled] = usePreference('isRaiseToEarEnabled');
  const [isAutoAdvanceEnabled, setIsAutoAdvanceEnabled] = usePreference('isAutoAdvanceEnabled');
  return (
    <>
      <SectionHeader title={settingsStrings.playback} />
      <ListGroup>
        <SwitchRow
          icon="ear-outline"
          label={playerStrings.raiseToEar}
          detail={settingsStrings.raiseToEarDetail}
          isOn={isRaiseToEarEnabled}
          onChange={setIsRaiseToEarEnabled}
        />
        <SwitchRow
          icon="play-forward-outline"
          label={playerStrings.autoAdvance}
          detail={settingsStrings.autoAdvanceDetail}
          isOn={isAutoAdvanceEnabled}
          onChange={setIsAutoAdvanceEnabled}
        />
      </ListGroup>
      <Text variant="smallLabel" tone="secondaryText">
        {playerStrings.speed}
      </Text>
      <SpeedChoices />
    </>
  );
}

const styles = StyleSheet.create({
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  choice: { minWidth: '31%', paddingHorizontal: spacing.sm },
});
