import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { type AssignmentImage, limits } from '@/core/api';
import { useI18n } from '@/core/i18n';
import type { PhotoChoice } from '@/core/photo-choice';
import { currentUri } from '@/platform/files';
import type { LocalFile } from '@/platform/local-file';
import { Button, IconButton } from '@/ui/button';
import { FieldBox } from '@/ui/field-box';
import { Picture } from '@/ui/picture';
import { PictureViewer } from '@/ui/picture-viewer';

/** A photo still on the device, or the key of one already handed in. */
export type Photo = LocalFile | string;

interface Props {
  photos: Photo[];
  /** The links of those handed in. */
  images: AssignmentImage[];
  error?: string;
  /** Without it the photos can only be looked at. */
  editing?: PhotoChoice & { onChange: (photos: Photo[]) => void };
}

const { max } = limits.AssignmentAnswer.imageKeys;

export function AssignmentPhotos({ photos, images, error, editing }: Props) {
  const { t } = useI18n();
  const [enlarged, setEnlarged] = useState<Photo>();

  const linkOf = (photo: Photo, size: 'url' | 'thumbnailUrl') =>
    typeof photo === 'string' ? images.find(({ key }) => key === photo)?.[size] : currentUri(photo);

  async function add() {
    const chosen = await editing?.choose(max - photos.length);
    if (chosen?.length) editing?.onChange([...photos, ...chosen]);
  }

  return (
    <FieldBox error={error} className="gap-3">
      {photos.length > 0 && (
        <View className="flex-row gap-2">
          {photos.map((photo, index) => (
            <View key={index} className="max-w-40 flex-1">
              <Pressable
                role="button"
                aria-label={t('assignment.photo', { order: index + 1 })}
                onPress={() => setEnlarged(photo)}
                className="active:opacity-70"
              >
                <Picture url={linkOf(photo, 'thumbnailUrl')} className="aspect-square w-full rounded-md" />
              </Pressable>
              {editing && (
                <View className="absolute end-1 top-1 rounded-full bg-surface">
                  <IconButton
                    icon={X}
                    label={t('assignment.removePhoto', { order: index + 1 })}
                    disabled={editing.isReading}
                    onPress={() => editing.onChange(photos.filter((_, other) => other !== index))}
                  />
                </View>
              )}
            </View>
          ))}
        </View>
      )}

      {editing && photos.length < max && (
        <Button
          kind="secondary"
          icon={ImagePlus}
          label={t('assignment.addPhotos', { max })}
          busy={editing.isReading}
          onPress={() => void add()}
        />
      )}
      <PictureViewer
        url={enlarged && linkOf(enlarged, 'url')}
        label={t('assignment.photos')}
        onClose={() => setEnlarged(undefined)}
      />
    </FieldBox>
  );
}
