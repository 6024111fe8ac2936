import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CourseProgress, FollowUp } from '@/core/api';
import { isolate, useI18n } from '@/core/i18n';
import { PersonAvatar, useNameOf } from '@/features/community';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { ProgressBar, ProgressRing } from '@/ui/progress';
import { Text } from '@/ui/text';

import { Signals } from './signals';

export function SummaryCard({ member, children }: { member: FollowUp; children?: ReactNode }) {
  const { t, format } = useI18n();
  const nameOf = useNameOf();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <PersonAvatar person={member} size={56} />
        <View className="flex-1">
          <Text variant="heading" userText>
            {nameOf(member)}
          </Text>
          <Text variant="small" tone="muted">
            {t('team.lastActive', { day: format.date(member.lastActiveDay) })}
          </Text>
        </View>
        <ProgressRing percent={member.progress} label={t('team.progress')} size={64} />
      </View>
      <Text variant="small" tone="muted">
        {t('directory.since', { month: format.month(member.joinedAt) })}
      </Text>
      <Signals signals={member.signals} />
      {children}
    </Card>
  );
}

export function CoursesCard({
  courses,
  extra,
}: {
  courses: CourseProgress[];
  extra?: (course: CourseProgress) => ReactNode;
}) {
  const { t, format } = useI18n();
  return (
    <Card className="gap-4">
      <Text variant="heading">{t('course.list')}</Text>
      {courses.length === 0 && <Text tone="muted">{t('course.none')}</Text>}
      {courses.map((course) => (
        <View key={course.id} className="gap-1.5">
          <View className="flex-row items-center gap-2">
            <Text variant="label" userText className="flex-1">
              {course.title}
            </Text>
            {course.hasCertificate && (
              <View accessible role="img" aria-label={t('certificate.earned')}>
                <Icon icon={Award} size={18} tone="gold" />
              </View>
            )}
            <Text variant="caption" tone="muted">
              {format.percent(course.progress)}
            </Text>
          </View>
          <ProgressBar percent={course.progress} label={course.title} />
          {course.nextLesson && course.progress > 0 ? (
            <Text variant="small" tone="muted">
              {t('team.nextLesson', { title: isolate(course.nextLesson) })}
            </Text>
          ) : null}
          {extra?.(course)}
        </View>
      ))}
    </Card>
  );
}
