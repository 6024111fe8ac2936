import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import type { Lesson } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';

/** The lesson's quiz and assignment, and where the member stands with each. */
export function LessonSteps({ lesson }: { lesson: Lesson }) {
  const { t, format } = useI18n();
  const { id, quiz, assignment, hasAssignment, missing } = lesson;
  if (!quiz && !hasAssignment) return null;
  const isQuizFirst = missing === 'quiz' && !assignment;
  return (
    <Card flush>
      {quiz && (
        <ListRow
          icon={quiz.passed ? CircleCheck : ListChecks}
          title={t('quiz.title')}
          subtitle={
            quiz.attemptCount > 0
              ? t(quiz.passed ? 'quiz.passedWith' : 'quiz.best', { score: format.percent(quiz.bestScore) })
              : t('quiz.terms', { count: quiz.questions.length, mark: format.percent(quiz.passMark) })
          }
          onPress={() => router.push(`/lessons/${id}/quiz`)}
        />
      )}
      {hasAssignment && (
        <ListRow
          icon={assignment?.status === 'graded' ? CircleCheck : NotebookPen}
          title={t('assignment.title')}
          subtitle={t(isQuizFirst ? 'assignment.afterQuiz' : `assignment.status.${assignment?.status ?? 'none'}`)}
          onPress={isQuizFirst ? undefined : () => router.push(`/lessons/${id}/assignment`)}
        />
      )}
    </Card>
  );
}
