import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { brandColors } from '@/theme/colors';
import { radii } from '@/theme/metrics';

const QUIET_ZONE_FRACTION = 0.1;

/** Black on white in both schemes, which is what the entrance's scanners read. */
export function MemberQrCode({ memberNo, size }: { memberNo: string; size: number }) {
  const padding = Math.round(size * QUIET_ZONE_FRACTION);
  return (
    <View aria-hidden style={[styles.frame, { padding }]}>
      <QRCode
        value={memberNo}
        size={size - 2 * padding}
        color={brandColors.black}
        backgroundColor={brandColors.white}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.md, backgroundColor: brandColors.white },
});
