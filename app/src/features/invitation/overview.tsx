import Download from 'lucide-react-native/icons/download';
import Mail from 'lucide-react-native/icons/mail';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';

import { call } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useRead, useWrite } from '@/core/queries';
import { saveFile } from '@/platform/documents';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import type { IconType } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

const pollMs = 10_000;

/** The state of all invitations, and what can be done to them at once. */
export function Overview() {
  const { t } = useI18n();
  const counts = useRead('countInvitations', {}, { refetchInterval: pollMs }).data;
  const saving = useWrite(async () => saveFile('invitations.csv', 'text/csv', await call('exportInvitations', {})));
  const acting = useWrite((operation: 'renewInvitations' | 'mailInvitations' | 'revokeInvitations') =>
    call(operation, {}),
  );
  if (!counts?.total) return null;
  const { total, expired, queued, unsent, byMail } = counts;

  function toAll(icon: IconType, operation: Parameters<typeof acting.mutate>[0], count: number) {
    const title = t(`invitation.${operation}`, { count });
    const question = {
      title,
      message: t(`invitation.${operation}.effect`),
      action: t('common.continue'),
      danger: operation === 'revokeInvitations',
    };
    return (
      count > 0 && (
        <ListRow
          icon={icon}
          title={title}
          onPress={() => void confirm(question).then((isSure) => isSure && acting.mutate(operation))}
        />
      )
    );
  }

  return (
    <Card flush className="pb-1.5">
      <View className="gap-1 p-4 pb-2">
        <Text variant="title">{t('invitation.open', { count: total })}</Text>
        <Text variant="small" tone="muted">
          {t(byMail ? 'invitation.byMail' : 'invitation.byHand')}
        </Text>
        {queued > 0 && (
          <Text role="status" variant="small" tone="accent">
            {t('invitation.queued', { count: queued })}
          </Text>
        )}
      </View>
      {total > expired && (
        <ListRow
          icon={Download}
          title={t('invitation.export')}
          subtitle={saving.isPending ? t('roster.preparing') : undefined}
          onPress={saving.mutate}
        />
      )}
      {byMail && toAll(Mail, 'mailInvitations', unsent)}
      {toAll(RefreshCw, 'renewInvitations', expired)}
      {toAll(Trash, 'revokeInvitations', total)}
    </Card>
  );
}
