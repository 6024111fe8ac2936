import { type InfiniteData, useMutation, useMutationState } from '@tanstack/react-query';

import { call, type Goal, hasCode, type PageGoal } from '@/core/api';
import { queryClient } from '@/core/cache';
import { describeError, useI18n } from '@/core/i18n';
import { refreshScreen } from '@/core/queries';
import { newId } from '@/platform/ids';
import { showToast } from '@/ui/toast';

// Without fetching again, which would move a goal that was just reached from under the thumb.
const showInList = (goal: Goal) =>
  queryClient.setQueriesData<InfiniteData<PageGoal>>(
    { queryKey: ['listGoals'] },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({
          ...page,
          items: page.items.map((old) => (old.id === goal.id ? goal : old)),
        })),
      },
  );

/** The quick +1. Each tap has an id of its own, which a retry keeps, so it counts exactly once. */
export function useSteps(goal: Goal) {
  const { t } = useI18n();
  const mutationKey = ['stepGoal', goal.id];
  const unconfirmed = useMutationState({ filters: { mutationKey, status: 'pending' } }).length;
  const step = useMutation({
    mutationKey,
    // One after the other, so that the last answer is the latest count.
    scope: { id: goal.id },
    mutationFn: (id: string) => call('stepGoal', { id: goal.id, body: { id } }),
    retry: (failures, error) => failures < 1 && hasCode(error, 'unreachable', 'unavailable'),
    onSuccess(counted) {
      showInList(counted);
      if (counted.current === counted.target) showToast(t('goal.justReached'));
    },
    onError(error, id) {
      if (hasCode(error, 'not_found', 'forbidden')) showToast(describeError(error), 'danger');
      else showToast(t('goal.stepFailed'), 'danger', { label: t('common.retry'), onPress: () => step.mutate(id) });
      void refreshScreen();
    },
  });
  return { current: goal.current + unconfirmed, addOne: () => step.mutate(newId()) };
}
