import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';

import { useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';

import { ReviewSheet } from './review-sheet';
import { Stars } from './stars';

/** Asks for a review at the best moment for one: beside the certificate. */
export function ReviewInvitation({ courseId }: { courseId: string }) {
  const { t } = useI18n();
  const course = useRead('getCourse', { id: courseId }).data;
  const [isWriting, setIsWriting] = useState(false);
  if (!course?.canReview) return null;
  const write = () => setIsWriting(true);
  return (
    <Card flush className="w-full max-w-[460px] self-center">
      {course.myReview ? (
        <ListRow title={t('review.mine')} trailing={<Stars count={course.myReview.stars} />} onPress={write} />
      ) : (
        <ListRow icon={Star} title={t('review.write')} subtitle={t('review.why')} onPress={write} />
      )}
      <ReviewSheet course={course} isOpen={isWriting} onClose={() => setIsWriting(false)} />
    </Card>
  );
}
