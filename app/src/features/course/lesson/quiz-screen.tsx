import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { ApiError, call, hasCode, type Lesson, type Quiz } from '@/core/api';
import { useForm } from '@/core/form';
import { isolate, useI18n } from '@/core/i18n';
import { refreshScreen, setRead, useRead } from '@/core/queries';
import { Screen } from '@/core/screens/screen';
import { Submit } from '@/core/screens/submit';
import { useSendId } from '@/core/send-id';
import { Card } from '@/ui/card';
import { Choice } from '@/ui/choice';
import { FieldBox } from '@/ui/field-box';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress';
import { Text } from '@/ui/text';
import { cx } from '@/ui/theme';

import { type Attempt, QuizOutcome } from './quiz-outcome';
import { StepUnavailable } from './step-unavailable';

export function QuizScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useI18n();
  const query = useRead('getLesson', { id });
  const lesson = query.data;
  if (!lesson?.quiz) return <StepUnavailable title={t('quiz.title')} lessonId={id} query={query} />;
  return <QuizForm key={id} lesson={lesson} quiz={lesson.quiz} />;
}

function QuizForm({ lesson, quiz }: { lesson: Lesson; quiz: Quiz }) {
  const { t, format } = useI18n();
  const { id } = lesson;
  const { questions, version } = quiz;
  const [attempt, setAttempt] = useState<Attempt>();
  const withId = useSendId();

  // Answers given to another version of the quiz count for nothing.
  const current = (values: { version: number; answers: (number | null)[] }) =>
    questions.map((_, index) => (values.version === version ? (values.answers[index] ?? null) : null));

  const form = useForm({
    initial: { version, answers: [] as (number | null)[] },
    draft: `quiz/${id}`,
    async submit(values) {
      const given = current(values);
      const fields = given.flatMap((answer, index) =>
        answer === null ? [{ field: `question${index}`, code: 'required' as const }] : [],
      );
      if (fields.length > 0) throw new ApiError({ code: 'invalid', fields });
      const body = { version, answers: given.filter((answer) => answer !== null) };
      try {
        const result = await withId(body, (attemptId) => call('submitQuiz', { id, body: { id: attemptId, ...body } }));
        setRead('getLesson', { id }, result.lesson);
        setAttempt({ result, quiz, answers: body.answers });
      } catch (error) {
        if (hasCode(error, 'quiz_changed')) await refreshScreen();
        throw error;
      }
    },
  });
  const answers = current(form.values);
  const answered = answers.filter((answer) => answer !== null).length;
  const isSkipped = (index: number) => answers[index] === null && Boolean(form.errorOf(`question${index}`));
  const progress = t('quiz.answered', { done: answered, count: questions.length });

  function choose(question: number, option: number) {
    form.set('version', version);
    form.set(
      'answers',
      answers.map((answer, index) => (index === question ? option : answer)),
    );
  }

  if (attempt) {
    return (
      <QuizOutcome attempt={attempt} lesson={lesson} isBusy={form.isSending} onRetry={() => setAttempt(undefined)} />
    );
  }
  return (
    <Screen
      title={t('quiz.title')}
      back={`/lessons/${id}`}
      footer={
        <>
          <ProgressBar percent={Math.floor((answered * 100) / questions.length)} label={progress} />
          <Text variant="small" tone="muted" center>
            {progress}
          </Text>
          <Submit form={form} label={t('quiz.submit')} />
        </>
      }
    >
      <Text variant="small" tone="muted">
        {isolate(lesson.title)} · {t('quiz.terms', { count: questions.length, mark: format.percent(quiz.passMark) })}
      </Text>
      {form.values.version !== version && <Notice tone="danger" text={t('quiz.changed')} />}
      {quiz.passed && <Notice tone="accent" text={t('quiz.alreadyPassed')} />}
      {questions.map((question, index) => (
        <Card key={question.id} className={cx(isSkipped(index) && 'border-danger')}>
          <FieldBox error={isSkipped(index) ? t('quiz.chooseAnswer') : undefined} className="gap-2">
            <Text variant="caption" tone="accent">
              {t('quiz.position', { order: index + 1, count: questions.length })}
            </Text>
            <Text variant="heading" userText>
              {question.prompt}
            </Text>
            <View role="radiogroup" aria-label={question.prompt} className="gap-2">
              {question.options.map((label, option) => (
                <Choice
                  key={option}
                  role="radio"
                  label={label}
                  checked={answers[index] === option}
                  onPress={() => choose(index, option)}
                />
              ))}
            </View>
          </FieldBox>
        </Card>
      ))}
    </Screen>
  );
}
