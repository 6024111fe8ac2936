import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import type { Lesson } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { ProgressBar } from '@/ui/progress';
import { Text } from '@/ui/text';

/** Says that the lesson is done, or what it still needs. */
export function LessonState({ lesson: { missing, course } }: { lesson: Lesson }) {
  const { t, format } = useI18n();
  if (missing)
    return (
      <Text variant="small" tone="muted" center>
        {t(`lesson.missing.${missing}`)}
      </Text>
    );
  return (
    <View role="status" className="flex-row items-center gap-3 pb-1">
      <View className="h-9 w-9 items-center justify-center rounded-full bg-accent-soft">
        <Icon icon={Check} tone="accent" />
      </View>
      <View className="flex-1 gap-1">
        <Text variant="small" tone="accent">
          {t('lesson.completed', { percent: format.percent(course.progress) })}
        </Text>
        <ProgressBar percent={course.progress} label={t('course.progress')} />
      </View>
    </View>
  );
}

/** The one way forward from a lesson, its quiz or its assignment. */
export function NextStep({ lesson, from }: { lesson: Lesson; from: 'lesson' | 'quiz' | 'assignment' }) {
  const { t } = useI18n();
  const { id, courseId, missing, nextLesson } = lesson;

  // Unwinds to the course first, so that Back never walks through finished lessons.
  function leaveFor(href?: `/lessons/${string}` | `/certificates/${string}`) {
    router.dismissTo(`/courses/${courseId}`);
    if (href) router.push(href);
  }

  if (missing === 'mark_done' || missing === 'quiz') {
    return <Button label={t('lesson.back')} onPress={() => router.dismissTo(`/lessons/${id}`)} />;
  }
  if (missing && from !== 'assignment') {
    const go = from === 'lesson' ? router.push : router.replace;
    return <Button label={t('assignment.open')} onPress={() => go(`/lessons/${id}/assignment`)} />;
  }
  if (!missing && nextLesson && !nextLesson.locked) {
    return <Button label={t('lesson.next')} onPress={() => leaveFor(`/lessons/${nextLesson.id}`)} />;
  }
  if (!missing && lesson.course.hasCertificate) {
    return <Button icon={Award} label={t('certificate.open')} onPress={() => leaveFor(`/certificates/${courseId}`)} />;
  }
  return <Button kind="secondary" label={t('course.open')} onPress={() => leaveFor()} />;
}
