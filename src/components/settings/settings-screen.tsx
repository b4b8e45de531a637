import Constants from 'expo-constants';

import { ScrollScreen } from '@/components/navigation/screen';
import { SpeedChoices } from '@/components/player/speed-choices';
import { ChoiceGrid } from '@/components/ui/choice-grid';
import { ListGroup } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { usePreference } from '@/hooks/use-preference';
import { playerStrings } from '@/i18n/player';
import { settingsStrings } from '@/i18n/settings';
import { preferencesSchema } from '@/lib/preferences/preferences';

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
      <ChoiceGrid
        label={settingsStrings.appearance}
        options={preferencesSchema.shape.appearance.options}
        selectedOption={appearance}
        getOptionLabel={(option) => settingsStrings.appearances[option]}
        onSelect={setAppearance}
      />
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
