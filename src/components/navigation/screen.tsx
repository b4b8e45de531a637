import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useCatalogRefreshControl } from '@/components/catalog/use-catalog-refresh-control';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { spacing } from '@/theme/metrics';

import { ScreenHeader } from './screen-header';

type ScreenProps = { title?: string; actions?: ReactNode; children: ReactNode };

/** A header above content that brings its own scrolling, such as a virtualised list. */
export function Screen({
  title,
  actions,
  hasKeyboardInsets,
  children,
}: ScreenProps & {
  /** The content's scroll view sets `automaticallyAdjustKeyboardInsets`, which only iOS has. */
  hasKeyboardInsets?: boolean;
}) {
  return (
    // Edge to edge, Android no longer resizes the window for the keyboard either.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!(hasKeyboardInsets && Platform.OS === 'ios')}
      style={styles.screen}
    >
      <ScreenHeader title={title}>{actions}</ScreenHeader>
      {children}
    </KeyboardAvoidingView>
  );
}

/** A header above scrolling content. With `isRefreshable`, pulling down syncs the catalogue. */
export function ScrollScreen({
  isRefreshable,
  children,
  ...props
}: ScreenProps & { isRefreshable?: boolean }) {
  const refreshControl = useCatalogRefreshControl();
  return (
    <Screen hasKeyboardInsets {...props}>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        refreshControl={isRefreshable ? refreshControl : undefined}
        contentContainerStyle={useScreenContentStyle()}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

/** Gutters, gaps, and room to scroll clear of the floating bars. */
export function useScreenContentStyle(): ViewStyle {
  return {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: useBottomInset() + spacing.lg,
  };
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
