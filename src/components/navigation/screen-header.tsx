import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { IsTabScreenContext } from '@/hooks/use-bottom-inset';
import { commonStrings } from '@/i18n/common';
import { sizes, spacing } from '@/theme/metrics';

import { goBack } from './go-back';

// The header does not scroll, so at the largest text sizes it would leave no room for content.
export const MAX_TITLE_SCALE = 1.3;

/** Has a back button on every screen that is not a tab. `children` are its actions. */
export function ScreenHeader({ title, children }: { title?: string; children?: ReactNode }) {
  const isTabScreen = use(IsTabScreenContext);
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top + spacing.sm }]}>
      {!isTabScreen && (
        <IconButton
          icon="chevron-back"
          label={commonStrings.back}
          tone="accent"
          iconSize={26}
          onPress={goBack}
          style={styles.back}
        />
      )}
      <View style={styles.title}>
        {title && (
          <Text role="heading" variant="heading" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  back: { marginLeft: -spacing.lg, marginRight: -spacing.xs },
  title: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
