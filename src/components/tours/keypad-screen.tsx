import { useState } from 'react';
import { View } from 'react-native';

import { ThumbnailRow } from '@/components/catalog/thumbnail-row';
import { ScrollScreen } from '@/components/navigation/screen';
import { GoldFill } from '@/components/ui/gold-fill';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTourActions } from '@/hooks/use-playback';
import { useToursOnShow } from '@/hooks/use-tours';
import { keypadStrings } from '@/i18n/tours';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/use-theme';

const MAX_DIGIT_COUNT = 5;
const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export function KeypadScreen() {
  const styles = useStyles();
  const { replaceWithStop } = useTourActions();
  const [digits, setDigits] = useState('');
  const entries = useToursOnShow().flatMap((content) =>
    content.stops.map((stop) => ({ content, stop })),
  );
  const match = entries.find(({ stop }) => digits !== '' && stop.labelNumber === Number(digits));
  const isUnmatchable =
    digits !== '' &&
    !match &&
    !entries.some(({ stop }) => String(stop.labelNumber).startsWith(digits));
  const errorText = isUnmatchable ? keypadStrings.noMatch(digits) : null;
  useAnnouncement(match?.stop.title ?? errorText);

  function playMatch(): void {
    if (match) replaceWithStop(match.content, match.stop.id);
  }

  function renderDigitKey(digit: string) {
    return (
      <Touchable
        key={digit}
        aria-label={digit}
        onPress={() => setDigits((typed) => (typed + digit).slice(0, MAX_DIGIT_COUNT))}
        style={[styles.key, styles.digitKey]}
      >
        <Text variant="heading">{digit}</Text>
      </Touchable>
    );
  }

  return (
    <ScrollScreen title={keypadStrings.title}>
      <View style={styles.display}>
        <Text
          variant="display"
          tone={digits ? 'text' : 'secondaryText'}
          isCentered
          aria-hidden={!digits}
          style={styles.digits}
        >
          {digits || '···'}
        </Text>
        <View style={styles.result}>
          {match ? (
            <ThumbnailRow
              image={match.stop}
              title={match.stop.title}
              details={match.content.tour.title}
              onPress={playMatch}
            />
          ) : (
            <Text tone={errorText ? 'error' : 'secondaryText'} isCentered>
              {errorText ?? keypadStrings.hint}
            </Text>
          )}
        </View>
      </View>
      {DIGIT_ROWS.map((row) => (
        <View key={row.join('')} style={styles.row}>
          {row.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <Touchable
          aria-label={keypadStrings.deleteDigit}
          disabled={!digits}
          onPress={() => setDigits((typed) => typed.slice(0, -1))}
          style={styles.key}
        >
          <Icon name="backspace-outline" size={28} />
        </Touchable>
        {renderDigitKey('0')}
        <Touchable
          aria-label={keypadStrings.play}
          disabled={!match}
          onPress={playMatch}
          style={styles.key}
        >
          <GoldFill />
          <Icon name="play" size={28} tone="onGold" />
        </Touchable>
      </View>
    </ScrollScreen>
  );
}

const useStyles = createStylesHook((colors) => ({
  display: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  digits: { letterSpacing: spacing.sm },
  result: { minHeight: 78, justifyContent: 'center' },
  row: { flexDirection: 'row', gap: spacing.md },
  key: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.xl,
    overflow: 'hidden',
  },
  digitKey: { backgroundColor: colors.surface },
}));
