import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardStyles } from '@/components/ui/card';
import { GoldFill } from '@/components/ui/gold-fill';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { radii, spacing } from '@/theme/metrics';
import type { ImageFields } from '@/types/catalog';

import { CatalogImage } from './catalog-image';

type Props = TouchableProps & {
  image: ImageFields;
  eyebrow?: string;
  title: string;
  details: string;
  /** Replaces the chevron. It must not be a control. */
  trailing?: ReactNode;
  isGold?: boolean;
  imageSide?: number;
};

/** A card that opens a record: its thumbnail, its title and one line of details. */
export function ThumbnailRow(props: Props) {
  const {
    image,
    eyebrow,
    title,
    details,
    trailing,
    isGold,
    imageSide = 56,
    style,
    ...touchableProps
  } = props;
  const cardStyles = useCardStyles();
  const accentTone = isGold ? 'onGold' : 'accent';
  return (
    <Touchable
      aria-label={[eyebrow, title, details].filter(Boolean).join(', ')}
      style={[cardStyles.surface, styles.row, style]}
      {...touchableProps}
    >
      {isGold && <GoldFill />}
      <CatalogImage
        image={image}
        size="thumbnail"
        isDecorative
        style={{ width: imageSide, height: imageSide, borderRadius: radii.md }}
      />
      <View style={styles.texts}>
        {eyebrow && (
          <Text variant="eyebrow" tone={accentTone}>
            {eyebrow}
          </Text>
        )}
        <Text variant="label" tone={isGold ? 'onGold' : 'text'} numberOfLines={3}>
          {title}
        </Text>
        <Text variant="small" tone={isGold ? 'onGold' : 'secondaryText'} numberOfLines={3}>
          {details}
        </Text>
      </View>
      {trailing ?? <Icon name="chevron-forward" size={20} tone={accentTone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm + spacing.xxs,
    paddingRight: spacing.lg,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
