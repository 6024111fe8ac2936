import { lazy, Suspense } from 'react';

import { hasCode } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useIsOnline, useRead } from '@/core/queries';
import { Notice } from '@/ui/notice';
import { Skeleton } from '@/ui/skeleton';

// Two screens show it, and whatever two screens import is part of every page's first load.
const Player = lazy(async () => ({ default: (await import('./player/player')).Player }));

export function LessonVideo({ lessonId }: { lessonId: string }) {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const { data, dataUpdatedAt, error, refetch } = useRead('getVideo', { id: lessonId });
  const placeholder = <Skeleton className="mb-12 aspect-video w-full" />;

  if (data) {
    return (
      <Suspense fallback={placeholder}>
        <Player key={data.id} lessonId={lessonId} playback={data} signedAt={dataUpdatedAt} placeholder={placeholder} />
      </Suspense>
    );
  }
  if (!isOnline) return <Notice text={t('video.offline')} />;
  if (!error) return placeholder;
  if (hasCode(error, 'not_found')) return null;
  return (
    <Notice
      tone="danger"
      text={t('video.failed')}
      action={{ label: t('common.retry'), onPress: () => void refetch() }}
    />
  );
}
