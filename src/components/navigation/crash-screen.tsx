import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { useServices } from '@/hooks/use-services';
import { commonStrings } from '@/i18n/common';
import { colorsByScheme } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

/** Replaces the root layout after a rendering error, so it uses none of that layout's providers. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { device } = useServices();
  useEffect(() => {
    device.reportError(error);
  }, [device, error]);

  return (
    <View style={styles.screen}>
      <EmptyState
        icon="warning-outline"
        {...commonStrings.crash}
        action={{ label: commonStrings.tryAgain, onPress: retry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: spacing.gutter, backgroundColor: colorsByScheme.dark.background },
});
