import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ApiError, call, type UploadedVideo } from '@/core/api';
import { describeError, isolate, useI18n } from '@/core/i18n';
import { useWrite } from '@/core/queries';
import { IconButton } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress';
import { Text } from '@/ui/text';

import type { Transfer } from './use-video-upload';

const percentOf = (bytes: number, size: number) => Math.floor((100 * bytes) / size);

/** A file that this device is sending. */
export function TransferProgress({ transfer, onCancel }: { transfer: Transfer; onCancel: () => void }) {
  const { t } = useI18n();
  return (
    <FilePanel file={transfer} onCancel={onCancel}>
      <Step label={t('editor.upload.running')} percent={percentOf(transfer.sentBytes, transfer.size)} />
      {transfer.isInterrupted ? (
        <Notice tone="gold" text={t('video.interrupted')} />
      ) : (
        <Text variant="small" tone="muted">
          {t('video.uploading.hint')}
        </Text>
      )}
    </FilePanel>
  );
}

interface Props {
  lessonId: string;
  video: UploadedVideo;
  onChooseAgain: () => void;
  onCancel: () => void;
}

/** A video that the server has, or has part of, and that members cannot watch yet. */
export function NextVideo({ lessonId, video, onChooseAgain, onCancel }: Props) {
  const { t, format } = useI18n();
  const { id, name, size, received, state } = video;
  const retry = useWrite(() => call('startVideoUpload', { id: lessonId, body: { id, name, size } }));
  return (
    <FilePanel file={video} onCancel={onCancel}>
      {state === 'uploading' ? (
        <Notice
          tone="gold"
          text={t('video.unfinished', { percent: format.percent(percentOf(received, size)) })}
          action={{ label: t('video.chooseAgain'), onPress: onChooseAgain }}
        />
      ) : state === 'failed' ? (
        <Notice
          tone="danger"
          text={describeError(new ApiError({ code: video.failure ?? 'internal' }))}
          action={received === size ? { label: t('common.retry'), onPress: retry.mutate } : undefined}
        />
      ) : (
        <>
          <Step label={t(state === 'waiting' ? 'video.waiting' : 'video.processing')} percent={video.percent} />
          <Text variant="small" tone="muted">
            {t('video.processing.hint')}
          </Text>
        </>
      )}
    </FilePanel>
  );
}

interface PanelProps {
  file: { name: string; size: number };
  onCancel: () => void;
  children: ReactNode;
}

function FilePanel({ file: { name, size }, onCancel, children }: PanelProps) {
  const { t, format } = useI18n();
  return (
    <View className="gap-2 rounded-md border border-line p-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="label" numberOfLines={1}>
            {isolate(name)}
          </Text>
          <Text variant="small" tone="muted">
            {size < 1e9
              ? t('video.megabytes', { size: format.number(Math.max(0.1, size / 1e6)) })
              : t('video.gigabytes', { size: format.number(size / 1e9) })}
          </Text>
        </View>
        <IconButton icon={X} label={t('video.cancel')} onPress={onCancel} />
      </View>
      {children}
    </View>
  );
}

function Step({ label, percent }: { label: string; percent: number }) {
  const { format } = useI18n();
  return (
    <View className="gap-1">
      <View className="flex-row justify-between gap-2">
        <Text variant="small" className="shrink">
          {label}
        </Text>
        <Text variant="small">{format.percent(percent)}</Text>
      </View>
      <ProgressBar percent={percent} label={label} />
    </View>
  );
}
