import { useState } from 'react';
import { Pressable, View } from 'react-native';

import type { Submission } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { Avatar } from '@/ui/avatar';
import { Picture } from '@/ui/picture';
import { PictureViewer } from '@/ui/picture-viewer';
import { Text } from '@/ui/text';

function Quote({ label, text }: { label: string; text: string }) {
  return (
    <View className="gap-1 rounded-md bg-sunken p-3">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="small" userText>
        {text}
      </Text>
    </View>
  );
}

/** What was asked and what the member handed in. */
export function SubmissionView({ submission }: { submission: Submission }) {
  const { t } = useI18n();
  const { author, courseTitle, lessonTitle, instructions, previousComment, text, images } = submission;
  const [viewed, setViewed] = useState<number>();

  return (
    <>
      <View className="flex-row items-center gap-3">
        <Avatar name={author.displayName} url={author.avatarUrl} size={44} />
        <View className="flex-1 items-start">
          <Text variant="heading" userText>
            {author.displayName}
          </Text>
          <Text variant="small" userText>
            {lessonTitle}
          </Text>
          <Text variant="caption" tone="muted" userText>
            {courseTitle}
          </Text>
        </View>
      </View>
      <Quote label={t('editor.instructions')} text={instructions} />
      {previousComment ? <Quote label={t('grading.previousComment')} text={previousComment} /> : null}
      <Text userText>{text}</Text>
      {images.length > 0 && (
        <View className="flex-row gap-2">
          {images.map(({ key, url }, index) => (
            <Pressable key={key} role="button" className="flex-1 active:opacity-70" onPress={() => setViewed(index)}>
              <Picture
                url={url}
                label={t('grading.photo', { number: index + 1 })}
                fit="contain"
                className="h-44 w-full rounded-md"
              />
            </Pressable>
          ))}
        </View>
      )}
      {viewed !== undefined && (
        <PictureViewer
          url={images[viewed]?.url}
          label={t('grading.photo', { number: viewed + 1 })}
          onClose={() => setViewed(undefined)}
        />
      )}
    </>
  );
}
