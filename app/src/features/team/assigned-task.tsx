import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { type AssignedTask, call } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useIsOnline, useWrite } from '@/core/queries';
import { useNameOf } from '@/features/community';
import { DueBadge } from '@/features/due';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Text } from '@/ui/text';

export function AssignedTaskRow({ task, showsOwner }: { task: AssignedTask; showsOwner?: boolean }) {
  const { t } = useI18n();
  const nameOf = useNameOf();
  const isOnline = useIsOnline();
  const cancelling = useWrite(() => call('cancelTask', { id: task.id }));

  async function cancel() {
    const question = { title: t('team.task.cancel'), message: task.title, action: t('team.task.cancel'), danger: true };
    if (await confirm(question)) cancelling.mutate();
  }

  return (
    <Card flush className="flex-row items-center py-3 pe-1 ps-4">
      <View className="flex-1 gap-1.5">
        {showsOwner && (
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
      {!task.done && (
        <IconButton icon={X} label={t('team.task.cancel')} disabled={!isOnline} onPress={() => void cancel()} />
      )}
    </Card>
  );
}
