import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';

import type { Lesson } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';

/** Says that the lesson is done, or what it still needs. */
export function LessonState({ lesson: { missing, course } }: { lesson: Lesson }) {
  const { t, format } = useI18n();
  return (
    <Text variant="small" tone={missing ? 'muted' : 'accent'} center>
      {missing ? t(`lesson.missing.${missing}`) : t('lesson.completed', { percent: format.percent(course.progress) })}
    </Text>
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
