import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonStrings } from '@/i18n/common';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/use-theme';

import { IconButton } from './icon-button';
import { ModalLayer } from './modal-layer';
import { Text } from './text';

const MAX_HEIGHT_FRACTION = 0.82;

type Props = { title: string; onClose(): void; children: ReactNode };

/** A modal sheet as tall as its content. Mount it to open it. */
export function Sheet({ title, onClose, children }: Props) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;

  return (
    <ModalLayer label={title} onClose={onClose}>
      <SheetPanel maxDynamicContentSize={maxHeight} onClose={onClose} backdropComponent={Backdrop}>
        <BottomSheetScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
          <View style={styles.header}>
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={commonStrings.close} onPress={onClose} />
          </View>
          {children}
        </BottomSheetScrollView>
      </SheetPanel>
    </ModalLayer>
  );
}

/** The panel alone, for a sheet that leaves the screen behind it usable. */
export function SheetPanel(props: BottomSheetProps) {
  return (
    <BottomSheet
      // The library's default merges the content into one "adjustable" element.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      enablePanDownToClose
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      {...props}
    />
  );
}

function SheetBackground() {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessible={false}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  background: {
    borderTopLeftRadius: radii.xxl,
    borderTopRightRadius: radii.xxl,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  title: { flex: 1 },
}));
