import Check from 'lucide-react-native/icons/check';
import UserRound from 'lucide-react-native/icons/user-round';
import { Pressable, View } from 'react-native';

import { call, type Task } from '@/core/api';
import { isolate, useI18n } from '@/core/i18n';
import { useIsOnline, useWrite } from '@/core/queries';
import { useNameOf } from '@/features/community';
import { DueBadge } from '@/features/due';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { pressOnSpace } from '@/ui/space-key';
import { Text } from '@/ui/text';
import { cx } from '@/ui/theme';
import { showToast } from '@/ui/toast';

/** A task with its tick, which shows at once and rolls back if it fails. */
export function TaskRow({ task, onEdit }: { task: Task; onEdit?: () => void }) {
  const { t } = useI18n();
  const nameOf = useNameOf();
  const isOnline = useIsOnline();
  const setDone = (done: boolean) => call('tickTask', { id: task.id, body: { done } });
  const undo = useWrite(setDone);
  // The task leaves the list that it was in, so a slip of the thumb needs a way back.
  const tick = useWrite(setDone, (_, done) =>
    showToast(t(done ? 'task.ticked' : 'task.reopened'), 'accent', {
      label: t('common.undo'),
      onPress: () => undo.mutate(!done),
    }),
  );
  const isDone = tick.isPending ? tick.variables : task.done;
  const toggle = () => void (isOnline && !tick.isPending && tick.mutate(!isDone));

  const details = (
    <>
      <Text variant="label" userText tone={isDone ? 'muted' : 'ink'} className={cx(isDone && 'line-through')}>
        {task.title}
      </Text>
      {(task.dueAt ?? task.assignedBy) && (
        <View className="flex-row flex-wrap gap-1.5">
          {task.dueAt && <DueBadge date={task.dueAt} isSettled={isDone} />}
          {task.assignedBy && (
            <Badge icon={UserRound} label={t('task.from', { name: isolate(nameOf(task.assignedBy)) })} />
          )}
        </View>
      )}
    </>
  );
  const body = 'flex-1 justify-center gap-1.5 py-3.5 pe-4';

  return (
    <Card flush className="flex-row">
      <Pressable
        role="checkbox"
        aria-label={task.title}
        aria-checked={isDone}
        disabled={!isOnline}
        onPress={toggle}
        {...pressOnSpace(toggle)}
        className={cx(
          'min-h-14 w-14 items-center justify-center -outline-offset-4',
          isOnline ? 'active:opacity-60' : 'opacity-50',
        )}
      >
        <View
          className={cx(
            'h-6 w-6 items-center justify-center rounded-full border-2',
            isDone ? 'border-accent bg-accent' : 'border-outline',
          )}
        >
          {isDone && <Icon icon={Check} size={16} tone="on-accent" />}
        </View>
      </Pressable>
      {onEdit ? (
        <Pressable role="button" onPress={() => onEdit()} className={cx(body, '-outline-offset-4 active:opacity-60')}>
          {details}
        </Pressable>
      ) : (
        <View className={body}>{details}</View>
      )}
    </Card>
  );
}
