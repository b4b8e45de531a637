import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useServices } from '@/hooks/use-services';
import { motion, shadows, spacing } from '@/theme/metrics';

import { Button } from './button';
import { Card } from './card';
import { GoldIcon } from './gold-icon';
import { Text } from './text';

const DISPLAY_MS = 3500;
const DISPLAY_WITH_ACTION_MS = 7000;
// Below the header, whose back button must stay reachable.
const HEADER_CLEARANCE = 64;

export function ToastHost() {
  const { toastStore } = useServices();
  const toast = useStore(toastStore, (state) => state.toast);
  const top = useSafeAreaInsets().top + HEADER_CLEARANCE;
  // A toast with an action takes touches, so it lies near the thumb and off the first rows.
  const bottom = useBottomInset();
  useAnnouncement(toast && [toast.title, toast.detail].filter(Boolean).join('. '));

  useEffect(() => {
    if (!toast) return;
    const displayMs = toast.action ? DISPLAY_WITH_ACTION_MS : DISPLAY_MS;
    const timeout = setTimeout(() => toastStore.setState({ toast: null }), displayMs);
    return () => clearTimeout(timeout);
  }, [toast, toastStore]);

  if (!toast) return null;
  const { icon, title, detail, action } = toast;
  return (
    <Animated.View
      key={title}
      entering={FadeInUp.duration(motion.fadeMs)}
      style={[styles.position, action ? { bottom } : { top, pointerEvents: 'none' }]}
    >
      <Card role="status" isHighlighted style={styles.card}>
        <GoldIcon name={icon} size={40} />
        <View style={styles.texts}>
          <Text variant="label">{title}</Text>
          {detail && (
            <Text variant="small" tone="secondaryText">
              {detail}
            </Text>
          )}
        </View>
        {action && (
          <Button
            label={action.label}
            variant="plain"
            onPress={() => {
              toastStore.setState({ toast: null });
              action.onPress();
            }}
          />
        )}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    boxShadow: shadows.floating,
  },
  texts: { flex: 1 },
});
