import { router, useLocalSearchParams } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import { View } from 'react-native';

import type { Course } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { Screen } from '@/core/screens/screen';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { cx, useIsWide } from '@/ui/theme';

import { Reviews } from '../reviews/reviews';
import { Rating } from '../reviews/stars';
import { CourseProgress } from './course-progress';
import { Cover } from './cover';
import { LessonPath } from './lesson-path';

export function CourseScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useI18n();
  const query = useRead('getCourse', { id });
  const isWide = useIsWide();
  return (
    <Screen title={query.data?.title ?? t('course.title')} back="/courses" width="wide">
      <Loaded query={query}>
        {(course) => (
          <View className={cx('gap-6', isWide && 'flex-row items-start')}>
            <View className={cx(isWide && 'w-2/5')}>
              <Overview course={course} />
            </View>
            <View className={cx('gap-6', isWide && 'flex-1')}>
              <LessonPath course={course} />
              <Reviews course={course} />
            </View>
          </View>
        )}
      </Loaded>
    </Screen>
  );
}

function Overview({ course }: { course: Course }) {
  const { t } = useI18n();
  const { nextLesson } = course;
  return (
    <Card flush>
      <Cover course={course} className="w-full" />
      <View className="gap-3 p-4">
        <Rating course={course} />
        {course.description !== '' && <Text userText>{course.description}</Text>}
        <CourseProgress course={course} />
        {nextLesson && (
          <Button
            label={t(course.started ? 'course.continue' : 'course.start')}
            onPress={() => router.push(`/lessons/${nextLesson.id}`)}
          />
        )}
        {course.hasCertificate && (
          <Button
            kind={nextLesson ? 'secondary' : 'primary'}
            icon={Award}
            label={t('certificate.open')}
            onPress={() => router.push(`/certificates/${course.id}`)}
          />
        )}
      </View>
    </Card>
  );
}
