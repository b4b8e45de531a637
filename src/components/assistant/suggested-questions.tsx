import { Chip, ChipRow } from '@/components/ui/chip';
import type { IconName } from '@/components/ui/icon';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { useChat } from '@/hooks/use-chat';
import { useServices } from '@/hooks/use-services';
import { assistantStrings } from '@/i18n/assistant';

const { suggestions } = assistantStrings;
const SUGGESTIONS: { question: string; icon: IconName }[] = [
  { question: suggestions.hours, icon: 'time-outline' },
  { question: suggestions.food, icon: 'restaurant-outline' },
  { question: suggestions.today, icon: 'calendar-outline' },
  { question: suggestions.toilets, icon: 'location-outline' },
  { question: suggestions.children, icon: 'happy-outline' },
  { question: suggestions.shortVisit, icon: 'hourglass-outline' },
];

/** For an empty conversation. */
export function SuggestionList() {
  const { chat } = useServices();
  return (
    <ListGroup>
      {SUGGESTIONS.map(({ question, icon }) => (
        <ListRow
          key={question}
          icon={icon}
          label={question}
          onPress={() => void chat.sendQuestion(question)}
        />
      ))}
    </ListGroup>
  );
}

/** For a conversation that has begun. The question that was just asked is left out. */
export function SuggestionChips() {
  const { chat } = useServices();
  const lastQuestion = useChat().messages.findLast(({ role }) => role === 'user')?.text;
  return (
    <ChipRow role="group" label={assistantStrings.suggestionsLabel}>
      {SUGGESTIONS.filter(({ question }) => question !== lastQuestion).map(({ question }) => (
        <Chip key={question} label={question} onPress={() => void chat.sendQuestion(question)} />
      ))}
    </ChipRow>
  );
}
