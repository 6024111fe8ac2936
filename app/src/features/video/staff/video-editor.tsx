import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { View } from 'react-native';

import { ApiError, call, type StaffVideo } from '@/core/api';
import { describeError, isolate, useI18n } from '@/core/i18n';
import { useIsOnline, useRead, useWrite } from '@/core/queries';
import { ReadState } from '@/core/screens/loaded';
import { Badge } from '@/ui/badge';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Notice } from '@/ui/notice';
import { Skeleton } from '@/ui/skeleton';
import { Text } from '@/ui/text';

import { LessonVideo } from '../lesson-video';
import { CaptionsEditor } from './captions-editor';
import { NextVideo, TransferProgress } from './next-video';
import { useVideoUpload } from './use-video-upload';

const pollMs = 1000;

/** A lesson's video and captions. They are no part of the lesson's form: each change applies by itself. */
export function VideoEditor({ lessonId }: { lessonId: string }) {
  const query = useRead('getStaffVideo', { id: lessonId });
  const { current, next, captions = [] } = query.data ?? {};
  const isPreparing = next?.state === 'waiting' || next?.state === 'processing';
  useRead('getStaffVideo', { id: lessonId }, { enabled: isPreparing, refetchInterval: pollMs });

  if (!query.data) return query.error ? <ReadState query={query} /> : <Skeleton className="h-44" />;
  return (
    <>
      <VideoCard lessonId={lessonId} video={query.data} />
      {(current ?? next ?? captions[0]) && <CaptionsEditor lessonId={lessonId} tracks={captions} />}
    </>
  );
}

function VideoCard({ lessonId, video: { current, next } }: { lessonId: string; video: StaffVideo }) {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const upload = useVideoUpload(lessonId);
  const drop = useWrite((operation: 'cancelVideoUpload' | 'removeVideo') => {
    upload.stop();
    return call(operation, { id: lessonId });
  });
  const isBusy = Boolean(upload.transfer) || (next && next.state !== 'failed');

  async function cancel() {
    const question = { title: t('video.cancel.title'), action: t('video.cancel'), danger: true };
    if (!isBusy || (await confirm(question))) drop.mutate('cancelVideoUpload');
  }

  async function remove() {
    const question = { title: t('video.remove'), message: t('video.remove.message'), action: t('common.delete') };
    if (await confirm({ ...question, danger: true })) drop.mutate('removeVideo');
  }

  return (
    <Card className="gap-3">
      <Text variant="heading">{t('editor.video')}</Text>
      {current && (
        <View>
          <LessonVideo key={current.id} lessonId={lessonId} />
          <View className="flex-row items-center gap-2">
            <View>
              <Badge tone="accent" label={t('video.ready')} />
            </View>
            <Text variant="small" tone="muted" numberOfLines={1} className="flex-1">
              {isolate(current.name)}
            </Text>
            <IconButton
              icon={Trash}
              label={t('video.remove')}
              disabled={!isOnline || isBusy}
              onPress={() => void remove()}
            />
          </View>
        </View>
      )}
      {upload.transfer ? (
        <TransferProgress transfer={upload.transfer} onCancel={() => void cancel()} />
      ) : (
        next && (
          <NextVideo lessonId={lessonId} video={next} onChooseAgain={upload.start} onCancel={() => void cancel()} />
        )
      )}
      {upload.error !== undefined && (
        <Notice
          tone="danger"
          text={upload.error instanceof ApiError ? describeError(upload.error) : t('video.unreadableFile')}
        />
      )}
      {Boolean(current) === Boolean(isBusy) && (
        <Text variant="small" tone="muted">
          {t(current ? 'video.keepsPlaying' : 'video.hint')}
        </Text>
      )}
      {!isBusy && (
        <Button
          kind="secondary"
          icon={Upload}
          label={t(current ? 'video.replace' : 'video.choose')}
          disabled={!isOnline}
          onPress={upload.start}
        />
      )}
    </Card>
  );
}
