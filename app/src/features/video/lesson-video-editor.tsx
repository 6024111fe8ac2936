import { lazy, Suspense } from 'react';

import { Skeleton } from '@/ui/skeleton';

// On demand, since this feature's index is part of every page's first load.
const VideoEditor = lazy(async () => ({ default: (await import('./staff/video-editor')).VideoEditor }));

export const LessonVideoEditor = ({ lessonId }: { lessonId: string }) => (
  <Suspense fallback={<Skeleton className="h-44" />}>
    <VideoEditor lessonId={lessonId} />
  </Suspense>
);
