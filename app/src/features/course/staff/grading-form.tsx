import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { ApiError, call, type Grading, hasCode, limits, type Submission } from '@/core/api';
import { useForm } from '@/core/form';
import { describeError, useI18n } from '@/core/i18n';
import { Submit } from '@/core/screens/submit';
import { parseWholeNumber } from '@/ui/characters';
import { Field } from '@/ui/field';
import { Segmented } from '@/ui/segmented';
import { cx, useIsWide } from '@/ui/theme';
import { showToast } from '@/ui/toast';

interface Props {
  submission: Submission;
  /** Receives the member's newer answer, or nothing once the submission has left the queue. */
  onReplace: (next?: Submission) => void;
}

function readGrade(text: string) {
  if (!text.trim()) return undefined;
  const grade = parseWholeNumber(text);
  if (grade !== undefined && grade <= limits.Grading.grade.max) return grade;
  throw new ApiError({ code: 'invalid', fields: [{ field: 'grade', code: 'out_of_range' }] });
}

const doubleTapMs = 600;

/** The next submission appears under the finger, where a double tap would accept it unread. */
function useHasJustAppeared() {
  const [hasJustAppeared, setHasJustAppeared] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setHasJustAppeared(false), doubleTapMs);
    return () => clearTimeout(timer);
  }, []);
  return hasJustAppeared;
}

export function GradingForm({ submission: { id, revision }, onReplace }: Props) {
  const { t } = useI18n();
  const isWide = useIsWide();
  const hasJustAppeared = useHasJustAppeared();
  const form = useForm<{ status: Grading['status']; grade: string; comment: string }>({
    initial: { status: 'graded', grade: '', comment: '' },
    limits: { comment: limits.Grading.comment },
    draft: `grading/${id}`,
    submit: async ({ status, grade, comment }) => {
      const body = { status, comment, revision, grade: status === 'graded' ? readGrade(grade) : undefined };
      try {
        await call('gradeSubmission', { id, body });
        showToast(t(`grading.${status}.done`));
      } catch (error) {
        if (hasCode(error, 'submission_changed')) onReplace(await call('getSubmission', { id }));
        if (!hasCode(error, 'already_graded')) throw error;
        showToast(describeError(error), 'danger');
      }
      onReplace();
    },
  });
  const { status } = form.values;

  return (
    <View className="gap-4 border-t border-line pt-4">
      <Segmented
        value={status}
        onChange={(next) => form.set('status', next)}
        options={(['graded', 'redo'] as const).map((value) => ({ value, label: t(`grading.${value}`) }))}
      />
      <View className={cx('gap-4', isWide && 'flex-row')}>
        {status === 'graded' && (
          <Field
            label={t('grading.grade')}
            kind="number"
            className={cx(isWide && 'w-2/5')}
            {...form.field('grade')}
            error={form.errorOf('grade') && t('grading.grade.invalid', limits.Grading.grade)}
          />
        )}
        <Field
          label={t(`grading.${status}.comment`)}
          multiline
          rows={2}
          className={cx(isWide && 'flex-1')}
          {...form.field('comment')}
        />
      </View>
      <Submit form={form} label={t(`grading.${status}.send`)} disabled={hasJustAppeared} />
    </View>
  );
}
