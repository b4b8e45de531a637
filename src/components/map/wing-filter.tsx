import { describeWing } from '@/components/listings/listing-text';
import { Chip, ChipRow } from '@/components/ui/chip';
import { useCatalog } from '@/hooks/use-catalog';
import { commonStrings } from '@/i18n/common';
import { mapStrings } from '@/i18n/map';
import type { Wing } from '@/types/catalog';

const CHOICES = [null, 'A', 'B'] as const;

type Props = { wing: Wing | null; onSelect(wing: Wing | null): void };

export function WingFilter({ wing, onSelect }: Props) {
  const { museum } = useCatalog();
  return (
    <ChipRow label={mapStrings.wingsLabel}>
      {CHOICES.map((choice) => (
        <Chip
          key={choice}
          selectionStyle="outline"
          label={choice ? commonStrings.wing(choice) : mapStrings.bothWings}
          aria-label={choice ? describeWing(choice, museum) : mapStrings.bothWings}
          isSelected={choice === wing}
          onPress={() => onSelect(choice)}
        />
      ))}
    </ChipRow>
  );
}
