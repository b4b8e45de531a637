import { Card } from '@/components/ui/card';
import { Paragraphs } from '@/components/ui/paragraphs';
import { Text } from '@/components/ui/text';
import { playerStrings } from '@/i18n/player';

export function Transcript({ text }: { text: string }) {
  if (text === '') return null;
  return (
    <Card>
      <Text role="heading" variant="eyebrow" tone="accent">
        {playerStrings.transcript}
      </Text>
      <Paragraphs text={text} />
    </Card>
  );
}
