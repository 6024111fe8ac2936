import { View } from 'react-native';

import type { Invitation } from '@/core/api';
import { isolate, useI18n } from '@/core/i18n';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Text } from '@/ui/text';

const mailTones = { queued: 'neutral', sent: 'accent', failed: 'danger' } as const;

export function InvitationFacts({ invitation }: { invitation: Invitation }) {
  const { t, format } = useI18n();
  const { displayName, email, sponsorName, expiresAt, isExpired, mail } = invitation;
  return (
    <View className="flex-row gap-3">
      <Avatar name={displayName} size={44} />
      <View className="flex-1">
        <Text variant="label" userText>
          {displayName}
        </Text>
        <Text variant="small" tone="muted" userText>
          {email}
        </Text>
        <Text variant="small" tone="muted">
          {sponsorName ? t('invitation.sponsor', { name: isolate(sponsorName) }) : t('roster.filter.no_sponsor')}
        </Text>
        <View className="flex-row flex-wrap gap-1.5 pt-2">
          {isExpired ? (
            <Badge tone="danger" label={t('invitation.expired')} />
          ) : (
            <>
              <Badge label={t('invitation.until', { day: format.shortDate(expiresAt) })} />
              {mail !== 'none' && <Badge tone={mailTones[mail]} label={t(`invitation.mail.${mail}`)} />}
            </>
          )}
        </View>
      </View>
    </View>
  );
}
