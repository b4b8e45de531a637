import type { DateFieldProps, DatePicker } from '@/device/date-picker';
import { colorsByScheme } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/metrics';
import { textVariants } from '@/theme/typography';

function PreviewDateField(props: DateFieldProps) {
  const { label, value, minimumDate, timeZone, colorScheme, onChange } = props;
  const colors = colorsByScheme[colorScheme];
  // Canadian English formats a date as the input does: "2027-01-31".
  const toInputValue = (instant: Date) => instant.toLocaleDateString('en-CA', { timeZone });

  function handleChange(inputValue: string): void {
    const offsetMs = Date.parse(inputValue) - Date.parse(toInputValue(value));
    if (!Number.isNaN(offsetMs)) onChange(new Date(value.getTime() + offsetMs));
  }

  return (
    <input
      type="date"
      required
      aria-label={label}
      value={toInputValue(value)}
      min={toInputValue(minimumDate)}
      max="9999-12-31"
      onChange={(event) => handleChange(event.target.value)}
      style={{
        colorScheme,
        height: sizes.touchTarget,
        paddingInline: spacing.md,
        border: 'none',
        borderRadius: radii.md,
        color: colors.text,
        backgroundColor: colors.selected,
        fontFamily: textVariants.label.fontFamily,
        fontSize: textVariants.label.fontSize,
      }}
    />
  );
}

export const previewDatePicker: DatePicker = { Field: PreviewDateField };
