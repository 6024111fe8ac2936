import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import type { Lesson, Quiz, QuizResult } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { Screen } from '@/core/screens/screen';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { ProgressRing } from '@/ui/progress';
import { Text } from '@/ui/text';

import { Confetti } from './confetti';
import { LessonState, NextStep } from './next-step';

export interface Attempt {
  result: QuizResult;
  /** The quiz as it was answered. */
  quiz: Quiz;
  answers: number[];
}

interface Props {
  attempt: Attempt;
  lesson: Lesson;
  /** The form has yet to clear itself, and would wipe new answers. */
  isBusy: boolean;
  onRetry: () => void;
}

export function QuizOutcome({ attempt, lesson, isBusy, onRetry }: Props) {
  const { t, format } = useI18n();
  const { result, quiz, answers } = attempt;
  const { passed, correctIndexes } = result;
  const back = `/lessons/${lesson.id}` as const;
  const score = format.percent(result.score);
  return (
    <Screen
      title={t('quiz.title')}
      back={back}
      footer={
        <>
          <LessonState lesson={lesson} />
          {passed ? (
            <NextStep lesson={lesson} from="quiz" />
          ) : (
            <Button icon={RotateCcw} label={t('common.retry')} disabled={isBusy} onPress={onRetry} />
          )}
        </>
      }
    >
      <Card className="items-center gap-3 py-8">
        <ProgressRing percent={result.score} size={132} label={t('quiz.score')} tone={passed ? 'accent' : 'danger'}>
          {passed && <Confetti />}
          <Text variant="display" role="none" allowFontScaling={false} center>
            {score}
          </Text>
        </ProgressRing>
        <View role="alert" className="gap-1">
          <Text variant="display" aria-level={2} tone={passed ? 'accent' : 'danger'} center>
            {t(passed ? 'quiz.passed' : 'quiz.failed')}
          </Text>
          <Text tone="muted" center>
            {t('quiz.outcome', { score, mark: format.percent(quiz.passMark) })}
          </Text>
        </View>
        {!passed && <Button kind="ghost" label={t('quiz.reread')} onPress={() => router.dismissTo(back)} />}
      </Card>
      {correctIndexes?.map((correct, index) => {
        const question = quiz.questions[index];
        const given = answers[index] ?? correct;
        return (
          <Card key={index} className="gap-2">
            <Text variant="label" userText>
              {question?.prompt}
            </Text>
            {given !== correct && <Answer text={question?.options[given]} isRight={false} />}
            <Answer text={question?.options[correct]} isRight />
          </Card>
        );
      })}
    </Screen>
  );
}

function Answer({ text, isRight }: { text?: string; isRight: boolean }) {
  const { t } = useI18n();
  const tone = isRight ? 'accent' : 'danger';
  return (
    <View className="flex-row items-center gap-2">
      <View accessible role="img" aria-label={t(isRight ? 'quiz.rightAnswer' : 'quiz.wrongAnswer')}>
        <Icon icon={isRight ? Check : X} size={18} tone={tone} />
      </View>
      <Text variant="small" tone={tone} userText className="shrink">
        {text}
      </Text>
    </View>
  );
}
