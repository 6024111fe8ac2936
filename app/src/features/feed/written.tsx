import { Fragment } from 'react';
import { Text as Span, View } from 'react-native';

import type { Comment, Post } from '@/core/api';
import { isolate, useI18n } from '@/core/i18n';
import { openProfile, useNameOf } from '@/features/community';
import { withLinks } from '@/ui/linked-text';
import { Text } from '@/ui/text';

import { splitAtMentions } from './mentions';

type Written = Post | Comment;

/** Who wrote a post or a comment, and when. */
export function Byline({ item, name }: { item: Written; name?: string }) {
  const { t, format } = useI18n();
  const nameOf = useNameOf();
  return (
    <View className="flex-1 items-start">
      <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
        <Text variant="label" userText className="shrink">
          {name ?? nameOf(item.author)}
        </Text>
        {item.author.isStaff && (
          <Text variant="caption" tone="accent">
            {t('shell.staff')}
          </Text>
        )}
      </View>
      <Text variant="small" tone="muted">
        {format.ago(item.createdAt)}
        {item.edited && ` · ${t('feed.edited')}`}
      </Text>
    </View>
  );
}

export function WrittenText({ item, numberOfLines }: { item: Written; numberOfLines?: number }) {
  const parts = splitAtMentions(item.text, item.mentions);
  // A name at the start doesn't decide which way the sentence reads.
  const ownWords = parts.filter((part) => typeof part === 'string').join('');
  return (
    <Text selectable userText={ownWords} numberOfLines={numberOfLines}>
      {parts.map((part, index) =>
        typeof part === 'string' ? (
          <Fragment key={index}>{withLinks(part)}</Fragment>
        ) : (
          <Span key={index} role="link" className="text-accent underline" onPress={() => openProfile(part)}>
            {isolate(`@${part.name}`)}
          </Span>
        ),
      )}
    </Text>
  );
}
