import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Chip } from './chip';

type Props<Option> = {
  label: string;
  options: readonly Option[];
  selectedOption: Option;
  getOptionLabel(option: Option): string;
  onSelect(option: Option): void;
};

/** One choice among a few, in rows of three chips. */
export function ChoiceGrid<Option extends string | number>(props: Props<Option>) {
  const { label, options, selectedOption, getOptionLabel, onSelect } = props;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <Chip
          key={option}
          label={getOptionLabel(option)}
          isSelected={option === selectedOption}
          onPress={() => onSelect(option)}
          style={styles.choice}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  choice: { minWidth: '31%', paddingHorizontal: spacing.sm },
});
