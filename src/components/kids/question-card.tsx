import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { GoldFill } from '@/components/ui/gold-fill';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useServices } from '@/hooks/use-services';
import { kidsStrings } from '@/i18n/player';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/use-theme';
import type { QuizQuestion } from '@/types/catalog';

type Props = { question: QuizQuestion; isAnswered: boolean };

/** A wrong answer shows a hint, is ruled out, and costs nothing. */
export function QuestionCard({ question, isAnswered }: Props) {
  const styles = useStyles();
  const { playback, device } = useServices();
  const [wrongIndexes, setWrongIndexes] = useState<number[]>([]);
  const feedback = isAnswered
    ? { title: kidsStrings.correct, text: question.explanation }
    : wrongIndexes.length > 0 && { title: kidsStrings.hintPrefix, text: question.hint };
  useAnnouncement(feedback ? `${feedback.title} ${feedback.text}` : null);

  function chooseOption(optionIndex: number): void {
    if (isAnswered) return;
    if (playback.answerQuestion(optionIndex)) device.haptics.notify('success');
    else setWrongIndexes([...wrongIndexes, optionIndex]);
  }

  return (
    <Card isHighlighted style={styles.card}>
      <View style={styles.eyebrow}>
        <Icon name="search" size={16} tone="accent" />
        <Text role="heading" variant="eyebrow" tone="accent">
          {kidsStrings.lookClosely}
        </Text>
      </View>
      <Text variant="subtitle">{question.prompt}</Text>
      <View style={styles.options}>
        {question.options.map((option, optionIndex) => {
          const isCorrect = isAnswered && optionIndex === question.correctIndex;
          return (
            <Touchable
              key={optionIndex}
              aria-label={option}
              disabled={isAnswered ? !isCorrect : wrongIndexes.includes(optionIndex)}
              onPress={() => chooseOption(optionIndex)}
              style={styles.option}
            >
              {isCorrect && <GoldFill />}
              <Text variant="subtitle" tone={isCorrect ? 'onGold' : 'text'} isCentered>
                {option}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {feedback && (
        <View style={styles.feedback}>
          <Icon name={isAnswered ? 'sparkles' : 'bulb'} tone="accent" />
          <View style={styles.feedbackTexts}>
            <Text variant="label" tone="accent">
              {feedback.title}
            </Text>
            <Text>{feedback.text}</Text>
          </View>
        </View>
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: spacing.md },
  eyebrow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    minWidth: '28%',
    maxWidth: '100%',
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.lg,
    overflow: 'hidden',
    backgroundColor: colors.selected,
  },
  feedback: { flexDirection: 'row', gap: spacing.md },
  feedbackTexts: { flex: 1 },
}));
