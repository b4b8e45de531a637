import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ModalLayer } from '@/components/ui/modal-layer';
import { useServices } from '@/hooks/use-services';
import { playerStrings } from '@/i18n/player';
import { brandColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { ColorSchemeContext } from '@/theme/use-theme';

const DISMISS_HOLD_MS = 1500;
const ACTIVATE_ACTIONS = [{ name: 'activate' }];

/** Covers every control while the phone is at the ear, so that a cheek presses none. */
export function AtEarCover() {
  const { earpiece } = useServices();
  const isAtEar = useStore(earpiece.store, (state) => state.isAtEar);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  if (!isAtEar) return null;

  return (
    <ModalLayer
      label={playerStrings.atEar.title}
      onClose={() => earpiece.dismissPose()}
      style={[styles.cover, { paddingBottom }]}
    >
      <ColorSchemeContext value="dark">
        <EmptyState icon="ear" {...playerStrings.atEar} />
        <Button
          label={playerStrings.leaveEarMode}
          variant="outline"
          delayLongPress={DISMISS_HOLD_MS}
          onLongPress={() => earpiece.dismissPose()}
          accessibilityActions={ACTIVATE_ACTIONS}
          onAccessibilityAction={() => earpiece.dismissPose()}
        />
      </ColorSchemeContext>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    backgroundColor: brandColors.black,
  },
});
