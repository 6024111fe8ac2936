import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { View } from 'react-native';

import { useI18n } from '@/core/i18n';
import { Button, IconButton } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Picture } from '@/ui/picture';
import { ProgressBar } from '@/ui/progress';
import { Text } from '@/ui/text';

import type { useCoverUpload } from './use-cover-upload';

interface Props {
  upload: ReturnType<typeof useCoverUpload>;
  /** The key in the form. */
  value: string;
  saved: { key: string | undefined; url: string | undefined };
  error: string | undefined;
  onRemove: () => void;
}

export function CoverField({ upload, value, saved, error, onRemove }: Props) {
  const { t, format } = useI18n();
  const { percent, sent } = upload;
  const savedUrl = value === saved.key ? saved.url : undefined;
  const url = value === sent?.key ? sent.uri : savedUrl;
  const problem = upload.error ?? error;

  return (
    <View className="gap-3">
      <Text variant="heading">{t('editor.cover')}</Text>
      {url && <Picture url={url} label={t('editor.cover')} className="aspect-video w-full rounded-md" />}
      {!url && (
        <Text variant="small" tone="muted">
          {t(value ? 'editor.upload.waiting' : 'editor.cover.hint')}
        </Text>
      )}
      {percent === undefined ? (
        <View className="flex-row items-center gap-2">
          <Button
            kind="secondary"
            className="flex-1"
            icon={Upload}
            label={t(value ? 'editor.upload.replace' : 'editor.cover.choose')}
            busy={upload.isReading}
            onPress={upload.start}
          />
          {value !== '' && <IconButton icon={Trash} label={t('editor.cover.remove')} onPress={onRemove} />}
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
