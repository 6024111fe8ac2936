import { router, useLocalSearchParams } from 'expo-router';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useState } from 'react';
import { View } from 'react-native';

import { type Comment, hasCode, type Post } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useIsOnline, usePages, useRead } from '@/core/queries';
import { Loaded, ReadState } from '@/core/screens/loaded';
import { Screen } from '@/core/screens/screen';
import { PersonAvatar } from '@/features/community';
import { VisibilityBadge } from '@/features/moderation';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Text } from '@/ui/text';

import { PostCard } from './post-card';
import { EditCommentSheet, NewComment } from './writing/comment-forms';
import { Byline, WrittenText } from './written';
import { WrittenMenu } from './written-menu';

const pollMs = 20_000;

export function PostScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useI18n();
  const query = useRead('getPost', { id }, { refetchInterval: pollMs });
  const pages = usePages('listComments', { id }, { refetchInterval: pollMs });
  const toFeed = { label: t('feed.backToFeed'), onPress: () => router.navigate('/community') };
  return (
    <Screen title={t('feed.post.title')} back="/community">
      {hasCode(query.error, 'not_found', 'invalid') ? (
        <EmptyState icon={MessageCircleOff} text={t('feed.gone')} action={toFeed} />
      ) : (
        <Loaded query={query}>{(post) => <Thread key={id} post={post} pages={pages} />}</Loaded>
      )}
    </Screen>
  );
}

function Thread({ post, pages }: { post: Post; pages: ReturnType<typeof usePages<'listComments'>> }) {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  return (
    <>
      <PostCard post={post} isAlone />
      <Text variant="heading">
        {post.commentCount > 0 ? t('feed.comments', { count: post.commentCount }) : t('feed.noComments')}
      </Text>
      {/* Offline, the post's banner speaks for its comments too. */}
      {(isOnline || !pages.data) && <ReadState query={pages} />}
      {pages.loadMore && <Button kind="ghost" label={t('feed.earlierComments')} onPress={pages.loadMore} />}
      <View className="gap-2">
        {pages.data?.map((comment) => <CommentRow key={comment.id} comment={comment} />).reverse()}
      </View>
      {post.visibility === 'shown' && <NewComment postId={post.id} />}
    </>
  );
}

function CommentRow({ comment }: { comment: Comment }) {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <View role="article" className="flex-row items-start gap-2.5">
      <View className="pt-2">
        <PersonAvatar person={comment.author} size={36} />
      </View>
      <Card flush className="flex-1 gap-1 px-3.5 pb-3 pt-2">
        <View className="-me-2.5 flex-row items-center">
          <Byline item={comment} />
          <WrittenMenu kind="comment" item={comment} onEdit={() => setIsEditing(true)} />
        </View>
        <VisibilityBadge visibility={comment.visibility} />
        <WrittenText item={comment} />
      </Card>
      {isEditing && <EditCommentSheet comment={comment} onClose={() => setIsEditing(false)} />}
    </View>
  );
}
