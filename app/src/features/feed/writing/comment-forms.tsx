import { View } from 'react-native';

import { call, type Comment, limits } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useSendId } from '@/core/send-id';
import { Sheet } from '@/ui/sheet';

import { SendWriting } from './send-writing';
import { useWriting, type Words } from './use-writing';
import { WritingField } from './writing-field';

export function NewComment({ postId }: { postId: string }) {
  const { t } = useI18n();
  const withId = useSendId();
  const writing = useWriting<Words>({
    initial: { text: '', mentions: [] },
    limits: limits.NewComment,
    draft: `comment-on/${postId}`,
    submit: (body, values) => withId(values, (id) => call('createComment', { id: postId, body: { id, ...body } })),
  });
  return (
    <View className="gap-3">
      <WritingField writing={writing} label={t('feed.comment.text')} rows={2} />
      <SendWriting writing={writing} label={t('feed.comment.send')} />
    </View>
  );
}

export function EditCommentSheet({ comment, onClose }: { comment: Comment; onClose: () => void }) {
  const { t } = useI18n();
  const writing = useWriting<Words>({
    initial: { text: comment.text, mentions: comment.mentions ?? [] },
    limits: limits.CommentEdit,
    draft: `comment/${comment.id}`,
    submit: (body) => call('editComment', { id: comment.id, body }).then(onClose),
  });
  return (
    <Sheet isOpen title={t('feed.comment.edit')} onClose={onClose}>
      <WritingField writing={writing} label={t('feed.comment.text')} rows={3} autoFocus />
      <SendWriting writing={writing} label={t('common.save')} />
    </Sheet>
  );
}
