import { ApiError, call, type Course, limits } from '@/core/api';
import { useForm } from '@/core/form';
import { useI18n } from '@/core/i18n';
import { Submit } from '@/core/screens/submit';
import { useSendId } from '@/core/send-id';
import { Field } from '@/ui/field';
import { FieldBox } from '@/ui/field-box';
import { Sheet } from '@/ui/sheet';

import { StarPicker } from './stars';

export function ReviewSheet({ course, isOpen, onClose }: { course: Course; isOpen: boolean; onClose: () => void }) {
  const { t } = useI18n();
  const withId = useSendId();
  const form = useForm({
    initial: { stars: course.myReview?.stars ?? 0, text: course.myReview?.text ?? '' },
    limits: limits.ReviewDraft,
    draft: `review/${course.id}`,
    async submit(review) {
      if (!review.stars) throw new ApiError({ code: 'invalid', fields: [{ field: 'stars', code: 'required' }] });
      await withId(review, (id) => call('saveReview', { id: course.id, body: { id, ...review } }));
      onClose();
    },
  });
  return (
    <Sheet title={t('review.mine')} isOpen={isOpen} onClose={onClose}>
      <FieldBox error={form.errorOf('stars') && t('review.chooseStars')} className="items-center gap-1.5">
        <StarPicker value={form.values.stars} onChange={(stars) => form.set('stars', stars)} />
      </FieldBox>
      <Field label={t('review.text')} multiline rows={4} {...form.field('text')} />
      <Submit form={form} label={t('review.publish')} />
    </Sheet>
  );
}
