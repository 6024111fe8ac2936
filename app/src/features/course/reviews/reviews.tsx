import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';

import { call, type Course, type Review } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { usePages, useWrite } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { PersonAvatar, useNameOf } from '@/features/community';
import { useSafetyActions, VisibilityBadge } from '@/features/moderation';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Menu } from '@/ui/menu';
import { Text } from '@/ui/text';

import { ReviewSheet } from './review-sheet';
import { Stars } from './stars';

export function Reviews({ course }: { course: Course }) {
  const { t } = useI18n();
  const pages = usePages('listReviews', { id: course.id });
  const [isWriting, setIsWriting] = useState(false);
  const write = () => setIsWriting(true);
  return (
    <View className="gap-3">
      <Text variant="title">{t('review.list')}</Text>
      {course.canReview ? (
        <Button
          kind="secondary"
          icon={Pencil}
          label={t(course.myReview ? 'review.edit' : 'review.write')}
          onPress={write}
        />
      ) : (
        <Text variant="small" tone="muted">
          {t('review.startFirst')}
        </Text>
      )}
      <Loaded query={pages}>
        {(reviews) =>
          reviews.map((review) => <ReviewCard key={review.id} review={review} courseId={course.id} onEdit={write} />)
        }
      </Loaded>
      {pages.loadMore && <Button kind="ghost" label={t('review.more')} onPress={pages.loadMore} />}
      <ReviewSheet course={course} isOpen={isWriting} onClose={() => setIsWriting(false)} />
    </View>
  );
}

function ReviewCard({ review, courseId, onEdit }: { review: Review; courseId: string; onEdit: () => void }) {
  const { t, format } = useI18n();
  const nameOf = useNameOf();
  const safetyActions = useSafetyActions();
  const removal = useWrite(() => call('deleteReview', { id: courseId }));

  async function remove() {
    const question = { title: t('review.delete'), message: t('review.deleteEffect'), action: t('common.delete') };
    if (await confirm({ ...question, danger: true })) removal.mutate();
  }

  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <PersonAvatar person={review.author} />
        <View className="flex-1 items-start">
          <Text variant="label" userText>
            {nameOf(review.author)}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Stars count={review.stars} />
            <Text variant="small" tone="muted">
              {format.ago(review.createdAt)}
              {review.edited && ` · ${t('review.edited')}`}
            </Text>
          </View>
        </View>
        {review.mine ? (
          <Menu
            label={t('review.mine')}
            items={[
              { label: t('common.edit'), icon: Pencil, onPress: onEdit },
              { label: t('common.delete'), icon: Trash, onPress: () => void remove(), danger: true },
            ]}
          />
        ) : (
          <Menu
            label={t('kind.review')}
            items={safetyActions({ kind: 'review', id: review.id, author: review.author })}
          />
        )}
      </View>
      <VisibilityBadge visibility={review.visibility} />
      {review.text !== '' && <Text userText>{review.text}</Text>}
    </Card>
  );
}
