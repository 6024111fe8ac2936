import { router } from 'expo-router';

import { useI18n } from '@/core/i18n';
import { Segmented } from '@/ui/segmented';

export function RosterTabs({ current }: { current: 'members' | 'invitations' }) {
  const { t } = useI18n();
  return (
    <Segmented
      options={[
        { value: 'members', label: t('roster.accounts') },
        { value: 'invitations', label: t('invitation.title') },
      ]}
      value={current}
      onChange={(tab) => router.replace(`/staff/${tab}`)}
    />
  );
}
