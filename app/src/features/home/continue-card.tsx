import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { View } from 'react-native';

import type { CurrentCourse } from '@/core/api';
import { isolate, useI18n } from '@/core/i18n';
import { useMe } from '@/core/session/me';
import { CourseProgress, Cover } from '@/features/course';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

export function ContinueCard({ course, hasFinishedOne }: { course?: CurrentCourse; hasFinishedOne: boolean }) {
  const { t } = useI18n();
  if (!course) return <NothingToContinue hasFinishedOne={hasFinishedOne} />;
  const { nextLesson, missing } = course;
  return (
    <Card flush>
      <Cover course={course} className="w-full" />
      <View className="gap-3 p-4">
        <View className="items-start gap-1">
          <Text variant="small" tone="muted">
            {t('lesson.position', { order: nextLesson.order, count: course.lessonCount })} · {isolate(course.title)}
          </Text>
          <Text variant="title" userText>
            {nextLesson.title}
          </Text>
        </View>
        <CourseProgress course={course} />
        {(missing === 'grade' || missing === 'redo') && (
          <Notice tone={missing === 'redo' ? 'danger' : 'accent'} text={t(`lesson.missing.${missing}`)} />
        )}
        <Button
          label={t(course.started ? 'course.continue' : 'course.start')}
          onPress={() => router.push(`/lessons/${nextLesson.id}`)}
        />
      </View>
    </Card>
  );
}

function NothingToContinue({ hasFinishedOne }: { hasFinishedOne: boolean }) {
  const { t } = useI18n();
  const me = useMe();
  // The owner's first steps say it.
  if (me?.isOwner && !hasFinishedOne) return null;
  const isStaff = me?.role === 'staff';
  const browse = { label: t('home.browse'), onPress: () => router.navigate('/courses') };
  const manage = { label: t('home.manageCourses'), onPress: () => router.push('/staff/courses') };
  return (
    <Card>
      {hasFinishedOne ? (
        <EmptyState icon={BookOpen} text={t('home.allDone')} action={browse} />
      ) : (
        <EmptyState
          icon={BookOpen}
          text={t(isStaff ? 'course.none.staff' : 'course.none')}
          action={isStaff ? manage : undefined}
        />
      )}
    </Card>
  );
}
