import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { Pressable, View } from 'react-native';

import { type AssignedTask, call, type Person } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useIsOnline, useWrite } from '@/core/queries';
import { useNameOf } from '@/features/community';
import { DueBadge } from '@/features/due';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Text } from '@/ui/text';

interface AssignedTaskRowProps {
  task: AssignedTask;
  /** Given where the list is of several people: the row then names its person, and leads to them. */
  onOpenOwner?: (person: Person) => void;
}

export function AssignedTaskRow({ task, onOpenOwner }: AssignedTaskRowProps) {
  const { t } = useI18n();
  const nameOf = useNameOf();
  const isOnline = useIsOnline();
  const cancelling = useWrite(() => call('cancelTask', { id: task.id }));

  async function cancel() {
    const question = { title: t('team.task.cancel'), message: task.title, action: t('team.task.cancel'), danger: true };
    if (await confirm(question)) cancelling.mutate();
  }

  const details = (
    <View className="flex-1 gap-1.5">
      {onOpenOwner && (
        <Text variant="small" tone="muted" userText>
          {nameOf(task.owner)}
        </Text>
      )}
      <Text variant="label" userText>
        {task.title}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        {task.done ? (
          <Badge tone="accent" icon={Check} label={t('team.task.done')} />
        ) : (
          <Badge label={t('task.open')} />
        )}
        {task.dueAt && <DueBadge date={task.dueAt} isSettled={task.done} />}
      </View>
    </View>
  );

  return (
    <Card flush className="flex-row items-center pe-1">
      {onOpenOwner ? (
        <Pressable
          role="button"
          onPress={() => onOpenOwner(task.owner)}
          className="flex-1 flex-row gap-3 py-3 ps-3 -outline-offset-4 active:opacity-60"
        >
          <Avatar name={task.owner.displayName ?? ''} url={task.owner.avatarUrl} />
          {details}
        </Pressable>
      ) : (
        <View className="flex-1 flex-row py-3 ps-4">{details}</View>
      )}
      {!task.done && (
        <IconButton icon={X} label={t('team.task.cancel')} disabled={!isOnline} onPress={() => void cancel()} />
      )}
    </Card>
  );
}
