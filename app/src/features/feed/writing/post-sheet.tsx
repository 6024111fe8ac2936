import { call, limits, type Post } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { usePhotoChoice } from '@/core/photo-choice';
import { useSendId } from '@/core/send-id';
import { useMe } from '@/core/session/me';
import { Choice } from '@/ui/choice';
import { Sheet } from '@/ui/sheet';

import { type Photo, PostPhoto, usePhotoUpload } from './post-photo';
import { SendWriting } from './send-writing';
import { useWriting, type Words } from './use-writing';
import { WritingField } from './writing-field';

interface PostSheetProps {
  /** The post to edit. Without one, it writes a new post. */
  post?: Post;
  isOpen?: boolean;
  onClose: () => void;
  onSent?: () => void;
}

export function PostSheet({ post, isOpen = true, onClose, onSent }: PostSheetProps) {
  const { t } = useI18n();
  const isStaff = useMe()?.role === 'staff';
  const withId = useSendId();
  const { sendWith, progress } = usePhotoUpload();
  const choice = usePhotoChoice();
  const writing = useWriting<Words & { photo: Photo; pinned: boolean }>({
    initial: {
      text: post?.text ?? '',
      mentions: post?.mentions ?? [],
      photo: post?.imageUrl ? 'kept' : 'none',
      pinned: false,
    },
    limits: limits.NewPost,
    draft: `post/${post?.id ?? 'new'}`,
    isWaiting: choice.isReading,
    async submit(body, values) {
      const pinned = isStaff && values.pinned;
      await sendWith(values.photo, (imageKey) =>
        post
          ? call('editPost', { id: post.id, body: { ...body, imageKey } })
          : withId(values, (id) => call('createPost', { body: { id, ...body, imageKey, pinned } })),
      );
      onClose();
      onSent?.();
    },
  });
  const { photo, pinned } = writing.values;

  return (
    <Sheet isOpen={isOpen} title={t(post ? 'feed.post.edit' : 'feed.new')} onClose={onClose}>
      <WritingField writing={writing} label={t('feed.post.text')} rows={5} autoFocus />
      <PostPhoto
        photo={photo}
        choice={choice}
        keptUrl={post?.imageUrl}
        progress={progress}
        disabled={writing.isSending}
        onChange={(chosen) => writing.set('photo', chosen)}
      />
      {isStaff && !post && (
        <Choice
          role="checkbox"
          label={t('feed.pinAndNotify')}
          checked={pinned}
          onPress={() => writing.set('pinned', !pinned)}
        />
      )}
      <SendWriting writing={writing} label={t(post ? 'common.save' : 'feed.post.send')} />
    </Sheet>
  );
}
