import { Text } from '@/components/ui/text';

// Beyond this, a title in the heading size would fill a small screen.
const MAX_HEADING_LENGTH = 60;
// Beyond this, a long word no longer fits on one line.
const MAX_TEXT_SCALE = 1.5;

/** The heading of an artwork's, exhibition's or event's own screen. */
export function DetailTitle({ title }: { title: string }) {
  return (
    <Text
      role="heading"
      variant={title.length > MAX_HEADING_LENGTH ? 'title' : 'heading'}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
    >
      {title}
    </Text>
  );
}
