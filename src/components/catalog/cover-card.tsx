import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colorsByScheme } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/metrics';
import { ColorSchemeContext } from '@/theme/use-theme';
import type { ImageFields } from '@/types/catalog';

import { CoverImage } from './cover-image';
import { PictureCaption } from './picture-caption';

type Props = {
  image: ImageFields;
  badge: string;
  title: string;
  details: string;
  onPress(): void;
  /** A second control, in the bottom right corner. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function CoverCard({ image, badge, title, details, onPress, accessory, style }: Props) {
  return (
    <ColorSchemeContext value="dark">
      <View style={style}>
        <Touchable
          aria-label={`${badge}, ${title}, ${details}`}
          onPress={onPress}
          style={styles.card}
        >
          <CoverImage image={image} />
          <View style={styles.badge}>
            <Badge label={badge} />
          </View>
          <PictureCaption style={accessory ? styles.besideAccessory : undefined}>
            <Text variant="subtitle" numberOfLines={3}>
              {title}
            </Text>
            <Text variant="small">{details}</Text>
          </PictureCaption>
          <View style={[StyleSheet.absoluteFill, styles.outline]} />
        </Touchable>
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 208,
    justifyContent: 'space-between',
    borderRadius: radii.xl,
    overflow: 'hidden',
  },
  outline: { borderRadius: radii.xl, borderWidth: 1, borderColor: colorsByScheme.dark.border },
  badge: { flexDirection: 'row', padding: spacing.md },
  besideAccessory: { paddingRight: sizes.touchTarget + spacing.xl },
  accessory: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});
