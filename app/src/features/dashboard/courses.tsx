import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { Fragment, useState } from 'react';
import { View } from 'react-native';

import type { Completion } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { usePages } from '@/core/queries';
import { ReadState } from '@/core/screens/loaded';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { ProgressRing } from '@/ui/progress';
import { Text } from '@/ui/text';
import { cx, useIsWide } from '@/ui/theme';

import { FunnelCard, shareOf } from './funnel-card';

function CourseRow({ course, isOpen, onPress }: { course: Completion; isOpen: boolean; onPress: () => void }) {
  const { t } = useI18n();
  const { title, started, finished } = course;
  return (
    <Card flush onPress={onPress} className={cx('flex-row items-center gap-3 p-3', isOpen && 'border-accent')}>
      <ProgressRing percent={shareOf(finished, started)} label={t('dashboard.courses')} />
      <View className="flex-1">
        <Text variant="label" userText>
          {title}
        </Text>
        <Text variant="small" tone="muted">
          {t('dashboard.completion', { started, finished })}
        </Text>
      </View>
    </Card>
  );
}

export function Courses() {
  const { t } = useI18n();
  const isWide = useIsWide();
  const pages = usePages('listCompletions', {});
  const [chosenId, setChosenId] = useState<string>();
  const opened = pages.data?.find(({ id }) => id === chosenId) ?? pages.data?.[0];
  const funnel = opened && <FunnelCard course={opened} />;
  const manage = { label: t('shell.manageCourses'), onPress: () => router.push('/staff/courses') };
  return (
    <View className="gap-3 pt-2">
      <Text variant="title">{t('dashboard.courses')}</Text>
      {!pages.data && <ReadState query={pages} />}
      {pages.data?.length === 0 && <EmptyState icon={BookOpen} text={t('dashboard.courses.empty')} action={manage} />}
      <View className="flex-row items-start gap-4">
        <View className={cx('gap-3', isWide ? 'w-2/5' : 'flex-1')}>
          {pages.data?.map((course) => (
            <Fragment key={course.id}>
              <CourseRow course={course} isOpen={course === opened} onPress={() => setChosenId(course.id)} />
              {!isWide && course === opened && funnel}
            </Fragment>
          ))}
          {pages.loadMore && <Button kind="ghost" label={t('common.showMore')} onPress={pages.loadMore} />}
        </View>
        {isWide && <View className="flex-1">{funnel}</View>}
      </View>
    </View>
  );
}
