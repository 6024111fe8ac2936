import Copy from 'lucide-react-native/icons/copy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { View } from 'react-native';

import type { MyTeam } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { openLink } from '@/core/links';
import { useTeam } from '@/core/session/me';
import { SponsorCode } from '@/features/member';
import { copyText } from '@/platform/clipboard';
import { Button } from '@/ui/button';
import { QrCode } from '@/ui/qr-code';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

export function Invitation({ team: { inviteUrl, sponsorCode } }: { team: MyTeam }) {
  const { t } = useI18n();
  const message = `${t('team.invite.message', { team: useTeam()?.name ?? '' })}\n${inviteUrl}`;

  async function copy() {
    if (await copyText(inviteUrl)) showToast(t('team.invite.copied'));
    else showToast(t('team.invite.notCopied'), 'danger');
  }

  return (
    <View className="items-center gap-3">
      <View accessible role="img" aria-label={t('team.invite.qr')} className="overflow-hidden rounded-md">
        <QrCode text={inviteUrl} size={200} />
      </View>
      <SponsorCode code={sponsorCode} />
      <Text selectable userText variant="caption" tone="muted" center>
        {inviteUrl}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-2">
        <Button icon={Copy} label={t('team.invite.copy')} onPress={() => void copy()} />
        <Button
          kind="secondary"
          icon={MessageCircle}
          label="WhatsApp"
          onPress={() => openLink(`https://wa.me/?text=${encodeURIComponent(message)}`)}
        />
      </View>
    </View>
  );
}
