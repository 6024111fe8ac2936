import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';

import { useI18n } from '@/core/i18n';
import type { useRead } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { Screen } from '@/core/screens/screen';
import { EmptyState } from '@/ui/empty-state';

interface Props {
  title: string;
  lessonId: string;
  query: ReturnType<typeof useRead<'getLesson'>>;
}

/** Stands in for a quiz or an assignment that is loading, locked or gone. */
export function StepUnavailable({ title, lessonId, query }: Props) {
  const { t } = useI18n();
  const back = `/lessons/${lessonId}` as const;
  return (
    <Screen title={title} back={back}>
      <Loaded query={query}>
        {(lesson) => (
          <EmptyState
            icon={BookOpen}
            text={t(lesson.locked ? 'lesson.lockedWhy' : 'lesson.noSuchStep')}
            action={{ label: t('lesson.back'), onPress: () => router.dismissTo(back) }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
