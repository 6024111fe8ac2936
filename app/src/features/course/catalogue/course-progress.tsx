import { View } from 'react-native';

import type { CourseSummary } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { ProgressBar } from '@/ui/progress';
import { Text } from '@/ui/text';

export function CourseProgress({ course }: { course: CourseSummary }) {
  const { t, format } = useI18n();
  return (
    <View className="gap-2">
      <View className="flex-row justify-between gap-3">
        <Text variant="small" tone="muted" className="shrink">
          {t('course.lessonsDone', { done: course.completedCount, count: course.lessonCount })}
        </Text>
        <Text variant="label" tone="accent">
          {format.percent(course.progress)}
        </Text>
      </View>
      <ProgressBar percent={course.progress} label={t('course.progress')} />
    </View>
  );
}
