import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import BookOpen from 'lucide-react-native/icons/book-open';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { View } from 'react-native';

import type { CourseSummary, Person } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { usePages, useRead } from '@/core/queries';
import { ListScreen } from '@/core/screens/list-screen';
import { useMe } from '@/core/session/me';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Text } from '@/ui/text';
import { cx, useIsWide } from '@/ui/theme';

import { Rating } from '../reviews/stars';
import { CourseProgress } from './course-progress';
import { Cover } from './cover';
import { useRecommendedBy } from './recommended-by';

export function CoursesScreen() {
  const { t } = useI18n();
  const pages = usePages('listCourses', {});
  const recommendations = useRead('listRecommendations', {}).data?.items;
  const isStaff = useMe()?.role === 'staff';
  const create = { label: t('home.manageCourses'), onPress: () => router.push('/staff/courses') };
  return (
    <ListScreen
      title={t('course.list')}
      pages={pages}
      renderItem={(course) => (
        <CourseCard course={course} leader={recommendations?.find(({ courseId }) => courseId === course.id)?.leader} />
      )}
      empty={
        <EmptyState
          icon={BookOpen}
          text={t(isStaff ? 'course.none.staff' : 'course.none')}
          action={isStaff ? create : undefined}
        />
      }
    />
  );
}

function CourseCard({ course, leader }: { course: CourseSummary; leader?: Person }) {
  const { t } = useI18n();
  const recommendedBy = useRecommendedBy();
  const isWide = useIsWide();
  return (
    <Card flush onPress={() => router.push(`/courses/${course.id}`)}>
      <View className={cx(isWide && 'flex-row items-center')}>
        <Cover course={course} className={isWide ? 'm-3 me-0 w-64 rounded-md' : 'w-full'} />
        <View className={cx('gap-2 p-4', isWide && 'flex-1')}>
          {leader && <Badge tone="accent" icon={ThumbsUp} label={recommendedBy(leader)} />}
          <Text variant="title" userText>
            {course.title}
          </Text>
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Rating course={course} />
            {course.hasCertificate && <Badge tone="gold" icon={Award} label={t('certificate.earned')} />}
          </View>
          <CourseProgress course={course} />
        </View>
      </View>
    </Card>
  );
}
