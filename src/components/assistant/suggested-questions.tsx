import { Chip } from '@/components/ui/chip';
import { useChat } from '@/hooks/use-chat';
import { useServices } from '@/hooks/use-services';
import { assistantStrings } from '@/i18n/assistant';

/** Chips for the parent to lay out. The question that was just asked is left out. */
export function SuggestedQuestions() {
  const { chat } = useServices();
  const { messages } = useChat();
  const lastQuestion = messages.findLast(({ role }) => role === 'user')?.text;
  return assistantStrings.suggestions
    .filter((question) => question !== lastQuestion)
    .map((question) => (
      <Chip key={question} label={question} onPress={() => void chat.sendQuestion(question)} />
    ));
}
