import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { brandColors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/use-theme';

type Props<Tab> = {
  tabs: readonly Tab[];
  selectedTab: Tab;
  getLabel(tab: Tab): string;
  onSelect(tab: Tab): void;
};

/** The tabs wrap onto further lines when large text does not fit on one. */
export function SegmentedTabs<Tab extends string>(props: Props<Tab>) {
  const { tabs, selectedTab, getLabel, onSelect } = props;
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {tabs.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === selectedTab}
          onPress={() => onSelect(tab)}
          style={[styles.tab, tab === selectedTab && styles.selected]}
        >
          <Text variant="smallLabel" tone={tab === selectedTab ? 'onGold' : 'text'}>
            {getLabel(tab)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.xxl + spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: brandColors.gold },
}));
