import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { Pressable, View } from 'react-native';

import type { Course, LessonSummary } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { clockTime } from '@/features/video';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { cx } from '@/ui/theme';

const stop = 'h-10 w-10 items-center justify-center rounded-full';

/** The lessons as stops on a line that ends at the certificate. */
export function LessonPath({ course }: { course: Course }) {
  const { t } = useI18n();
  return (
    <View className="gap-2">
      <Text variant="title">{t('course.lessons')}</Text>
      <View>
        {course.lessons.map((lesson) => (
          <LessonStop key={lesson.id} lesson={lesson} />
        ))}
        <CertificateStop course={course} />
      </View>
    </View>
  );
}

const rowOf = (isOpen: boolean) => cx('flex-row gap-3 rounded-md px-1', isOpen && 'hover:bg-sunken active:bg-sunken');

function CertificateStop({ course: { id, hasCertificate } }: { course: Course }) {
  const { t } = useI18n();
  return (
    <Pressable
      role="button"
      disabled={!hasCertificate}
      onPress={() => router.push(`/certificates/${id}`)}
      className={cx(rowOf(hasCertificate), 'items-center pb-1')}
    >
      <View className={cx(stop, 'bg-gold-soft', hasCertificate && 'border-2 border-gold-bright')}>
        <Icon icon={Award} size={20} tone="gold" />
      </View>
      <Text variant="label" tone="gold" className="flex-1">
        {t(hasCertificate ? 'certificate.earned' : 'certificate.ahead')}
      </Text>
      {hasCertificate && <Icon icon={ChevronRight} size={18} tone="muted" mirror />}
    </Pressable>
  );
}

function LessonStop({ lesson }: { lesson: LessonSummary }) {
  const { t, format } = useI18n();
  const { completed, locked } = lesson;
  const state = t(completed ? 'lesson.done' : locked ? 'lesson.locked' : 'lesson.open');
  const parts = [
    state,
    lesson.videoSeconds && `${t('lesson.video')} ${clockTime(lesson.videoSeconds)}`,
    lesson.hasQuiz && t('quiz.title'),
    lesson.hasAssignment && t('assignment.title'),
  ];
  return (
    <Pressable
      role="button"
      disabled={locked}
      onPress={() => router.push(`/lessons/${lesson.id}`)}
      className={rowOf(!locked)}
    >
      <View className="items-center">
        <View
          className={cx(stop, completed ? 'bg-accent' : locked ? 'bg-sunken' : 'border-2 border-accent bg-surface')}
        >
          {completed || locked ? (
            <Icon icon={completed ? Check : Lock} size={18} tone={completed ? 'on-accent' : 'muted'} />
          ) : (
            <Text variant="label" tone="accent" allowFontScaling={false}>
              {format.number(lesson.order)}
            </Text>
          )}
        </View>
        <View className={cx('min-h-6 w-0.5 flex-1', completed ? 'bg-accent' : 'bg-line')} />
      </View>
      <View className="flex-1 items-start pb-4">
        <Text variant="label" tone={locked ? 'muted' : 'ink'} userText>
          {lesson.title}
        </Text>
        <Text variant="small" tone="muted">
          {parts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <View className="h-10 justify-center">
        {!locked && <Icon icon={ChevronRight} size={18} tone="muted" mirror />}
      </View>
    </Pressable>
  );
}
