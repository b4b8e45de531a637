import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use-services';
import { membershipStrings } from '@/i18n/membership';
import { spacing } from '@/theme/metrics';

import { MemberQrCode } from './member-qr-code';

const FULL_BRIGHTNESS = 1;
const MAX_QR_CODE_SIZE = 320;
const MAX_QR_CODE_HEIGHT_FRACTION = 0.4;

type Props = { displayName: string; memberNo: string; details: string; onClose(): void };

export function MemberCardSheet({ displayName, memberNo, details, onClose }: Props) {
  const { width, height } = useWindowDimensions();
  const size = Math.min(
    MAX_QR_CODE_SIZE,
    width - 2 * spacing.gutter,
    height * MAX_QR_CODE_HEIGHT_FRACTION,
  );
  const { earpiece } = useServices();
  // Showing the card holds the phone upright, as if at the ear.
  useEffect(() => earpiece.suspendDetection(), [earpiece]);
  useFullBrightness();

  return (
    <Sheet title={membershipStrings.cardTitle} onClose={onClose}>
      <View
        accessible
        role="img"
        aria-label={membershipStrings.qrCode(memberNo)}
        style={styles.qrCode}
      >
        <MemberQrCode memberNo={memberNo} size={size} />
      </View>
      <View style={styles.texts}>
        <Text variant="title" isCentered>
          {memberNo}
        </Text>
        <Text variant="label" isCentered>
          {displayName}
        </Text>
        <Text variant="small" tone="secondaryText" isCentered>
          {details}
        </Text>
      </View>
    </Sheet>
  );
}

/** iOS changes the whole device's brightness, so the override ends when the app is left. */
function useFullBrightness(): void {
  const { device, appStatusStore } = useServices();
  const isForeground = useStore(appStatusStore, (status) => status.isForeground);
  useEffect(() => {
    if (!isForeground) return;
    device.display.overrideBrightness(FULL_BRIGHTNESS).catch(device.reportError);
    return () => void device.display.restoreBrightness().catch(device.reportError);
  }, [device, isForeground]);
}

const styles = StyleSheet.create({
  qrCode: { alignSelf: 'center' },
  texts: { gap: spacing.xxs },
});
