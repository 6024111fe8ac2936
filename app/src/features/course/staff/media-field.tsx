import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { View } from 'react-native';

import { useI18n } from '@/core/i18n';
import { Video } from '@/platform/video';
import { Button, IconButton } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Picture } from '@/ui/picture';
import { ProgressBar } from '@/ui/progress';
import { Text } from '@/ui/text';

import type { useUpload } from './use-upload';

interface Props {
  upload: ReturnType<typeof useUpload>;
  /** The key in the form. */
  value: string;
  saved: { key: string | undefined; url: string | undefined };
  error: string | undefined;
  onRemove: () => void;
}

/** A course's cover or a lesson's video. */
export function MediaField({ upload, value, saved, error, onRemove }: Props) {
  const { t, format } = useI18n();
  const { purpose, percent, sent } = upload;
  const savedUrl = value === saved.key ? saved.url : undefined;
  const url = value === sent?.key ? sent.uri : savedUrl;
  const problem = upload.error ?? error;

  return (
    <View className="gap-3">
      <Text variant="heading">{t(`editor.${purpose}`)}</Text>
      {url && purpose === 'video' && <Video url={url} />}
      {url && purpose === 'cover' && (
        <Picture url={url} label={t('editor.cover')} className="aspect-video w-full rounded-md" />
      )}
      {!url && (
        <Text variant="small" tone="muted">
          {t(value ? 'editor.upload.waiting' : `editor.${purpose}.hint`)}
        </Text>
      )}
      {percent === undefined ? (
        <View className="flex-row items-center gap-2">
          <Button
            kind="secondary"
            className="flex-1"
            icon={Upload}
            label={t(value ? 'editor.upload.replace' : `editor.${purpose}.choose`)}
            onPress={upload.start}
          />
          {value !== '' && <IconButton icon={Trash} label={t(`editor.${purpose}.remove`)} onPress={onRemove} />}
        </View>
      ) : (
        <View className="flex-row items-center gap-3">
          <View className="flex-1 gap-1">
            <Text variant="small" tone="muted">{`${t('editor.upload.running')} ${format.percent(percent)}`}</Text>
            <ProgressBar percent={percent} label={t('editor.upload.running')} />
          </View>
          <Button kind="ghost" label={t('common.cancel')} onPress={upload.cancel} />
        </View>
      )}
      {problem && <Notice tone="danger" text={problem} />}
    </View>
  );
}
