import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { hasCode, upload } from '@/core/api';
import { useI18n } from '@/core/i18n';
import type { PhotoChoice } from '@/core/photo-choice';
import { currentUri } from '@/platform/files';
import type { LocalFile } from '@/platform/local-file';
import { Button, IconButton } from '@/ui/button';
import { Picture } from '@/ui/picture';
import { ProgressBar } from '@/ui/progress';

/** A photo on this device, the one that the post already has, or none. */
export type Photo = LocalFile | 'kept' | 'none';

/** Uploads a photo once, however often its post is sent again. */
export function usePhotoUpload() {
  const uploaded = useRef<{ uri: string; key: string }>(undefined);
  const [progress, setProgress] = useState<number>();

  async function keyOf(photo: Photo) {
    if (typeof photo === 'string') return photo === 'none' ? '' : undefined;
    if (uploaded.current?.uri !== photo.uri)
      uploaded.current = { uri: photo.uri, key: await upload('post', photo, { onProgress: setProgress }) };
    return uploaded.current.key;
  }

  async function sendWith(photo: Photo, send: (imageKey: string | undefined) => Promise<unknown>) {
    try {
      await send(await keyOf(photo));
      uploaded.current = undefined;
    } catch (error) {
      // The key was refused: it has expired, or went with a post whose reply was lost.
      if (hasCode(error, 'invalid')) uploaded.current = undefined;
      throw error;
    } finally {
      setProgress(undefined);
    }
  }

  return { sendWith, progress };
}

interface PostPhotoProps {
  photo: Photo;
  choice: PhotoChoice;
  keptUrl?: string;
  progress: number | undefined;
  disabled: boolean;
  onChange: (photo: Photo) => void;
}

export function PostPhoto({ photo, choice, keptUrl, progress, disabled, onChange }: PostPhotoProps) {
  const { t } = useI18n();

  async function choose() {
    const [chosen] = await choice.choose(1);
    if (chosen) onChange(chosen);
  }

  if (photo === 'none') {
    const adding = { label: t('feed.addPhoto'), onPress: () => void choose() };
    return <Button kind="secondary" icon={ImagePlus} busy={choice.isReading} disabled={disabled} {...adding} />;
  }
  return (
    <View className="gap-2">
      <Picture
        url={photo === 'kept' ? keptUrl : currentUri(photo)}
        label={t('feed.photo')}
        fit="contain"
        className="h-40 w-full rounded-md"
      />
      <View className="absolute end-1 top-1 rounded-full bg-surface">
        <IconButton icon={X} label={t('feed.removePhoto')} disabled={disabled} onPress={() => onChange('none')} />
      </View>
      {progress !== undefined && <ProgressBar percent={progress * 100} label={t('feed.photo')} />}
    </View>
  );
}
