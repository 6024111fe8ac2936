import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { memo, useState } from 'react';
import { Pressable, View } from 'react-native';

import { call, type Post } from '@/core/api';
import { isolate, useI18n } from '@/core/i18n';
import { useWrite } from '@/core/queries';
import { useMe } from '@/core/session/me';
import { PersonAvatar, useNameOf } from '@/features/community';
import { VisibilityBadge } from '@/features/moderation';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import type { MenuItem } from '@/ui/menu';
import { Picture } from '@/ui/picture';
import { PictureViewer } from '@/ui/picture-viewer';
import { cx } from '@/ui/theme';

import { PostActions } from './post-actions';
import { PostSheet } from './writing/post-sheet';
import { Byline, WrittenText } from './written';
import { WrittenMenu } from './written-menu';

const foldedLines = 6;
const isLong = (text: string) => text.length > 600 || text.split('\n').length > 2 * foldedLines;

const leave = () => (router.canGoBack() ? router.back() : router.replace('/community'));

function usePinning(post: Post): MenuItem[] {
  const { t } = useI18n();
  const isStaff = useMe()?.role === 'staff';
  const pinning = useWrite(() => call(post.pinned ? 'unpinPost' : 'pinPost', { id: post.id }));

  async function pin() {
    const question = { title: t('feed.pin'), message: t('feed.pinEffect'), action: t('feed.pin') };
    if (post.announcement || (await confirm(question))) pinning.mutate();
  }

  if (!isStaff) return [];
  if (post.pinned) return [{ label: t('feed.unpin'), icon: PinOff, onPress: () => pinning.mutate() }];
  return post.author.isStaff ? [{ label: t('feed.pin'), icon: Pin, onPress: () => void pin() }] : [];
}

/** A post in the feed, or whole on its own screen. */
export const PostCard = memo(function PostCard({ post, isAlone }: { post: Post; isAlone?: boolean }) {
  const { t } = useI18n();
  const nameOf = useNameOf();
  const [overlay, setOverlay] = useState<'editor' | 'picture'>();
  const [isUnfolded, setIsUnfolded] = useState(isAlone);
  const isFolded = !isUnfolded && isLong(post.text);
  const name = post.announcement && !post.author.displayName ? t('shell.staff') : nameOf(post.author);
  const pictureLabel = t('feed.pictureBy', { name: isolate(name) });
  const close = () => setOverlay(undefined);

  return (
    <View role="article">
      <Card className={cx('gap-3 pb-1', post.pinned && 'border-accent')}>
        {post.announcement && (
          <Badge
            tone="accent"
            icon={post.pinned ? Pin : Megaphone}
            label={t(post.pinned ? 'feed.pinned' : 'feed.announcement')}
          />
        )}
        <View className="-me-2 flex-row items-center gap-3">
          <PersonAvatar person={post.author} />
          <Byline item={post} name={name} />
          <WrittenMenu
            kind="post"
            item={post}
            first={usePinning(post)}
            onEdit={() => setOverlay('editor')}
            onGone={isAlone ? leave : undefined}
          />
        </View>
        <VisibilityBadge visibility={post.visibility} />
        <WrittenText item={post} numberOfLines={isFolded ? foldedLines : undefined} />
        {isFolded && (
          <Button
            kind="ghost"
            label={t('feed.readMore')}
            onPress={() => setIsUnfolded(true)}
            className="-my-3 -ms-4 self-start"
          />
        )}
        {post.imageUrl ? (
          <Pressable
            role="button"
            aria-label={pictureLabel}
            onPress={() => setOverlay('picture')}
            className="active:opacity-80"
          >
            <Picture url={post.imageUrl} className="aspect-[3/2] w-full rounded-md lg:aspect-video" />
          </Pressable>
        ) : null}
        <PostActions post={post} onComments={isAlone ? undefined : () => router.push(`/posts/${post.id}`)} />
      </Card>
      {overlay === 'picture' && <PictureViewer url={post.imageUrl} label={pictureLabel} onClose={close} />}
      {overlay === 'editor' && <PostSheet post={post} onClose={close} />}
    </View>
  );
});
