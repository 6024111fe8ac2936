import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';

import type { Goal } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { usePages } from '@/core/queries';
import { ListScreen } from '@/core/screens/list-screen';
import { AddButton } from '@/ui/add-button';
import { EmptyState } from '@/ui/empty-state';

import { GoalCard } from './goal-card';
import { GoalSheet } from './goal-sheet';

export function GoalsScreen() {
  const { t } = useI18n();
  const [editing, setEditing] = useState<{ goal?: Goal }>();
  const pages = usePages('listGoals', {});
  const add = { label: t('goal.add'), onPress: () => setEditing({}) };
  return (
    <>
      <ListScreen
        title={t('shell.goals')}
        back="/menu"
        actions={<AddButton {...add} />}
        pages={pages}
        empty={<EmptyState icon={Target} text={t('goal.empty')} action={add} />}
        renderItem={(goal) => <GoalCard goal={goal} onEdit={() => setEditing({ goal })} />}
      />
      {editing && <GoalSheet goal={editing.goal} onClose={() => setEditing(undefined)} />}
    </>
  );
}
