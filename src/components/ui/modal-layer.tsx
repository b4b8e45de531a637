import { type ReactNode, useEffect } from 'react';
import { Keyboard, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Portal } from 'react-native-paper';

import { useBackPress } from '@/hooks/use-back-press';

type Props = { label: string; onClose(): void; style?: StyleProp<ViewStyle>; children: ReactNode };

/** Covers the whole app, for touch and for screen readers. The one mounted last lies on top. */
export function ModalLayer({ label, onClose, style, children }: Props) {
  useBackPress(onClose);
  // The keyboard would stay above the layer.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <View
        role="dialog"
        aria-label={label}
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, style]}
      >
        {children}
      </View>
    </Portal>
  );
}
