import { type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { commonStrings } from '@/i18n/common';
import { radii, spacing } from '@/theme/metrics';

import { Button } from './button';
import { useCardStyles } from './card';
import { Text } from './text';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
  /** Further choices, between the message and the buttons. */
  children?: ReactNode;
};

/** Mount it to open it. */
export function ConfirmDialog(props: Props) {
  return (
    <Portal>
      <DialogCard {...props} />
    </Portal>
  );
}

// It renders inside the portal, and so takes the app's scheme and not that of a cover card.
function DialogCard(props: Props) {
  const { title, message, confirmLabel, isDestructive, isBusy, onConfirm, onCancel, children } =
    props;
  const cardStyles = useCardStyles();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      visible
      onDismiss={onCancel}
      overlayAccessibilityLabel={commonStrings.close}
      contentContainerStyle={[cardStyles.surface, styles.dialog]}
    >
      <ScrollView role="alertdialog" aria-label={title} contentContainerStyle={styles.content}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text tone="secondaryText" style={styles.message}>
          {message}
        </Text>
        {children}
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <Button label={commonStrings.cancel} variant="plain" onPress={onCancel} />
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    maxHeight: '90%',
    marginHorizontal: spacing.xl,
    borderRadius: radii.xxl,
    overflow: 'visible',
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
  message: { marginBottom: spacing.md },
});
