import { router, useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';

import { call, type Lesson } from '@/core/api';
import { useForm } from '@/core/form';
import { isolate, useI18n } from '@/core/i18n';
import { setRead, useIsOnline, useRead } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { Screen } from '@/core/screens/screen';
import { Submit } from '@/core/screens/submit';
import { LessonVideo } from '@/features/video';
import { EmptyState } from '@/ui/empty-state';
import { Markdown } from '@/ui/markdown';
import { Text } from '@/ui/text';

import { LessonSteps } from './lesson-steps';
import { LessonState, NextStep } from './next-step';

export function LessonScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useI18n();
  const query = useRead('getLesson', { id });
  const isOnline = useIsOnline();
  const isToDo = query.data?.missing !== undefined;

  useEffect(() => {
    // It only tells Home which course to offer, so a failure isn't worth a message.
    if (isToDo && isOnline) call('startLesson', { id }).catch(() => undefined);
  }, [id, isToDo, isOnline]);

  return (
    <Screen
      key={id}
      title={query.data?.title ?? t('lesson.title')}
      back={query.data ? `/courses/${query.data.courseId}` : '/courses'}
      footer={query.data && !query.data.locked && <LessonFooter lesson={query.data} />}
    >
      <Loaded query={query}>
        {(lesson) => (lesson.locked ? <LockedLesson lesson={lesson} /> : <OpenLesson lesson={lesson} />)}
      </Loaded>
    </Screen>
  );
}

function LockedLesson({ lesson }: { lesson: Lesson }) {
  const { t } = useI18n();
  const action = { label: t('course.open'), onPress: () => router.dismissTo(`/courses/${lesson.courseId}`) };
  return <EmptyState icon={Lock} text={t('lesson.lockedWhy')} action={action} />;
}

function OpenLesson({ lesson }: { lesson: Lesson }) {
  const { t } = useI18n();
  const { course } = lesson;
  return (
    <>
      <Text variant="small" tone="muted">
        {t('lesson.position', { order: lesson.order, count: course.lessonCount })} · {isolate(course.title)}
      </Text>
      {lesson.videoUrl && <LessonVideo lessonId={lesson.id} />}
      {lesson.body ? <Markdown text={lesson.body} /> : null}
      <LessonSteps lesson={lesson} />
    </>
  );
}

function LessonFooter({ lesson }: { lesson: Lesson }) {
  const { t } = useI18n();
  const { id } = lesson;
  const form = useForm({
    initial: {},
    async submit() {
      const after = await call('completeLesson', { id });
      setRead('getLesson', { id }, after);
      if (after.missing === 'quiz' || after.missing === 'assignment') router.push(`/lessons/${id}/${after.missing}`);
    },
  });
  const canMarkDone = lesson.missing !== undefined && lesson.missing !== 'grade' && lesson.missing !== 'redo';
  return (
    <>
      <LessonState lesson={lesson} />
      {canMarkDone ? <Submit form={form} label={t('lesson.markDone')} /> : <NextStep lesson={lesson} from="lesson" />}
    </>
  );
}
