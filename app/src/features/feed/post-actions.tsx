import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Pressable, View } from 'react-native';

import type { Post } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useIsOnline } from '@/core/queries';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { cx, useColors } from '@/ui/theme';

import { useLike } from './likes';

const pill = 'min-h-11 min-w-11 flex-row items-center gap-2 rounded-full px-3';
const pressable = 'hover:bg-sunken active:bg-line';

function LikeButton({ post }: { post: Post }) {
  const { t, format } = useI18n();
  const colors = useColors();
  const { liked, likeCount, toggle } = useLike(post);
  const isDisabled = !useIsOnline() || post.visibility !== 'shown';
  const tone = liked ? 'danger' : 'muted';
  return (
    <Pressable
      role="button"
      aria-label={t(liked ? 'feed.unlike' : 'feed.like', { count: likeCount })}
      disabled={isDisabled}
      onPress={toggle}
      className={cx(pill, isDisabled ? 'opacity-50' : pressable)}
    >
      <Heart aria-hidden size={20} strokeWidth={1.9} color={colors[tone]} fill={liked ? colors[tone] : 'none'} />
      <Text variant="label" tone={tone}>
        {format.number(likeCount)}
      </Text>
    </Pressable>
  );
}

export function PostActions({ post, onComments }: { post: Post; onComments?: () => void }) {
  const { t } = useI18n();
  return (
    <View className="-mx-3 -mt-1.5 flex-row flex-wrap items-center">
      <LikeButton post={post} />
      {onComments && (
        <Pressable role="button" onPress={onComments} className={cx(pill, pressable)}>
          <Icon icon={MessageCircle} tone="muted" mirror />
          <Text variant="label" tone="muted">
            {post.commentCount > 0 ? t('feed.comments', { count: post.commentCount }) : t('feed.toComment')}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
